.theme-facetime {
  --page: #1c1c1e;
  --surface: #2c2c2e;
  --bar: transparent;
  --text: #fff;
  --muted: #b4b4ba;
  --divider: #3d3d41;
  --outline: transparent;
  --accent: #30c154;
  --button: #1f9e4c;
  --button-radius: 12px;
  --header-action: var(--accent);
  --heading-size: 33px;
  --row-glyph-size: 42px;
  --end-icon-rotation: 0deg;

  .row .glyph {
    border-radius: 50%;
  }

  .shortcuts {
    grid-template-columns: 1fr 1fr;
    padding: 0;
    background: none;

    .tile {
      gap: 0;
      padding: 8px;
      border-radius: var(--radius);
      background: var(--surface);
      font-size: 17px;
    }

    .tile:last-child {
      background: var(--button);
    }

    .glyph {
      width: 32px;
      background: none;
      color: inherit;
    }
  }
}
