import * as v from 'valibot';

import { renderIcon, renderIconButton } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { textSchema } from '../valueSchemas';
import { defineBlock } from './defineBlock';

const KEY_CHARACTERS = [...'123456789*0#'];
const KEY_CAPTIONS: Record<string, string | Markup> = {
  1: renderIcon('recording-outline'),
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
  0: '+',
};

const dialPadSchema = v.strictObject({ phoneNumber: v.optional(textSchema) });

export const DIAL_PAD_BLOCKS = {
  dialPad: defineBlock(dialPadSchema, renderDialPad),
};

function renderDialPad({ phoneNumber }: v.InferOutput<typeof dialPadSchema>): Markup {
  return html`<div class="dial-pad">
    <p class="dial-number" data-control="dial-number">${phoneNumber}</p>
    <div class="dial-keys" data-control="dial-keys">${KEY_CHARACTERS.map(renderDialKey)}</div>
    <div class="dial-actions">
      <div class="dial-button" data-control="dial">${renderIcon('call')}</div>
      ${phoneNumber && renderIconButton('backspace-outline')}
    </div>
  </div>`;
}

function renderDialKey(character: string): Markup {
  return html`<div class="dial-key" data-label="${character}">
    ${character}<small>${KEY_CAPTIONS[character]}</small>
  </div>`;
}
