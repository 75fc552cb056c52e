.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 10px 16px;
  border-radius: var(--button-radius);
  background: var(--button);
  box-shadow: var(--button-shadow, none);
  color: var(--on-button, #fff);
  font-size: 18px;
  font-weight: 600;
  text-align: center;

  .icon {
    font-size: 22px;
  }

  &.secondary {
    border: 2px solid;
    background: var(--surface);
    box-shadow: none;
    color: var(--accent);
  }

  &.danger {
    background: #c9281c;
  }

  &.upload {
    flex-direction: column;
    height: 92px;
    border: 2px dashed;
    border-radius: var(--radius);
    background: var(--surface);
    color: var(--accent);

    .icon {
      font-size: 30px;
    }
  }
}

.floating-button {
  display: flex;
  align-items: center;
  align-self: end;
  gap: 10px;
  height: 58px;
  padding: 0 17px;
  border-radius: 17px;
  background: var(--floating-button, #c9dcfb);
  box-shadow: 0 2px 6px #0004;
  color: var(--on-floating-button, var(--text));
  font-weight: 600;

  .icon {
    font-size: 24px;
  }
}

.text-button {
  padding: 8px 10px;
  font-size: 17px;
  font-weight: 600;
}

.dialog-buttons {
  display: flex;
  justify-content: end;
  gap: 12px;
  color: var(--accent);
}

.field {
  display: grid;
  gap: 5px;

  &.short .input {
    width: 55%;
  }

  &.multiline .input {
    align-items: start;
    height: 96px;
  }
}

.field-label {
  font-weight: 500;
}

.field-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 16px;
}

.input {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 46px;
  padding: 9px 12px;
  border: var(--input-border);
  border-radius: var(--input-radius);
  background: #fff;
  font-size: 18px;
}

.choices {
  display: grid;
  gap: 10px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 2px;
  font-size: 18px;
}

.radio,
.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border: 2px solid;
  background: #fff;
  font-size: 28px;

  .icon {
    visibility: hidden;
  }
}

.radio {
  border-radius: 50%;

  &.checked {
    background: currentColor;
    box-shadow: inset 0 0 0 6px #fff;
  }
}

.checkbox.checked .icon {
  visibility: visible;

  * {
    stroke-width: 64px;
  }
}

.switch {
  display: flex;
  flex: none;
  width: 52px;
  margin-left: 6px;
  padding: 2px;
  border-radius: 16px;
  background: #d3d4d9;

  &::after {
    content: '';
    width: 28px;
    height: 28px;
    border-radius: 50%;
    background: #fff;
    box-shadow: 0 1px 3px #0004;
  }

  &.checked {
    justify-content: end;
    background: #30b857;
  }

  .android &.checked {
    background: var(--accent);
  }

  .samsung & {
    width: 42px;
  }

  .samsung &:not(.checked) {
    background: #9a9aa0;
  }

  .samsung &::after {
    width: 20px;
    height: 20px;
  }
}

.slider {
  padding: 14px 16px;
  border-radius: var(--radius);
  background: var(--surface);
}

.slider-scale {
  display: flex;
  align-items: center;
  gap: 14px;
  height: 40px;
  font-size: 26px;

  small {
    font-size: 15px;
  }
}

.slider-track {
  position: relative;
  flex: 1;
  height: 5px;
  border-radius: 3px;
  background: linear-gradient(to right, var(--accent) var(--position), #cfd1d6 0);

  &::after {
    content: '';
    position: absolute;
    top: -12px;
    left: calc(var(--position) - 14px);
    width: 29px;
    height: 29px;
    border-radius: 50%;
    background: #fff;
    box-shadow:
      0 0 0 1px #0002,
      0 2px 6px #0005;
  }

  .android &::after {
    background: var(--accent);
    box-shadow: none;
  }
}

.passcode {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 20px;
  height: 72px;
  border: 1px solid var(--divider);
  border-radius: var(--radius);
  background: var(--surface);
  font-size: 34px;
  font-weight: 600;

  :empty {
    width: 20px;
    height: 20px;
    border: 2px solid var(--accent);
    border-radius: 50%;
  }
}
