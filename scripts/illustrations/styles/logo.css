.logo {
  display: grid;
  place-items: center;
  width: 192px;
  height: 192px;
  color: #16294a;
  font: 700 96px/1 Atkinson;

  .icon {
    font-size: 112px;
  }

  &.banking {
    background: #d9e6f7;
  }

  &.health {
    background: #d8efe2;
  }

  &.council-and-government {
    background: #e8e0f4;
  }

  &.travel {
    background: #fbe0d2;
  }

  &.phone-basics {
    background: #f8ebbf;
  }
}
