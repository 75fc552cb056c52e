.theme-app-search {
  --page: #d5e0ee;
  --surface: #ffffff9c;
  --accent: #4b5a70;
  --outline: transparent;
  --divider: #c5d0df;
  --radius: 18px;
}
