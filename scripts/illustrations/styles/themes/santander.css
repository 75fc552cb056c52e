.theme-santander {
  --page: #f3f7f9;
  --accent: #cc0a0a;
  --bar: #d80f0f;
  --on-bar: #fff;
  --radius: 8px;
  --tint: #deedf2;
}
