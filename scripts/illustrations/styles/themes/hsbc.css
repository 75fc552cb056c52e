.theme-hsbc {
  --page: #f4f4f4;
  --accent: #cf1420;
  --bar: #fff;
  --card: #b3161f;
  --radius: 4px;
  --button-radius: 2px;
}
