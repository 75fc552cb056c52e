/* The screen during a restart, which has no system bars. */
.theme-boot {
  --page: #000;
  --text: #fff;
  --muted: #c9ccd6;
  --accent: #fff;
  --tint: transparent;

  .status-bar,
  .home-indicator,
  .navigation-bar {
    visibility: hidden;
  }
}
