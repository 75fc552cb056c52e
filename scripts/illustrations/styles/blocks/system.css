.recent-apps {
  position: absolute;
  inset: 110px 0 auto;
  display: flex;
  justify-content: center;
  gap: 18px;
}

.recent-app {
  position: relative;

  .screen {
    zoom: 0.6;
    border-top: 20px solid var(--bar);
    border-radius: 40px;
    box-shadow: 0 10px 40px #0005;
  }
}

.recent-app-title {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 6px 10px;
  font-weight: 600;
}

.recent-app-target {
  position: absolute;
  inset: 0 0 auto;
  height: 260px;
}

.quick-settings {
  display: grid;
  grid-auto-rows: 74px;
  grid-template-columns: repeat(4, 1fr);
  gap: 10px;

  .ios & {
    gap: 14px;
    padding: 0 10px;
  }
}

.quick-setting {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 37px;
  background: var(--surface);
  font-size: 16px;
  font-weight: 600;
  line-height: 1.15;

  .icon {
    box-sizing: content-box;
    padding: 10px;
    border-radius: 50%;
    font-size: 26px;
  }

  &.wide {
    grid-column: span 2;
    justify-content: start;
    gap: 6px;
    padding: 0 12px;
  }

  &.large {
    flex-wrap: wrap;
    grid-area: span 2 / span 2;
    align-content: center;
    gap: 16px;
  }

  &.tall {
    grid-row: span 2;
    align-items: end;
    padding-bottom: 6px;
    background: linear-gradient(to top, #fff var(--level), var(--surface) 0);
    color: #3a4658;
  }

  &.full {
    grid-column: span 4;
    justify-content: end;
    margin: 10px 0;
    padding-right: calc(100% - var(--level));
    background: linear-gradient(to right, var(--accent) var(--level), var(--surface) 0);
    color: #17191c;
  }

  &.checked {
    background: #fff;
    color: #17191c;
  }

  .android &.checked {
    background: var(--accent);
  }

  .ios &:is(.wide, .large) .icon {
    background: #ffffff30;
  }

  .ios &.checked .icon {
    background: #5856d6;
    color: #fff;
  }
}

.mode-picker {
  display: flex;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--surface);

  .tile {
    flex: 1;
    padding: 8px 0;
    color: var(--muted);
    font-size: 16px;
  }

  .glyph {
    color: inherit;
    font-size: 30px;
  }

  .tile::after {
    content: '';
    width: 18px;
    height: 18px;
    border: 2px solid;
    border-radius: 50%;
  }

  .selected {
    color: var(--accent);
  }

  .selected::after {
    background: currentColor;
    box-shadow: inset 0 0 0 3px var(--surface);
  }
}

.update-progress {
  height: 38px;
  margin: 0 30px;
  padding: 16px;
  background: linear-gradient(to right, var(--accent) var(--level), #8886 0) content-box;
}

.navigation-shortcut {
  position: absolute;
  right: 12px;
  bottom: 8px;
  z-index: 2;
  color: var(--muted);
}

.search-result {
  display: grid;
  gap: 5px;
  padding: 6px 8px;

  h2 {
    color: #1a4fb4;
    font-size: 20px;
    font-weight: 500;
  }
}

.search-result-site {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 15px;
}
