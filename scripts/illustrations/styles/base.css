* {
  box-sizing: border-box;
  margin: 0;
}

body {
  font-family: Inter, sans-serif;
}

p {
  white-space: pre-line;
}

svg {
  display: block;
  width: 100%;
  height: 100%;
}

.icon {
  display: block;
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentColor;
}
