.theme-council {
  --page: #fff;
  --accent: #12626b;
  --bar: #16505a;
  --on-bar: #fff;
  --button: #0b7342;
  --radius: 4px;
  --button-radius: 0;
  --input-border: 2px solid #111;
  --input-radius: 0;
  --button-shadow: inset 0 -3px #0006;
}
