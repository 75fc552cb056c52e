.theme-online-shop {
  --page: #fff;
  --accent: #44652b;
  --bar: #44652b;
  --on-bar: #fff;
  --radius: 6px;
  --button-radius: 6px;
}
