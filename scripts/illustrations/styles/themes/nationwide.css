.theme-nationwide {
  --page: #f2f3f6;
  --accent: #0b1f52;
  --bar: #0b1f52;
  --on-bar: #fff;
  --card: #c8202f;
  --button-radius: 8px;
  --tint: #e1e7f6;
}
