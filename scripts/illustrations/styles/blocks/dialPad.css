.dial-pad {
  display: grid;
  justify-items: center;
  gap: 14px;
  padding-bottom: 10px;
}

.dial-number {
  min-height: 46px;
  padding: 0 12px;
  font-size: 34px;
}

.dial-keys,
.dial-actions {
  display: grid;
  grid-template-columns: repeat(3, 104px);
  place-items: center;
  gap: 6px;
}

.dial-key {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 1px;
  width: 66px;
  height: 66px;
  border-radius: 33px;
  background: #e6e6e9;
  font-size: 30px;
  line-height: 1;

  small {
    height: 12px;
    font-size: 11px;
    font-weight: 600;
    letter-spacing: 0.08em;
  }

  .icon {
    margin-top: -4px;
    font-size: 21px;
  }

  .ios & .icon {
    display: none;
  }

  .android & {
    width: 100%;
    height: 60px;
    background: var(--surface);
  }

  .samsung & {
    background: none;
  }
}

.dial-button {
  display: grid;
  grid-column: 2;
  place-items: center;
  width: 66px;
  height: 66px;
  border-radius: 50%;
  background: #1f9e4c;
  color: #fff;
  font-size: 30px;
}
