.logo {
  display: grid;
  place-items: center;
  width: 192px;
  height: 192px;
  color: #fff;
  font: 700 100px/1 Atkinson;

  [data-length='2'] {
    font-size: 92px;
  }

  [data-length='3'] {
    font-size: 76px;
  }

  .icon {
    font-size: 116px;
  }
}
