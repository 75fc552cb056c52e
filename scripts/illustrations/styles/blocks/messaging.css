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

  p + p {
    margin-top: 10px;
  }

  .outgoing & {
    border-radius: 18px 18px 4px;
    background: var(--outgoing, var(--accent));
    color: var(--on-outgoing, #fff);
  }
}

.input-row {
  font-size: 18px;

  .icon {
    font-size: 22px;
  }

  .placeholder,
  .icon {
    color: var(--muted);
  }
}
