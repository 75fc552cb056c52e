.theme-ringgo {
  --page: #f6f4f8;
  --accent: #5a2a82;
  --bar: #3d1a5b;
  --on-bar: #fff;
}
