.account {
  display: flex;
  padding: 4px 10px 4px 16px;

  .icon-button {
    margin-top: 6px;
    color: var(--accent);
  }
}

.balance {
  margin-top: 8px;
  font-size: 28px;
  font-weight: 600;
}

.bank-card {
  display: grid;
  align-content: space-between;
  align-self: center;
  width: 320px;
  height: 196px;
  padding: 18px 22px;
  border-radius: 16px;
  background: radial-gradient(circle at 100% 0, #ffffff24 42%, #0000 42.3%) var(--card, var(--bar));
  color: #fff;
}

.card-chip {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 24px;

  &::before {
    content: '';
    width: 44px;
    height: 33px;
    border-radius: 6px;
    background: linear-gradient(135deg, #f3dc9a, #c9a24a);
  }

  .icon {
    rotate: 90deg;
  }
}

.card-number {
  font-size: 20px;
  letter-spacing: 0.08em;
}

.bank-card-carousel {
  position: relative;

  &::after {
    content: '';
    position: absolute;
    top: 0;
    left: 332px;
    width: 80px;
    height: 196px;
    border-radius: 16px;
    background: #37424e;
  }
}

/* The element is the shaft, ::before the arrowhead and ::after the touch point. */
.bank-swipe-arrow {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 210px;
  height: 9px;
  margin: 32px auto 22px;
  background: currentColor;
  color: #16294a;

  &::before {
    content: '';
    width: 30px;
    height: 30px;
    border: solid;
    border-width: 0 0 9px 9px;
    border-radius: 4px;
    box-sizing: border-box;
    rotate: 45deg;
  }

  &::after {
    content: '';
    width: 40px;
    height: 40px;
    margin-right: -4px;
    border-radius: 50%;
    background: currentColor;
  }
}

.bank-notification {
  position: absolute;
  inset: 56px 14px auto;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 2px 14px;
  border-radius: 22px;
  background: #f4f4f6;
  box-shadow: 0 6px 24px #0005;

  .glyph {
    width: 42px;
    font-size: 24px;
  }
}
