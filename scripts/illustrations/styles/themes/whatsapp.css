.theme-whatsapp {
  --row-padding: 0 6px;
  --row-label-weight: 600;
  --row-glyph-size: 48px;
  --page: #fff;
  --bar: #fff;
  --accent: #178a50;
  --outline: transparent;
  --incoming: #fff;
  --outgoing: #d6f8cf;
  --on-outgoing: #17191c;
  --row-height: 72px;

  &:has(.message) {
    --page: #efe8de;
  }
}
