.theme-microsoft {
  --page: #fff;
  --accent: #0067b8;
  --on-bar: #5e5e5e;
  --button-radius: 2px;
  --input-radius: 2px;

  h1 {
    font-weight: 600;
  }

  .button {
    align-self: end;
    padding-inline: 36px;
  }
}
