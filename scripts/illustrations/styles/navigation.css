/* The system navigation at the bottom of the screen. */
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: 128px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

.navigation-bar {
  z-index: 1;
  display: flex;
  justify-content: space-evenly;
  gap: 30px;
  padding: 8px 0 12px;
  background: #eceef3;
  color: #44474e;

  .icon {
    font-size: 20px;
  }
}

.samsung {
  .navigation-bar {
    padding: 4px 0 8px;
    background: var(--page);
    color: var(--muted);
  }

  [data-control='recent-apps'] .icon {
    rotate: 90deg;
    font-size: 24px;
  }

  [data-control='home'] .icon {
    border: 1.6px solid;
    border-radius: 38%;
    font-size: 18px;
  }

  footer > :is(.toolbar, .tab-bar, .keyboard) {
    padding-bottom: 8px;
  }
}
