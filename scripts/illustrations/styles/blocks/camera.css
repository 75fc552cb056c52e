.viewfinder {
  position: relative;
  flex: 1;
  margin: -16px;
  overflow: hidden;

  > svg {
    position: absolute;
  }
}

.viewfinder-link {
  position: absolute;
  top: calc(50% + 96px);
  left: 50%;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 9px 18px;
  border-radius: 22px;
  background: #ffd60a;
  color: #111;
  font-weight: 600;
  white-space: nowrap;
  translate: -50%;

  .android & {
    background: #fff;
    box-shadow: 0 1px 8px #0008;
  }

  .samsung & {
    width: 330px;
    padding: 18px 22px;
    background: #26272b;
    color: #fff;
  }
}

.shutter-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 18px;

  .icon-button {
    width: 52px;
    height: 52px;
    border-radius: 50%;
    background: var(--surface);
  }
}

.shutter-thumbnail {
  width: 52px;
  height: 52px;
  overflow: hidden;
  border-radius: 10px;

  .android & {
    border-radius: 50%;
  }
}

.shutter {
  width: 76px;
  height: 76px;
  padding: 3px;
  border: 4px solid #fff;
  border-radius: 50%;
  background: #fff content-box;

  .samsung & {
    background-clip: border-box;
  }
}
