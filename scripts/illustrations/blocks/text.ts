import * as v from 'valibot';

import { renderGlyph, renderIcon } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { textSchema, tileSchema } from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';

const heroSchema = v.strictObject({ ...tileSchema.entries, detail: v.optional(textSchema) });

const panelSchema = v.strictObject({
  tone: v.picklist(['success', 'warning', 'info', 'plain']),
  title: v.optional(textSchema),
  text: v.optional(textSchema),
  entries: v.optional(v.array(v.strictObject({ label: textSchema, value: textSchema })), []),
  link: v.optional(textSchema),
});

export const TEXT_BLOCKS = {
  heading: defineBlock(textSchema, (text) => html`<h1>${text}</h1>`),
  subheading: defineBlock(textSchema, (text) => html`<h2>${text}</h2>`),
  text: defineBlock(textSchema, (text) => html`<p class="paragraph">${text}</p>`),
  caption: defineBlock(textSchema, (text) => html`<p class="caption">${text}</p>`),
  link: defineBlock(textSchema, renderLink),
  expander: defineBlock(textSchema, renderExpander),
  bullets: defineBlock(v.array(textSchema), renderBullets),
  footerLinks: defineGroupBlock('footer-links', textSchema, renderLink),
  hero: defineBlock(heroSchema, renderHero),
  panel: defineBlock(panelSchema, renderPanel),
  spacer: defineBlock(v.pipe(v.number(), v.gtValue(0)), renderSpacer),
};

export function renderLink(label: string): Markup {
  return html`<p class="link" data-label="${label}">${label}</p>`;
}

function renderExpander(label: string): Markup {
  return html`<div class="expander">${renderIcon('caret-forward')}${renderLink(label)}</div>`;
}

function renderBullets(items: string[]): Markup {
  return html`<ul class="bullets">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

function renderHero(hero: v.InferOutput<typeof heroSchema>): Markup {
  return html`<div class="hero">
    ${renderGlyph(hero)}
    <h1>${hero.label}</h1>
    ${hero.detail && html`<p class="detail">${hero.detail}</p>`}
  </div>`;
}

function renderPanel({
  tone,
  title,
  text,
  entries,
  link,
}: v.InferOutput<typeof panelSchema>): Markup {
  const children = [
    title && html`<h2>${title}</h2>`,
    text && html`<p>${text}</p>`,
    entries.map(({ label, value }) => html`<p data-label="${label}"><b>${label}</b> ${value}</p>`),
    link && renderLink(link),
  ];
  return html`<div class="panel ${tone}" data-label="${title}">${children}</div>`;
}

/** `height` is in CSS pixels. */
function renderSpacer(height: number): Markup {
  return html`<div style="height: ${height}px"></div>`;
}
