.theme-google {
  --page: #fff;
  --accent: #1763d1;
  --outline: transparent;
  --row-padding: 0 6px;
  --row-label-weight: 600;
  --row-glyph-size: 48px;
}
