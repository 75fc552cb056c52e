/* Theme differences that the custom properties in themes.css cannot express. */
.theme-ios,
.theme-ios-plain {
  .header-start,
  .header-end {
    color: var(--accent);
  }

  main > h1 {
    font-size: 33px;
  }

  .caption {
    padding: 0 16px;
  }

  .sheet .row {
    font-size: 19px;
    text-align: center;
  }
}

.theme-ios-plain,
.theme-whatsapp,
.theme-google {
  main .row {
    padding: 0 6px;
  }

  main .row-label {
    font-weight: 600;
  }

  .row .glyph.filled {
    width: 48px;
    font-size: 23px;
  }
}

.theme-ios-plain .row:not(:has(.row-button)) .glyph {
  border-radius: 50%;
}

.theme-android .row .glyph.filled {
  width: 40px;
  font-size: 21px;
}

.theme-nhs-app {
  main {
    padding-top: 6px;
  }

  .back,
  .chevron {
    color: var(--accent);
  }

  .header-end .text-button {
    padding: 5px 14px;
    border: 1.5px solid;
    border-radius: 18px;
    color: var(--accent);
    font-size: 15px;
  }

  .row-label {
    color: var(--accent);
    font-weight: 600;
  }

  .tab-bar,
  .tab-bar .selected {
    background: var(--accent);
    color: #fff;
  }
}

.theme-nhs-app,
.theme-nhs-web,
.theme-gov,
.theme-council {
  .button:not(.secondary) {
    box-shadow: inset 0 -3px #0006;
  }
}

.theme-dark .paragraph {
  text-align: center;
}

.theme-google,
.theme-fixmystreet,
.theme-paybyphone {
  .backdrop ~ footer {
    background: var(--surface);
    box-shadow: 0 -2px 10px #0003;
  }

  .backdrop ~ main .search .input-pill {
    background: var(--surface);
    box-shadow: 0 1px 5px #0005;
  }
}
