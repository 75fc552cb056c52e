.theme-tfl {
  --page: #f1f2f3;
  --accent: #1a5a92;
  --bar: #2d3039;
  --on-bar: #fff;
  --radius: 4px;
  --input-radius: 4px;
}
