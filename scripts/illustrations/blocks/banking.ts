import * as v from 'valibot';

import { renderGlyph, renderIcon, renderIconButton } from '../templates/graphics';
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

const bankNotificationSchema = v.strictObject({ label: textSchema, text: textSchema });

export const BANKING_BLOCKS = {
  account: defineBlock(accountSchema, renderAccount),
  bankCard: defineBlock(bankCardSchema, renderBankCard),
  /** A card, the edge of the next one, and an arrow that shows the swipe. */
  bankCardCarousel: defineBlock(bankCardSchema, renderBankCardCarousel),
  /** A banner over the top of the screen. */
  bankNotification: defineBlock(bankNotificationSchema, renderBankNotification),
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

function renderBankCardCarousel(card: v.InferOutput<typeof bankCardSchema>): Markup {
  return html`<div class="bank-card-carousel" data-control="carousel">
    ${renderBankCard(card)}
    <div class="bank-swipe-arrow"></div>
  </div>`;
}

function renderBankNotification({
  label,
  text,
}: v.InferOutput<typeof bankNotificationSchema>): Markup {
  return html`<div class="bank-notification" data-control="notification">
    ${renderGlyph({ icon: 'card', background: '#0b1f52' })}
    <div class="row-text">
      <h2>${label}</h2>
      <p>${text}</p>
    </div>
  </div>`;
}
