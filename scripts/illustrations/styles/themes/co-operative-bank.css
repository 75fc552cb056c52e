.theme-co-operative-bank {
  --page: #eff6f7;
  --accent: #04708a;
  --bar: #04708a;
  --on-bar: #fff;
  --card: #0a86a3;
  --radius: 8px;
  --button-radius: 8px;
}
