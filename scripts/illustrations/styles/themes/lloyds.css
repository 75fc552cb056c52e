.theme-lloyds {
  --page: #f2f5f3;
  --accent: #076a4c;
  --bar: #076a4c;
  --on-bar: #fff;
  --button-radius: 10px;
}
