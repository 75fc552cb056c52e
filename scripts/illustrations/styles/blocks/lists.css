.list,
.account,
.shortcuts {
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--outline, var(--divider));
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--row-height, 54px);
  padding: 0 12px 0 16px;

  :where(main) & {
    padding: var(--row-padding, 0 12px 0 16px);
  }

  .glyph.filled {
    width: var(--row-glyph-size);
    font-size: calc(var(--row-glyph-size) * 0.22 + 12.4px);
  }

  + .row {
    border-top: 1px solid var(--divider);
  }

  &.accent .row-label {
    color: var(--accent);
  }

  &.danger .row-label {
    color: #dc2a20;
  }

  &.unread::before {
    content: '';
    flex: none;
    width: 11px;
    height: 11px;
    border-radius: 50%;
    background: #d5281b;
  }
}

main .row-label {
  font-weight: var(--row-label-weight, 400);
}

.row-text {
  flex: 1;
  padding: 12px 0;
}

.row-icons {
  display: flex;

  .icon-button {
    width: 30px;
    height: 30px;
    font-size: 19px;
  }

  [data-control='information-circle-outline'] {
    color: var(--accent);
    font-size: 26px;
  }
}

.row-button {
  padding: 6px 22px;
  border-radius: 18px;
  background: #ececf1;
  color: var(--accent);
  font-weight: 700;
}

.chevron {
  color: #8b929c;
  font-size: 19px;

  .android & {
    display: none;
  }
}

.summary-value {
  font-weight: 600;
}

.tile {
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 6px;
  padding: 4px 0;
  font-size: 14px;
  font-weight: 500;
  text-align: center;
}

.shortcuts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px;
  padding: 12px;

  .glyph {
    width: 52px;
    border-radius: 50%;
    background: var(--tint);
    font-size: 26px;
  }
}

.tab {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 5px;
  font-size: 15px;
  font-weight: 500;
  white-space: nowrap;

  .icon {
    font-size: 20px;
  }

  &.selected {
    color: var(--accent);
    font-weight: 600;
  }
}

.tabs {
  display: flex;
  border-bottom: 1px solid var(--divider);

  .tab {
    flex: 1;
    height: 42px;
  }

  .selected {
    box-shadow: inset 0 -3px var(--accent);
  }
}

.chips {
  display: flex;
  gap: 8px;

  .tab {
    height: 38px;
    padding: 0 14px;
    border: 1px solid var(--divider);
    border-radius: 19px;
    background: var(--surface);
  }

  .selected {
    border: 0;
    background: var(--accent);
    color: #fff;
  }
}

.tab-bar {
  display: flex;
  justify-content: space-around;
  padding: 6px 12px 28px;
  border-top: 1px solid var(--divider);
  background: var(--surface);
  color: var(--muted);

  .tab {
    flex-direction: column;
    gap: 3px;
    min-width: 64px;
    padding: 4px 6px;
    font-size: 13px;
  }

  .tab .icon {
    font-size: 25px;
  }
}
