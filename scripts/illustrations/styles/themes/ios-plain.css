.theme-ios-plain {
  --page: #fff;
  --outline: transparent;
  --outgoing: #27a348;
  --submit: #27a348;
  --input-border: 1px solid #d4d4d8;
  --row-padding: 0 6px;
  --row-label-weight: 600;
  --row-glyph-size: 48px;
  --header-action: var(--accent);
  --heading-size: 33px;
  --caption-inset: 16px;

  .sheet .row {
    font-size: 19px;
    text-align: center;
  }

  .row:not(:has(.row-button)) .glyph {
    border-radius: 50%;
  }
}
