/* Font sizes follow the browser's setting, up to the size at which a long word fills the line. */

body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100vh;
  font-size: min(1.2rem, 10vw);
}
header,
main,
footer {
  padding: 16px max(16px, 50% - 320px);
}
h1 {
  font-size: min(1.875rem, 1rem + 3.5vw, 12vw);
}
header {
  display: flex;
  gap: 12px;
  padding-top: 8px;
  overflow: hidden;
  border-radius: 0 0 28px 28px;
  background: radial-gradient(circle at 92% 0, #ffffff0d 150px, #0000 151px), var(--color-header);
  color: var(--color-cream);
}
.header-text {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.header-text p {
  font-size: 0.9em;
}
.brand {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 8px;
  min-height: 56px;
  font-size: min(1.4rem, 10vw);
  font-weight: 700;
  text-decoration: none;
}
.organisation-name {
  color: var(--color-gold);
  font-weight: 700;
}
.header-phone {
  position: relative;
  flex: 0 0 clamp(104px, 24%, 150px);
  margin: 16px 0 -40px;
  overflow: hidden;
  border: 4px solid var(--color-header-control);
  border-radius: 20px;
}
.header-phone .marked-image {
  position: absolute;
}
.header-phone .highlight-box {
  border-radius: 2px;
  box-shadow:
    0 0 0 3px var(--color-gold),
    0 0 0 4px var(--color-navy);
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 28px;
}
.text-link {
  display: flex;
  align-items: center;
  min-height: 56px;
}

.install-panel .text-link {
  justify-self: center;
  margin: -8px 0 -12px;
  padding: 12px 0;
  text-align: center;
}
.store-links {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
.store-links .button {
  flex: 1 1 6em;
}

.status {
  padding-top: 24px;
  text-align: center;
}
.status .icon {
  justify-self: center;
  padding: 24px;
  border-radius: 50%;
  background: var(--color-tint);
  font-size: 36px;
}
.status .button {
  margin-top: 12px;
}

.topic {
  margin-top: 20px;
}
.topic h2 {
  padding-left: 12px;
  border-left: 5px solid var(--color-gold);
  font-size: 1.25em;
}
.topic-image {
  width: 100%;
  aspect-ratio: 10 / 3;
  border-radius: 20px;
  object-fit: cover;
}
.organisation {
  overflow: hidden;
  border: 1px solid var(--color-divider);
  border-radius: 20px;
  background: var(--color-surface);
}
.organisation > * {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  padding: 12px 16px;
  outline-offset: -4px;
  cursor: pointer;
}
.organisation > :active {
  background: var(--color-tint);
}
.organisation summary::-webkit-details-marker {
  display: none;
}
.organisation[open] summary .icon {
  transform: rotate(180deg);
}
.organisation a {
  border-top: 1px solid var(--color-divider);
  font-weight: 700;
  text-decoration: none;
}
.organisation a .row-text {
  text-decoration: underline;
}
.organisation a .icon {
  margin: 0 2px;
  padding: 12px;
  border-radius: 50%;
  background: var(--color-tint);
  font-size: 18px;
}
.row-text {
  flex: 1;
  min-width: 0;
}
.logo {
  width: 52px;
  height: 52px;
  border-radius: 14px;
  object-fit: contain;
}

/* An em in a media query is the browser's text size, so these also apply to large text. */
@media (max-width: 22em) {
  .header-phone {
    display: none;
  }
}
@media (max-width: 16em) {
  .logo,
  .organisation a .icon {
    display: none;
  }
}
