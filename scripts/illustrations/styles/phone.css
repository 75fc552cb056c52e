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

.keyboard {
  display: grid;
  gap: 10px;
  padding: 10px 10px 46px;
  background: #d3d6dd;
  color: #111;

  .android & {
    background: #e8ebf3;
  }
}

.key-row {
  display: flex;
  justify-content: center;
  gap: 5px;

  .layout-digits & > * {
    flex: 1;
  }
}

.key {
  display: grid;
  place-items: center;
  width: 32.5px;
  height: 43px;
  border-radius: 6px;
  background: #fff;
  box-shadow: 0 1px #0004;
  font-size: 22px;

  &.modifier {
    width: 49px;
    background: #b3b9c6;
    font-size: 16px;
  }

  &.space {
    flex: 1;
  }

  .icon {
    font-size: 22px;
  }

  .android &.modifier {
    background: #cbd8f5;
  }
}

.input-bar {
  display: flex;
  align-items: center;
  gap: 6px;
}

.input-pill {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 6px;
  min-height: 46px;
  padding: 2px 6px 2px 16px;
  border-radius: 23px;
  background: var(--input-fill, var(--surface));
  box-shadow: 0 0 0 1px var(--divider);

  p {
    flex: 1;
    padding: 8px 0;
  }

  .placeholder,
  .icon {
    color: var(--muted);
  }

  .ios .search & {
    min-height: 40px;
    padding-block: 0;
    border-radius: 11px;
    background: #7676801f;
    box-shadow: none;
  }
}

.submit {
  align-self: end;

  .icon-button {
    width: 46px;
    height: 46px;
    border-radius: 50%;
    background: var(--submit, var(--accent));
    color: #fff;
  }
}

.message {
  display: flex;
  align-items: center;
  gap: 8px;

  > .icon {
    color: var(--accent);
    font-size: 28px;
  }

  &.outgoing {
    justify-content: end;
  }
}

.bubble {
  max-width: 280px;
  padding: 10px 14px;
  border-radius: 18px 18px 18px 4px;
  background: var(--incoming, #e7e8ec);

  .outgoing & {
    border-radius: 18px 18px 4px;
    background: var(--outgoing, var(--accent));
    color: var(--on-outgoing, #fff);
  }
}

.call-buttons {
  display: flex;
  justify-content: space-between;
  padding: 14px 18px;
  border-radius: 28px;
  background: #1b2329;

  .icon-button {
    width: 56px;
    height: 56px;
    border-radius: 50%;
    background: #3a444b;
    font-size: 27px;
  }

  [data-control='call'] {
    background: #e8243c;

    .icon {
      rotate: 135deg;
    }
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
