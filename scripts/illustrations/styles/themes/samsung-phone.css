/* Samsung's Phone and Contacts apps. */
.theme-samsung-phone {
  --page: #f3f3f5;
  --accent: #148547;
  --outline: transparent;
  --divider: #e8e8eb;
  --radius: 26px;
  --row-height: 58px;
  --row-glyph-size: 38px;
  --caption-inset: 16px;

  .tab-bar {
    border: 0;
    background: var(--page);
  }

  .tab-bar .tab:not(:has(.icon)) {
    padding: 12px 14px;
    font-size: 17px;
  }

  .tab-bar .selected {
    color: var(--text);
    font-weight: 700;
    text-decoration: underline 2px;
    text-underline-offset: 7px;
  }

  footer .dialog-buttons {
    justify-content: space-around;
    color: var(--text);
  }
}
