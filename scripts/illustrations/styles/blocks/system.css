.recent-apps {
  position: absolute;
  inset: 110px 0 auto;
  display: flex;
  justify-content: center;
  gap: 18px;
}

.recent-app {
  position: relative;

  .screen {
    zoom: 0.6;
    border-top: 20px solid var(--bar);
    border-radius: 40px;
    box-shadow: 0 10px 40px #0005;
  }
}

.recent-app-title {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 6px 10px;
  font-weight: 600;
}

.recent-app-target {
  position: absolute;
  inset: 0 0 auto;
  height: 260px;
}

.gesture {
  position: absolute;

  &.up {
    bottom: 12px;
    left: 145px;
    width: 100px;
    height: 250px;
  }

  &.sideways {
    top: 330px;
    left: 45px;
    width: 300px;
    height: 100px;
  }
}
