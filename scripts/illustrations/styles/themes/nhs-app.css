.theme-nhs-app {
  --page: #f0f4f5;
  --text: #212b32;
  --accent: #0a5cb0;
  --button: #0b7a43;
  --radius: 8px;
  --button-radius: 6px;
  --input-border: 2px solid #4c6272;
  --input-radius: 2px;
  --row-height: 50px;
  --tint: #d9e9f8;
  --button-shadow: inset 0 -3px #0006;

  main {
    padding-top: 6px;
  }

  .back,
  .chevron {
    color: var(--accent);
  }

  .header-end .text-button {
    padding: 5px 14px;
    border: 1.5px solid;
    border-radius: 18px;
    color: var(--accent);
    font-size: 15px;
  }

  .row-label {
    color: var(--accent);
    font-weight: 600;
  }

  .tab-bar,
  .tab-bar .selected {
    background: var(--accent);
    color: #fff;
  }
}
