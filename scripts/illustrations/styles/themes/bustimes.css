.theme-bustimes {
  --page: #fff;
  --accent: #4a3fb5;
  --bar: #ffff9e;
  --button: #e6e6e6;
  --on-button: #1c1c1c;
  --radius: 0;
  --button-radius: 4px;
  --input-radius: 2px;
}
