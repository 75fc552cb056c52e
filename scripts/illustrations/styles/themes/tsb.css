.theme-tsb {
  --page: #eef4fb;
  --accent: #1449d6;
  --bar: #12126b;
  --on-bar: #fff;
  --radius: 16px;
}
