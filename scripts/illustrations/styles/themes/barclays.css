.theme-barclays {
  --accent: #0670ad;
  --bar: #073a5e;
  --on-bar: #fff;
  --card: #1580bd;
}
