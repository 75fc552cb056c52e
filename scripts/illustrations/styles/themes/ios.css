.theme-ios {
  --page: #f2f2f7;
  --outline: transparent;
  --divider: #e5e5ea;
  --row-height: 48px;
  --button-radius: 12px;
  --header-action: var(--accent);
  --heading-size: 33px;
  --caption-inset: 16px;

  .sheet .row {
    font-size: 19px;
    text-align: center;
  }
}
