.theme-gov {
  --page: #fff;
  --accent: #2168ab;
  --bar: #24619c;
  --on-bar: #fff;
  --button: #0b7342;
  --radius: 0;
  --button-radius: 0;
  --input-border: 2px solid #111;
  --input-radius: 0;
  --button-shadow: inset 0 -3px #0006;

  /* Keeps five choices and their button within a 280-point highlight. */
  .choices:has(> :nth-child(5)) {
    gap: 3px;
  }
}
