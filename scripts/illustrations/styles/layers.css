/* Layers behind and above the blocks: backdrops, overlays, the app switcher and gestures. */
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

/* Only the top of a card is marked, because a whole card is taller than the app's crop. */
.recent-app-target {
  position: absolute;
  inset: 0 0 auto;
  height: 260px;
}

.gesture {
  position: absolute;

  &.up {
    bottom: 12px;
    left: 145px;
    width: 100px;
    height: 250px;
  }

  &.sideways {
    top: 330px;
    left: 45px;
    width: 300px;
    height: 100px;
  }
}
