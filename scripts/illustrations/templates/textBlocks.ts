import type { BlockProps } from '../blockSchema';
import { renderGlyph, renderIcon } from './graphics';
import { html, type Markup } from './html';

export function renderLink(label: string): Markup {
  return html`<p class="link" data-label="${label}">${label}</p>`;
}

export function renderExpander(label: string): Markup {
  return html`<div class="expander">${renderIcon('caret-forward')}${renderLink(label)}</div>`;
}

export function renderBullets(items: string[]): Markup {
  return html`<ul class="bullets">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

export function renderHero(hero: BlockProps['hero']): Markup {
  return html`<div class="hero">
    ${renderGlyph(hero)}
    <h1>${hero.label}</h1>
    ${hero.detail && html`<p class="detail">${hero.detail}</p>`}
  </div>`;
}

export function renderPanel({ tone, title, text, entries, link }: BlockProps['panel']): Markup {
  const children = [
    title && html`<h2>${title}</h2>`,
    text && html`<p>${text}</p>`,
    entries.map(({ label, value }) => html`<p data-label="${label}"><b>${label}</b> ${value}</p>`),
    link && renderLink(link),
  ];
  return html`<div class="panel ${tone}" data-label="${title}">${children}</div>`;
}
