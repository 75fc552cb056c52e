.theme-dark {
  --page: #0c1013;
  --bar: transparent;
  --text: #fff;
  --muted: #c3c9cf;
  --input-fill: #232c33;
  --submit: #1fa75e;
}
