h1 {
  font-size: 27px;
  line-height: 1.16;
  letter-spacing: -0.025em;

  main > & {
    font-size: var(--heading-size, 27px);
  }
}

h2 {
  font-size: 18px;
  font-weight: 600;
}

.detail {
  color: var(--muted);
  font-size: 15px;
}

.caption {
  padding: 0 var(--caption-inset, 0);
  color: var(--muted);
  font-size: 14px;

  &:has(+ .message) {
    text-align: center;
  }
}

.link {
  width: fit-content;
  color: var(--accent);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.expander {
  display: flex;
  align-items: start;
  gap: 6px;
  color: var(--accent);

  .icon {
    margin-top: 3px;
  }
}

.bullets {
  display: grid;
  gap: 6px;
  padding-left: 22px;
}

.footer-links {
  --accent: var(--text);

  display: flex;
  gap: 20px;
  padding: 24px 16px;
  border-top: 4px solid var(--bar);
  background: #e9ebed;
  font-size: 15px;
}

.glyph {
  display: grid;
  flex: none;
  place-items: center;
  width: 30px;
  aspect-ratio: 1;
  color: var(--accent);
  font-size: 24px;
  font-weight: 600;
  line-height: 1;

  &.filled {
    border-radius: 23%;
    color: #fff;
    font-size: 19px;
  }

  .android &.filled {
    border-radius: 50%;
  }
}

.hero {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 16px 0 8px;
  text-align: center;

  .glyph {
    width: 84px;
    border-radius: 50%;
    background: var(--tint);
    font-size: 42px;
  }

  h1 {
    font-size: 24px;
  }

  .detail {
    font-size: 17px;
  }
}

.panel {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: var(--radius);

  &.plain {
    border: 1px solid var(--divider);
    background: var(--surface);
  }

  &.info {
    background: var(--tint);
  }

  &.warning {
    border-top: 6px solid #ffd92e;
    background: #fff9c9;
  }

  &.success {
    padding: 24px 16px;
    background: #0b7a43;
    color: #fff;
    text-align: center;

    h2 {
      font-size: 26px;
      font-weight: 700;
      line-height: 1.2;
    }
  }
}
