.theme-samsung {
  --page: #f3f3f5;
  --accent: #2f6fe4;
  --outline: transparent;
  --divider: #e8e8eb;
  --radius: 26px;
  --row-height: 58px;
  --row-glyph-size: 30px;

  header {
    font-size: 22px;
  }

  .header-title {
    font-weight: 700;
  }

  main {
    gap: 16px;
    padding: 8px 14px;
  }

  .caption {
    margin-bottom: -10px;
    padding: 0 18px;
    font-weight: 600;
  }

  .row {
    gap: 16px;
    padding: 0 16px 0 18px;
  }

  .row-label {
    font-size: 18px;
  }

  .row .detail {
    font-size: 14px;
  }
}
