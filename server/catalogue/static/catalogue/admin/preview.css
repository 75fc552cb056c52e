body {
  display: grid;
  grid-template-columns: minmax(0, 390px);
  align-items: start;
  justify-content: center;
  gap: 32px;
  padding: 20px 0;
}
nav,
aside {
  padding: 0 16px;
}
@media (min-width: 960px) {
  body {
    grid-template-columns: minmax(0, 380px) 390px minmax(0, 380px);
    gap: 24px;
  }
  nav {
    order: -1;
  }
}
h1 {
  font-size: 1.5rem;
}
.pill {
  display: flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  min-height: 56px;
  padding: 0 20px 0 14px;
  border-radius: 28px;
  background: var(--color-tint);
  font-weight: 700;
  text-decoration: none;
}
.page-links a {
  display: block;
  padding: 10px 12px;
  border-left: 5px solid var(--color-divider);
  text-decoration: none;
}
.page-links a:is(:hover, [aria-current]) {
  border-radius: 0 12px 12px 0;
  background: var(--color-surface);
}
.page-links [aria-current] {
  border-color: var(--color-gold);
  font-weight: 700;
}
aside .marked-image {
  width: min(240px, 100%);
  outline: 1px solid var(--color-divider);
}

.phone {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  height: 844px;
  max-height: calc(100dvh - 40px);
  border-radius: 36px;
  box-shadow: 0 0 0 6px var(--color-header-control);
  font-size: 19px;
  overflow: hidden;
}
.phone-content {
  grid-auto-rows: max-content;
  padding: 20px 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.step-content {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 8px 16px;
}
.step-content > * {
  flex-shrink: 0;
}
.step-content .muted {
  font-size: 17px;
  line-height: 1.25;
}
.step-content .notice.warning {
  padding: 10px 12px;
  font-size: 17px;
  line-height: 1.3;
}
.step-tools {
  display: flex;
  gap: 8px;
  height: 84px;
}
.step-tools > span {
  display: grid;
  flex: 1;
  align-content: center;
  border: 2px solid var(--color-divider);
  border-radius: 18px;
  color: var(--color-muted-text);
  font-size: 17px;
  line-height: 1.25;
  text-align: center;
}
.phone footer {
  padding: 8px 16px 12px;
  border-top: 1px solid var(--color-divider);
  background: var(--color-surface);
  font-size: 23px;
}
.screen-title {
  font-size: 30px;
}
.overview-header {
  margin: -20px -16px 0;
  padding: 36px 16px 16px;
  border-radius: 0 0 28px 28px;
  background: var(--color-tint);
}
.progress {
  display: flex;
  align-items: center;
  gap: 3px;
}
.progress h2 {
  flex: none;
  margin-right: 8px;
  font-size: 1em;
}
.progress span {
  flex: 1;
  height: 10px;
  border-radius: 5px;
  background: var(--color-divider);
}
.progress .is-reached {
  background: var(--color-primary);
}
figure {
  display: grid;
  flex-grow: 1;
  grid-template-rows: minmax(140px, 1fr) auto;
  border: 3px solid var(--color-header);
  border-radius: 18px;
  background: var(--color-header);
  overflow: hidden;
}
figcaption {
  padding: 6px 14px;
  color: var(--color-cream);
  font-size: 17px;
  line-height: 1.25;
}
.viewport {
  position: relative;
  align-content: center;
  color: var(--color-cream);
  text-align: center;
  overflow: hidden;
}
.viewport .marked-image {
  position: absolute;
  inset-inline: 0;
}
.instruction {
  font-size: 25px;
  font-weight: 700;
  line-height: 1.3;
}
.completion {
  align-content: center;
  text-align: center;
}
.completion .icon {
  color: var(--color-success);
  font-size: 72px;
}
