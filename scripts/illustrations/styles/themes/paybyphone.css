.theme-paybyphone {
  --accent: #2c7d32;
  --bar: #fff;
}
