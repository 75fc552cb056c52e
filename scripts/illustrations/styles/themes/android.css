.theme-android {
  --page: #eff1f9;
  --surface: #fcfcff;
  --accent: #33589e;
  --outline: transparent;
  --divider: #e3e6f0;
  --radius: 22px;
  --row-height: 64px;
  --incoming: #fff;
  --row-glyph-size: 40px;
}
