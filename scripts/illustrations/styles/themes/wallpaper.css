.theme-wallpaper {
  --bar: transparent;
  --text: #fff;
  background:
    radial-gradient(circle at 110% 78%, #ffffff1c 36%, #0000 36.1%),
    radial-gradient(circle at -10% 100%, #ffffff1c 38%, #0000 38.1%),
    linear-gradient(165deg, #1c3f7c, #2f6f9f 55%, #55a9a6);

  &.android {
    background:
      radial-gradient(circle at 10% 105%, #ffffff1c 42%, #0000 42.1%),
      linear-gradient(170deg, #2f2b5c, #62498a 55%, #c07f86);
  }

  &.samsung {
    --page: transparent;
    --muted: #fff;
    --input-fill: #ffffff30;
    --divider: transparent;
    background:
      radial-gradient(ellipse at 100% 30%, #ffffff1a 40%, #0000 40.1%),
      linear-gradient(160deg, #1b2f55, #3d5486 55%, #7a6fa3);
  }
}
