/* The phone and browser chrome, and the defaults that the files in themes/ override. */
.screen {
  --page: #f3f5f8;
  --surface: #fff;
  --text: #17191c;
  --muted: #5c636d;
  --divider: #dcdfe4;
  --accent: #0a6fe8;
  --bar: var(--page);
  --on-bar: var(--text);
  --button: var(--accent);
  --radius: 12px;
  --button-radius: 26px;
  --input-border: 1px solid #8b929c;
  --input-radius: 8px;
  --row-glyph-size: 30px;
  --tint: color-mix(in srgb, var(--accent) 12%, #fff);
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: 844px;
  overflow: hidden;
  background: var(--page);
  color: var(--text);
  font-size: 17px;
  font-weight: 400;
  line-height: 1.32;
  letter-spacing: -0.012em;
}

main,
footer,
.overlay {
  display: flex;
  flex-direction: column;
  gap: 18px;
  padding: 16px;

  > * {
    flex: none;
  }
}

main {
  flex: 1;
  overflow: hidden;
}

footer {
  --bottom-inset: 30px;
  padding-bottom: var(--bottom-inset);

  &:has(> :is(.tab-bar, .keyboard, .toolbar):first-child) {
    padding-top: 0;
  }

  :is(.website, .samsung) & {
    --bottom-inset: 16px;
  }
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 54px;
  background: var(--bar);
  color: var(--on-bar);
  font-weight: 600;

  .android & {
    grid-template-columns: 70px 1fr 70px;
    height: 42px;
    padding: 0 14px 0 6px;
    font-size: 15px;
    font-weight: 500;
  }

  .website & {
    background: #f6f6f8;
    color: #111;
  }
}

.camera-cutout {
  width: 116px;
  height: 33px;
  border-radius: 17px;
  background: #000;

  .android & {
    width: 20px;
    height: 20px;
  }
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 5px;

  .icon:last-child {
    font-size: 1.5em;
  }
}

.address-bar {
  padding: 2px 16px 9px;
  border-bottom: 1px solid #d4d4d8;
  background: #f6f6f8;
}

.address {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 40px;
  padding: 0 12px;
  border-radius: 12px;
  background: #e5e5ea;
  color: #222;
  font-size: 15px;
}

header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  height: 52px;
  padding: 0 12px;
  background: var(--bar);
  color: var(--on-bar);
  white-space: nowrap;

  :is(.android, .website) & {
    grid-template-columns: auto 1fr auto;
    gap: 4px;
    height: 56px;
    font-size: 20px;
  }
}

.header-start,
.header-title,
.header-end,
.back {
  display: flex;
  align-items: center;
}

.header-start,
.header-end {
  color: var(--header-action, currentColor);
}

.header-title {
  gap: 10px;
  font-weight: 600;
}

.header-end {
  justify-content: end;
  gap: 2px;
}

.back {
  padding: 6px 6px 6px 0;

  .icon {
    font-size: 24px;
  }
}

.avatar {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
  background: #8a6fb8;
  color: #fff;
  font-size: 17px;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  font-size: 24px;
}

.toolbar {
  display: flex;
  justify-content: space-between;
  padding: 6px 18px 30px;
  border-top: 1px solid #d4d4d8;
  background: #f6f6f8;
  color: #0a6fe8;
}

footer > :is(.toolbar, .tab-bar, .keyboard, .footer-links) {
  margin: 0 -16px calc(-1 * var(--bottom-inset));
}
