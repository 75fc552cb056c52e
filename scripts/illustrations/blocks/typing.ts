import * as v from 'valibot';

import { renderIcon, renderIconButton } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { iconNameSchema, iconNamesSchema, textSchema } from '../valueSchemas';
import { defineBlock } from './defineBlock';

const inputBarSchema = v.strictObject({
  value: v.optional(textSchema),
  placeholder: v.optional(textSchema),
  startIcons: v.optional(iconNamesSchema, []),
  innerIcons: v.optional(iconNamesSchema, []),
  submitIcon: v.optional(iconNameSchema),
});

const keyboardSchema = v.picklist(['letters', 'search', 'go', 'digits']);

export const TYPING_BLOCKS = {
  search: defineBlock(inputBarSchema, (bar) => renderInputBar('search', bar)),
  composer: defineBlock(inputBarSchema, (bar) => renderInputBar('composer', bar)),
  keyboard: defineBlock(keyboardSchema, renderKeyboard),
};

function renderInputBar(
  kind: 'search' | 'composer',
  bar: v.InferOutput<typeof inputBarSchema>,
): Markup {
  return html`<div class="input-bar ${kind}">
    ${bar.startIcons.map(renderIconButton)}
    <div class="input-pill" data-control="${kind}">
      ${kind === 'search' && renderIcon('search')}
      <p class="${bar.value === undefined && 'placeholder'}">${bar.value ?? bar.placeholder}</p>
      ${bar.innerIcons.map(renderIconButton)}
    </div>
    ${bar.submitIcon && html`<div class="submit">${renderIconButton(bar.submitIcon)}</div>`}
  </div>`;
}

function renderKeyboard(layout: v.InferOutput<typeof keyboardSchema>): Markup {
  const backspaceKey = renderIconKey('backspace-outline');
  const rows =
    layout === 'digits'
      ? [
          renderKeys('123'),
          renderKeys('456'),
          renderKeys('789'),
          [html`<div></div>`, renderKeys('0'), backspaceKey],
        ]
      : [
          renderKeys('qwertyuiop'),
          renderKeys('asdfghjkl'),
          [renderIconKey('arrow-up-outline'), renderKeys('zxcvbnm'), backspaceKey],
          [
            html`<div class="key modifier">123</div>`,
            html`<div class="key space"></div>`,
            renderEnterKey(layout),
          ],
        ];
  return html`<div class="keyboard layout-${layout}">
    ${rows.map((keys) => html`<div class="key-row">${keys}</div>`)}
  </div>`;
}

function renderEnterKey(layout: v.InferOutput<typeof keyboardSchema>): Markup {
  if (layout === 'go') {
    return html`<div class="key go-key" data-label="Go">Go</div>`;
  }
  return renderIconKey(layout === 'search' ? 'search-outline' : 'return-down-back');
}

function renderKeys(characters: string): Markup[] {
  return [...characters].map((character) => html`<div class="key">${character}</div>`);
}

function renderIconKey(iconName: string): Markup {
  return html`<div class="key modifier" data-control="${iconName}">${renderIcon(iconName)}</div>`;
}
