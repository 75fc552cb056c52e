import * as v from 'valibot';

import { renderGlyph, renderIcon, renderIconButton } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import {
  iconNameSchema,
  iconNamesSchema,
  percentSchema,
  textSchema,
  tileSchema,
} from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';
import { renderTargetAttribute } from './forms';

const quickSettingSchema = v.strictObject({
  /** Without a label, a `control` mark names these icons, separated by spaces. */
  icons: iconNamesSchema,
  label: v.optional(textSchema),
  /** In columns by rows: wide is 2 × 1, tall 1 × 2, large 2 × 2, full 4 × 1, the default 1 × 1. */
  size: v.optional(v.picklist(['wide', 'tall', 'large', 'full'])),
  isOn: v.optional(v.boolean()),
  /** The level of a tall or full control, which is drawn as a slider. */
  percent: v.optional(percentSchema, 0),
});

const modePickerSchema = v.strictObject({ items: v.array(tileSchema), selected: textSchema });

const searchResultSchema = v.strictObject({
  site: textSchema,
  label: textSchema,
  detail: textSchema,
  isSponsored: v.optional(v.boolean()),
});

/** Quick settings and other system screens. */
export const SYSTEM_BLOCKS = {
  quickSettings: defineGroupBlock('quick-settings', quickSettingSchema, renderQuickSetting),
  modePicker: defineBlock(modePickerSchema, renderModePicker),
  updateProgress: defineBlock(percentSchema, renderUpdateProgress),
  /** An extra button at the right end of the navigation bar. */
  navigationShortcut: defineBlock(iconNameSchema, renderNavigationShortcut),
  searchResult: defineBlock(searchResultSchema, renderSearchResult),
};

function renderQuickSetting(setting: v.InferOutput<typeof quickSettingSchema>): Markup {
  const { icons, label, size, isOn, percent } = setting;
  return html`<div
    class="quick-setting ${size} ${isOn && 'checked'}"
    style="--level: ${percent}%"
    ${renderTargetAttribute(label, icons.join(' '))}
  >
    ${icons.map(renderIcon)}${label}
  </div>`;
}

function renderModePicker({ items, selected }: v.InferOutput<typeof modePickerSchema>): Markup {
  const modes = items.map(
    (item) =>
      html`<div class="tile ${item.label === selected && 'selected'}" data-label="${item.label}">
        ${renderGlyph(item)}${item.label}
      </div>`,
  );
  return html`<div class="mode-picker">${modes}</div>`;
}

function renderUpdateProgress(percent: number): Markup {
  return html`<div
    class="update-progress"
    style="--level: ${percent}%"
    data-control="progress"
  ></div>`;
}

function renderNavigationShortcut(iconName: string): Markup {
  return html`<div class="navigation-shortcut">${renderIconButton(iconName)}</div>`;
}

function renderSearchResult(result: v.InferOutput<typeof searchResultSchema>): Markup {
  return html`<div class="search-result" data-label="${result.label}">
    ${result.isSponsored && html`<b>Sponsored</b>`}
    <p class="search-result-site">${renderIcon('globe-outline')}${result.site}</p>
    <h2>${result.label}</h2>
    <p class="detail">${result.detail}</p>
  </div>`;
}
