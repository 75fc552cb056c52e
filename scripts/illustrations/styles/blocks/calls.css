.caller {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 18px;
  padding-top: 36px;
  text-align: center;

  .avatar {
    width: 104px;
    height: 104px;
    font-size: 48px;
  }
}

.caller-text {
  padding: 8px 24px;
}

.caller-name {
  font-size: 36px;
  font-weight: 600;
}

.caller-detail {
  font-size: 19px;
  opacity: 0.8;
}

.call-controls {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 20px 26px;
  padding-bottom: 28px;

  .call-control {
    width: 88px;
  }
}

.call-control {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 4px;
  font-size: 15px;
  white-space: nowrap;

  &.answer {
    --call-control: #1f9e4c;
    --on-call-control: #fff;
  }

  &.end {
    --call-control: #e5322d;
    --on-call-control: #fff;
  }

  &.end .icon {
    rotate: var(--end-icon-rotation, 135deg);
  }
}

.call-control-icon {
  display: grid;
  place-items: center;
  width: 2.3em;
  height: 2.3em;
  border-radius: 50%;
  background: var(--call-control, color-mix(in srgb, currentColor 14%, transparent));
  color: var(--on-call-control);
  font-size: 32px;
}

.call-banner {
  position: absolute;
  inset: 54px 10px auto;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  gap: 14px 70px;
  padding: 14px 16px;
  border-radius: 28px;
  background: #17181b;
  box-shadow: 0 6px 24px #0006;
  color: #fff;

  .caller {
    flex-direction: row-reverse;
    gap: 12px;
    padding: 0;
    text-align: left;
  }

  .caller-text {
    padding: 0;
  }

  .caller-name {
    font-size: 20px;
  }

  .caller-detail {
    font-size: 15px;
  }

  .avatar,
  .call-control-icon {
    width: 48px;
    height: 48px;
    font-size: 23px;
  }

  .android & {
    background: #f8f9ff;
    color: #17191c;
  }

  .android:not(.samsung) & .call-control {
    flex-direction: row;
    gap: 0;
    padding: 0 30px 0 12px;
    border-radius: 24px;
    background: var(--call-control);
    color: var(--on-call-control);
    font-size: 17px;
    font-weight: 600;
  }
}

.call-banner-controls {
  display: flex;
  flex: 1;
  justify-content: space-around;

  .android & {
    flex-basis: 100%;
  }
}

.answer-slider {
  --call-control: #fff;
  --on-call-control: #1f9e4c;
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 20px 44px;
  padding: 5px 22px 5px 5px;
  border-radius: 42px;
  background: #ffffff38;
  font-size: 21px;
}

.answer-swipe {
  display: flex;
  align-items: end;
  justify-content: space-between;
  padding: 0 16px 36px;

  &.direction-up {
    flex-direction: row-reverse;
    justify-content: space-around;
  }
}

.answer-swipe-track {
  display: flex;
  align-items: center;
  padding: 0 6px;

  > .icon {
    font-size: 28px;
  }

  .direction-up & {
    flex-direction: column-reverse;
    padding-top: 6px;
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

.voicemail-player {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 18px;
  padding: 0 6px 14px;
  border-bottom: 1px solid var(--divider);
  color: var(--accent);

  [data-control='play'] {
    margin-right: auto;
    font-size: 30px;
  }

  [data-control='trash'] {
    color: #dc2a20;
  }
}

.voicemail-timeline {
  display: flex;
  justify-content: space-between;
  width: 100%;
  padding-top: 6px;
  border-top: 4px solid var(--divider);
}
