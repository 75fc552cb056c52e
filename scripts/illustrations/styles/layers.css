/* Layers behind and above the blocks: backdrops and overlays. */
.backdrop {
  position: absolute;
  inset: 0;
  z-index: -1;

  /* Lets hit testing reach a marked element inside the artwork. */
  ~ main {
    pointer-events: none;

    > * {
      pointer-events: auto;
    }
  }
}

.backdrop.street-map {
  ~ footer {
    background: var(--surface);
    box-shadow: 0 -2px 10px #0003;
  }

  ~ main .input-bar.search .input-pill {
    background: var(--surface);
    box-shadow: 0 1px 5px #0005;
  }
}

.scrim {
  position: absolute;
  inset: 0;
  background: #0006;
}

.overlay {
  --text: #17191c;
  --muted: #5c636d;
  position: absolute;
  background: #f7f7fa;
  color: var(--text);

  &.dialog {
    top: 230px;
    right: 36px;
    left: 36px;
    padding: 22px 20px 12px;
    border-radius: 22px;
  }

  &.sheet {
    inset: auto 0 0;
    padding: 22px 16px 40px;
    border-radius: 22px 22px 0 0;
  }

  .samsung &.sheet {
    inset: auto 10px 62px;
    padding-bottom: 16px;
    border-radius: 26px;
  }

  &.menu {
    top: 256px;
    left: 16px;
    width: 240px;
    padding: 0;
    border-radius: 14px;
  }

  .android &.menu {
    top: 90px;
    right: 14px;
    left: auto;
    width: 200px;
  }
}
