:root {
  color-scheme: light dark;
  --background: #fbf6ea;
  --surface: #fff;
  --tint: #f4e8c8;
  --text: #12213b;
  --primary: #16294a;
  --on-primary: #fff;
  --control-border: #8f7534;
  --divider: #e4d6b0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1830;
    --surface: #182947;
    --tint: #24395f;
    --text: #fbf6ea;
    --primary: #f2be45;
    --on-primary: #12213b;
    --control-border: #8d9bb8;
    --divider: #2d426a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font-family: 'Atkinson Hyperlegible Next', system-ui, sans-serif;
  font-size: 1.3rem;
  line-height: 1.45;
  overflow-wrap: anywhere;
}
header,
main,
footer {
  padding: 20px max(16px, 50% - 320px);
}
header {
  border-radius: 0 0 28px 28px;
  background: #16294a;
  color: #fbf6ea;
}
main,
.panel {
  display: grid;
  gap: 16px;
}
h1 {
  font-size: 2rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.4rem;
}
ul {
  padding-left: 1.2em;
}
a {
  color: inherit;
}
footer a {
  display: inline-block;
  padding: 14px 0;
}
.brand,
.organisation {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand {
  font-size: 1.8rem;
  font-weight: 700;
}
.organisation img {
  border-radius: 16px;
}
.panel,
.notice,
.button {
  padding: 16px;
  border-radius: 18px;
}
.panel {
  border: 1px solid var(--divider);
  background: var(--surface);
}
.notice {
  background: var(--tint);
}
.button {
  border: 2px solid var(--control-border);
  background: var(--surface);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.45rem;
}
