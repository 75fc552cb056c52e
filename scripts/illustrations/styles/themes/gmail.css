.theme-gmail {
  --page: #f8fafd;
  --surface: transparent;
  --accent: #0b57d0;
  --outline: transparent;
  --input-fill: #e9eef6;
  --row-padding: 0 4px;
  --row-label-weight: 600;
  --row-glyph-size: 42px;

  main {
    gap: 14px;
    padding-top: 6px;
  }

  main > h1 {
    font-size: 23px;
    font-weight: 500;
  }

  .row {
    border: 0;
  }

  .tab-bar {
    background: #e9eef6;
  }

  /* The header fields of a draft are ruled lines with the label inline. */
  .field {
    display: flex;
    align-items: center;
    gap: 16px;
    padding: 0 4px;
    border-bottom: 1px solid var(--divider);
  }

  .field + .field {
    margin-top: -14px;
  }

  .field.multiline {
    align-items: baseline;
    padding-top: 6px;
    border: 0;
  }

  .field-label {
    color: var(--muted);
    font-weight: 400;
  }

  .input {
    min-height: 54px;
    padding-inline: 0;
    border: 0;
    background: none;
  }

  .chips .tab {
    flex: 1;
    height: 48px;
    border-color: var(--muted);
    border-radius: 24px;
    font-size: 17px;
  }

  main > .photo {
    width: 220px;
    margin: 0;
    border-radius: 12px;
  }
}
