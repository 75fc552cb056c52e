.apps {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 14px 6px;

  .tile {
    font-size: 13px;
  }

  .glyph.filled {
    width: 62px;
    background-image: linear-gradient(#ffffff2b, #fff0);
    font-size: 37px;
  }

  .samsung & .glyph.filled {
    border-radius: 37%;
    font-size: 34px;
  }
}

.dock {
  p {
    display: none;
  }

  .ios & {
    padding: 10px 4px;
    border-radius: 32px;
    background: #ffffff40;
  }
}

.photo {
  aspect-ratio: 1;
  overflow: hidden;

  main > & {
    margin: 0 -16px;
  }
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;

  /* Later cells are mirrored and cropped, so that repeated artwork reads as another photo. */
  .photo:nth-child(n + 7) svg {
    scale: -1.45 1.45;
  }
}
