import * as v from 'valibot';

import { renderIcon } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { iconNameSchema, textSchema, withLabelShorthand } from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';
import { renderLink } from './text';

const messageSchema = v.strictObject({
  /** Each newline-separated line can be marked on its own, as a `sample`. */
  text: textSchema,
  /** Drawn underlined, below `text`. */
  link: v.optional(textSchema),
  isOutgoing: v.optional(v.boolean()),
  isSelected: v.optional(v.boolean()),
});

const inputRowSchema = withLabelShorthand(
  v.strictObject({
    /** Drawn as the placeholder when `value` is absent. */
    label: textSchema,
    value: v.optional(textSchema),
    icon: v.optional(iconNameSchema),
  }),
);

/** Conversations, recipient fields and contact forms. */
export const MESSAGING_BLOCKS = {
  message: defineBlock(messageSchema, renderMessage),
  inputRows: defineGroupBlock('list', inputRowSchema, renderInputRow),
};

function renderMessage({
  text,
  link,
  isOutgoing,
  isSelected,
}: v.InferOutput<typeof messageSchema>): Markup {
  const direction = isOutgoing ? 'outgoing' : 'incoming';
  const lines = text.split('\n').map((line) => html`<p data-label="${line}">${line}</p>`);
  return html`<div class="message ${direction}">
    ${isSelected && renderIcon('checkmark-circle')}
    <div class="bubble" data-control="${direction}-message">
      ${lines}${link && renderLink(link)}
    </div>
  </div>`;
}

function renderInputRow({ label, value, icon }: v.InferOutput<typeof inputRowSchema>): Markup {
  return html`<div class="row input-row" data-label="${label}">
    ${icon && renderIcon(icon)}
    <p class="${value === undefined && 'placeholder'}">${value ?? label}</p>
  </div>`;
}
