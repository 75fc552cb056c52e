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
