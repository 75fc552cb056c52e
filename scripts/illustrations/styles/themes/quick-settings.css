.theme-quick-settings {
  --bar: transparent;
  --surface: #ffffff2e;
  --text: #fff;
  --muted: #c9ccd6;
  --outline: transparent;
  --radius: 26px;
  background: linear-gradient(165deg, #14274a, #1f435f 55%, #305c5c);

  &.android {
    --surface: #2e3038;
    --accent: #b4c8ff;
    background: #0d0e12;
  }
}
