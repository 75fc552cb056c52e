/* The fonts and colours of the admin, its preview and the public pages. They match the app's. */

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/atkinson-hyperlegible-next-400.woff2');
}
@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/atkinson-hyperlegible-next-700.woff2');
}
@font-face {
  font-family: Ionicons;
  src: url('fonts/ionicons-outline.woff2');
}

:root {
  color-scheme: light dark;
  --font-family: 'Atkinson Hyperlegible Next', system-ui, sans-serif;
  --color-navy: #16294a;
  --color-gold: #f2be45;
  --color-cream: #fbf6ea;
  --color-background: #fbf6ea;
  --color-surface: #fff;
  --color-tint: #f4e8c8;
  --color-text: #12213b;
  --color-muted-text: #3d485c;
  --color-primary: #16294a;
  --color-on-primary: #fff;
  --color-control-border: #8f7534;
  --color-divider: #e4d6b0;
  --color-warning: #ffe9c2;
  --color-on-warning: #5c3100;
  --color-danger: #961b14;
  --color-success: #14573a;
  --color-header: #16294a;
  --color-header-control: #2d426a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #0d1830;
    --color-surface: #182947;
    --color-tint: #24395f;
    --color-text: #fbf6ea;
    --color-muted-text: #d3d8e3;
    --color-primary: #f2be45;
    --color-on-primary: #12213b;
    --color-control-border: #8d9bb8;
    --color-divider: #2d426a;
    --color-warning: #4a2e05;
    --color-on-warning: #ffe2ad;
    --color-danger: #ffb4ab;
    --color-success: #8fe0b5;
    --color-header: #1c3155;
    --color-header-control: #344b77;
  }
}

[hidden] {
  display: none !important;
}
.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.35em / 1 Ionicons;
}
.highlight-box {
  position: absolute;
  border-radius: 6px;
  box-shadow:
    0 0 0 2px var(--color-navy),
    0 0 0 6px var(--color-gold),
    0 0 0 8px var(--color-navy);
  pointer-events: none;
}
