import * as v from 'valibot';

import { renderIcon, renderIconButton } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { colourSchema, iconNameSchema, textSchema } from '../valueSchemas';
import { defineBlock } from './defineBlock';

const accountSchema = v.strictObject({
  label: textSchema,
  balance: textSchema,
  menuIcon: v.optional(iconNameSchema),
});

const bankCardSchema = v.strictObject({
  label: textSchema,
  lastDigits: textSchema,
  background: v.optional(colourSchema),
});

export const BANKING_BLOCKS = {
  account: defineBlock(accountSchema, renderAccount),
  bankCard: defineBlock(bankCardSchema, renderBankCard),
};

function renderAccount({ label, balance, menuIcon }: v.InferOutput<typeof accountSchema>): Markup {
  return html`<div class="account" data-label="${label}">
    <div class="row-text">
      <h2>${label}</h2>
      <p class="balance">${balance}</p>
      <p class="detail">Available balance</p>
    </div>
    ${renderIconButton(menuIcon ?? 'chevron-forward')}
  </div>`;
}

function renderBankCard({
  label,
  lastDigits,
  background,
}: v.InferOutput<typeof bankCardSchema>): Markup {
  const style = background && `background-color: ${background}`;
  return html`<div class="bank-card" data-label="${label}" style="${style}">
    <h2>${label}</h2>
    <div class="card-chip">${renderIcon('wifi')}</div>
    <p class="card-number">•••• •••• •••• ${lastDigits}</p>
    <small>MRS J TAYLOR</small>
  </div>`;
}
