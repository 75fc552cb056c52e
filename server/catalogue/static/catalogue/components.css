/* The parts that the public pages and the guide preview share. Requires theme.css. */

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--color-background);
  color: var(--color-text);
  font-family: var(--font-family);
  line-height: 1.4;
  overflow-wrap: break-word;
}
h1,
h2,
h3 {
  line-height: 1.2;
  text-wrap: balance;
}
h2 {
  font-size: 1.15em;
}
ul {
  padding-left: 1.1em;
}
li + li {
  margin-top: 6px;
}
a {
  color: inherit;
}
:focus-visible {
  outline: 3px solid var(--color-control-border);
  outline-offset: 2px;
}
.muted {
  color: var(--color-muted-text);
}
.stack,
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.panel {
  padding: 16px;
  border: 1px solid var(--color-divider);
  border-radius: 20px;
  background: var(--color-surface);
}
.notice {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--color-tint);
  font-size: 0.92em;
}
.notice p {
  flex: 1 1 9em;
  min-width: 0;
}
.notice.warning {
  border: 2px solid;
  background: var(--color-warning);
  color: var(--color-on-warning);
  font-size: 1em;
}
.button {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 4px 10px;
  min-height: 56px;
  padding: 10px 14px;
  border: 2px solid var(--color-control-border);
  border-radius: 18px;
  background: var(--color-surface);
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
}
.button.primary {
  min-height: 64px;
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}
a.button:active {
  opacity: 0.8;
}
.marked-image {
  position: relative;
  margin: 0 auto;
}
.marked-image img {
  display: block;
  width: 100%;
  height: auto;
}
