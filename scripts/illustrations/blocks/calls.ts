import * as v from 'valibot';

import { renderIcon, renderIconButton } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { iconNameSchema, textSchema } from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';

const messageSchema = v.strictObject({
  text: textSchema,
  isOutgoing: v.optional(v.boolean()),
  isSelected: v.optional(v.boolean()),
});

/** Calls and messaging. */
export const CALL_BLOCKS = {
  message: defineBlock(messageSchema, renderMessage),
  callButtons: defineGroupBlock('call-buttons', iconNameSchema, renderIconButton),
};

function renderMessage({
  text,
  isOutgoing,
  isSelected,
}: v.InferOutput<typeof messageSchema>): Markup {
  const direction = isOutgoing ? 'outgoing' : 'incoming';
  return html`<div class="message ${direction}">
    ${isSelected && renderIcon('checkmark-circle')}
    <p class="bubble" data-control="${direction}-message">${text}</p>
  </div>`;
}
