.theme-zoom {
  --page: #fff;
  --accent: #0b5cff;
  --button-radius: 14px;

  &:has(.backdrop) {
    --page: #141414;
    --surface: #141414;
    --text: #fff;
    --muted: #e4e4e8;
    --divider: transparent;
  }

  .header-end .text-button {
    padding: 7px 14px;
    border-radius: 10px;
    background: #d92525;
  }

  .overlay {
    --surface: #fff;
    --divider: #dcdfe4;
  }
}
