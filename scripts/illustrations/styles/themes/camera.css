.theme-camera {
  --page: #000;
  --surface: #27282c;
  --text: #fff;
  --muted: #d5d7dc;
  --accent: #ffd60a;
  --radius: 18px;

  &.android {
    --accent: #fff;
  }

  .chips {
    justify-content: center;

    .tab {
      width: 92px;
      border: 0;
      background: none;
      font-size: 17px;
    }

    .selected {
      background: var(--surface);
      color: var(--accent);
    }
  }

  .slider {
    padding-block: 6px;
  }

  footer > .toolbar {
    margin: 0;
    padding: 4px 24px;
    border: 0;
    background: none;
    color: var(--text);
  }
}
