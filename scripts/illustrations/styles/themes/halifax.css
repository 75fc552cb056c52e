.theme-halifax {
  --accent: #0a5bb5;
  --bar: #0a4fa0;
  --on-bar: #fff;
  --button-radius: 8px;
}
