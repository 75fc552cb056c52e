.theme-national-rail {
  --page: #f3f5f8;
  --accent: #14479c;
  --bar: #0d2152;
  --on-bar: #fff;
  --radius: 8px;
  --button-radius: 8px;
  --input-radius: 6px;
}
