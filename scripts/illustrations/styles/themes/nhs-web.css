.theme-nhs-web {
  --page: #f0f4f5;
  --text: #212b32;
  --accent: #0a5cb0;
  --button: #0b7a43;
  --radius: 8px;
  --button-radius: 6px;
  --input-border: 2px solid #4c6272;
  --input-radius: 2px;
  --row-height: 50px;
  --tint: #d9e9f8;
  --bar: #0a5cb0;
  --on-bar: #fff;
  --button-shadow: inset 0 -3px #0006;
}
