.theme-fixmystreet {
  --page: #fff;
  --accent: #14639b;
  --bar: #fbd020;
  --button: #fbd020;
  --on-button: #1c1c1c;
  --pin: #2f9e52;
  --radius: 6px;
  --button-radius: 6px;
  --input-radius: 4px;
}
