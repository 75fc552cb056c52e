main {
  /* Cancels the device scale factor of 2, so that a sheet has one pixel per point. */
  zoom: 0.5;
  display: flex;
  flex-wrap: wrap;
  gap: 20px;
  width: max-content;
  max-width: 2480px;
  padding: 20px;
  background: #fbf6ea;
}

figure,
img {
  display: block;
  width: 390px;
}

figcaption {
  padding-top: 10px;
  color: #12213b;
  font: 700 24px/1.25 Atkinson;
}

.image {
  position: relative;
  overflow: hidden;
  outline: 1px solid #12213b;
}

.highlight {
  position: absolute;
  top: calc(var(--y) * 100%);
  left: calc(var(--x) * 100%);
  width: calc(var(--w) * 100%);
  height: calc(var(--h) * 100%);
  border-radius: 10px;
  box-shadow:
    0 0 0 2px #16294a,
    0 0 0 7px #f2be45,
    0 0 0 9px #16294a,
    0 0 0 999px #16294a1f;
}
