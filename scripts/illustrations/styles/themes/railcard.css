.theme-railcard {
  --page: #f6f5f9;
  --accent: #3b3486;
  --bar: #2a2565;
  --on-bar: #fff;
  --button-radius: 8px;
}
