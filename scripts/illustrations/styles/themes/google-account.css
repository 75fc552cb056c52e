.theme-google-account {
  --page: #fff;
  --accent: #0b57d0;
  --input-radius: 4px;
  --heading-size: 30px;

  h1 {
    font-weight: 400;
  }

  .button {
    align-self: end;
    padding-inline: 28px;
  }
}
