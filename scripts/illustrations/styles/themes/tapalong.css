.theme-tapalong {
  --page: #fbf6ea;
  --text: #12213b;
  --accent: #16294a;
  --divider: #e4d6b0;
  --tint: #f4e8c8;
  --radius: 18px;
  --button-radius: 18px;
  font-family: Atkinson;
}
