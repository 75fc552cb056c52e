.gesture {
  position: absolute;
  left: 145px;
  width: 100px;
  height: 200px;

  &.up {
    bottom: 12px;
    height: 250px;
  }

  &.up-from-middle {
    top: 340px;
  }

  &.down-from-middle {
    top: 280px;
  }

  &.down-from-corner {
    top: 12px;
    left: 276px;
  }

  &.down-with-two-fingers {
    top: 12px;
    left: 110px;
    width: 170px;
  }

  &.sideways {
    top: 330px;
    left: 45px;
    width: 300px;
    height: 100px;
  }
}
