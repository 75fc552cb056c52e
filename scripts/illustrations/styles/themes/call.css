.theme-call {
  --page: transparent;
  --text: #fff;
  --muted: #dfe2e8;
  background: linear-gradient(170deg, #55606f, #23282f);

  &.samsung {
    background: linear-gradient(160deg, #34568f, #5a4a8c 55%, #86566f);
  }

  .paragraph {
    text-align: center;
  }
}
