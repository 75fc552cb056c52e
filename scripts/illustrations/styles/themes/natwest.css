.theme-natwest {
  --page: #f5f2f8;
  --accent: #5c2a86;
  --bar: #46196b;
  --on-bar: #fff;
}
