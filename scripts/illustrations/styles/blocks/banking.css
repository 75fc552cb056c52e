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
