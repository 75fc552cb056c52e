.keyboard {
  display: grid;
  gap: 10px;
  padding: 10px 10px 46px;
  background: #d3d6dd;
  color: #111;

  .android & {
    background: #e8ebf3;
  }
}

.key-row {
  display: flex;
  justify-content: center;
  gap: 5px;

  .layout-digits & > * {
    flex: 1;
  }
}

.key {
  display: grid;
  place-items: center;
  width: 32.5px;
  height: 43px;
  border-radius: 6px;
  background: #fff;
  box-shadow: 0 1px #0004;
  font-size: 22px;

  &.modifier {
    width: 49px;
    background: #b3b9c6;
    font-size: 16px;
  }

  &.go-key {
    width: 86px;
    background: #0a6fe8;
    color: #fff;
    font-size: 17px;
  }

  &.space {
    flex: 1;
  }

  .icon {
    font-size: 22px;
  }

  .android &.modifier {
    background: #cbd8f5;
  }
}

.input-bar {
  display: flex;
  align-items: center;
  gap: 6px;
}

.input-pill {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 6px;
  min-height: 46px;
  padding: 2px 6px 2px 16px;
  border-radius: 23px;
  background: var(--input-fill, var(--surface));
  box-shadow: 0 0 0 1px var(--divider);

  p {
    flex: 1;
    padding: 8px 0;
  }

  .placeholder,
  .icon {
    color: var(--muted);
  }

  .ios .search & {
    min-height: 40px;
    padding-block: 0;
    border-radius: 11px;
    background: #7676801f;
    box-shadow: none;
  }
}

.submit {
  align-self: end;

  .icon-button {
    width: 46px;
    height: 46px;
    border-radius: 50%;
    background: var(--submit, var(--accent));
    color: #fff;
  }
}
