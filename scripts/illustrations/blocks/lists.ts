import * as v from 'valibot';

import { renderGlyph, renderIcon, renderIconButton, renderTile } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { iconNamesSchema, textSchema, tileSchema, withLabelShorthand } from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';
import { renderLink } from './text';

const rowSchema = withLabelShorthand(
  v.strictObject({
    ...tileSchema.entries,
    detail: v.optional(textSchema),
    value: v.optional(textSchema),
    button: v.optional(textSchema),
    switch: v.optional(v.boolean()),
    /** Replaces the default chevron. */
    endIcons: v.optional(iconNamesSchema),
    tone: v.optional(v.picklist(['accent', 'danger', 'unread'])),
  }),
);

const summarySchema = v.array(
  v.strictObject({ label: textSchema, value: textSchema, link: v.optional(textSchema) }),
);

const tabsSchema = v.strictObject({
  items: v.array(withLabelShorthand(tileSchema)),
  selected: v.optional(textSchema),
});

type Row = v.InferOutput<typeof rowSchema>;

export const LIST_BLOCKS = {
  list: defineGroupBlock('list', rowSchema, renderRow),
  summary: defineBlock(summarySchema, renderSummary),
  shortcuts: defineGroupBlock('shortcuts', tileSchema, renderTile),
  tabs: defineBlock(tabsSchema, (tabs) => renderTabs('tabs', tabs)),
  chips: defineBlock(tabsSchema, (tabs) => renderTabs('chips', tabs)),
  tabBar: defineBlock(tabsSchema, (tabs) => renderTabs('tab-bar', tabs)),
  toolbar: defineBlock(iconNamesSchema, renderToolbar),
};

function renderRow(row: Row): Markup {
  return html`<div class="row ${row.tone}" data-label="${row.label}">
    ${renderGlyph(row)}
    <div class="row-text">
      <p class="row-label">${row.label}</p>
      ${row.detail && html`<p class="detail">${row.detail}</p>`}
    </div>
    ${row.value && html`<p class="detail">${row.value}</p>`} ${renderRowAccessory(row)}
  </div>`;
}

function renderRowAccessory(row: Row): Markup {
  if (row.switch !== undefined) {
    return html`<div class="switch ${row.switch && 'checked'}" data-control="switch"></div>`;
  }
  if (row.button !== undefined) {
    return html`<div class="row-button" data-label="${row.button}">${row.button}</div>`;
  }
  if (row.endIcons !== undefined) {
    return html`<div class="row-icons">${row.endIcons.map(renderIconButton)}</div>`;
  }
  return html`<div class="chevron">${renderIcon('chevron-forward')}</div>`;
}

function renderSummary(entries: v.InferOutput<typeof summarySchema>): Markup {
  const rows = entries.map(
    ({ label, value, link }) =>
      html`<div class="row" data-label="${label}">
        <div class="row-text">
          <p class="detail">${label}</p>
          <p class="summary-value">${value}</p>
        </div>
        ${link && renderLink(link)}
      </div>`,
  );
  return html`<div class="list">${rows}</div>`;
}

function renderTabs(
  kind: 'tabs' | 'chips' | 'tab-bar',
  { items, selected }: v.InferOutput<typeof tabsSchema>,
): Markup {
  const tabs = items.map(
    ({ label, icon }) =>
      html`<div class="tab ${label === selected && 'selected'}" data-label="${label}">
        ${icon && renderIcon(icon)}${label}
      </div>`,
  );
  return html`<div class="${kind}">${tabs}</div>`;
}

export function renderToolbar(iconNames: string[]): Markup {
  return html`<div class="toolbar">${iconNames.map(renderIconButton)}</div>`;
}
