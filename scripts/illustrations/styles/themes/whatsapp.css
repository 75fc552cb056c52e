.theme-whatsapp {
  --row-padding: 0 6px;
  --row-label-weight: 600;
  --row-glyph-size: 48px;
  --page: #fff;
  --bar: #fff;
  --accent: #178a50;
  --outline: transparent;
  --incoming: #fff;
  --outgoing: #d6f8cf;
  --on-outgoing: #17191c;
  --row-height: 72px;
  --floating-button: #1fa75e;
  --on-floating-button: #fff;

  &:has(.message) {
    --page: #efe8de;
  }

  /* The two blue ticks of a read message. */
  .outgoing .bubble::after {
    content: '';
    display: block;
    width: 22px;
    height: 13px;
    margin-left: auto;
    background: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 22 13'><path d='M1 7l4 4L15 1M10 10l1 1L21 1' fill='none' stroke='%231d9be0' stroke-width='1.8'/></svg>");
  }
}
