.theme-rbs {
  --page: #f1f3f8;
  --accent: #2b3f8f;
  --bar: #0a2f64;
  --on-bar: #fff;
  --card: #33307a;
}
