import * as v from 'valibot';

import { renderIcon, renderIconButton } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { iconNameSchema, textSchema } from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';
import { renderTargetAttribute } from './forms';

const VOICEMAIL_ICONS = ['play', 'volume-high', 'call', 'trash'];

const callerSchema = v.strictObject({
  name: textSchema,
  detail: textSchema,
  initials: v.optional(textSchema),
});

const callControlSchema = v.strictObject({
  icon: v.optional(iconNameSchema, 'call'),
  label: v.optional(textSchema),
  /** `answer` is green and `end` is red. Replaces `icon` as the `control` name in a mark. */
  action: v.optional(v.picklist(['answer', 'end'])),
});

const callBannerSchema = v.strictObject({
  caller: callerSchema,
  controls: v.array(callControlSchema),
});

const answerSwipeSchema = v.strictObject({
  direction: v.picklist(['up', 'right']),
  hint: v.optional(textSchema),
  hasDeclineButton: v.optional(v.boolean()),
});

const voicemailPlayerSchema = v.strictObject({ duration: textSchema });

/** Incoming calls, calls in progress and voicemail. */
export const CALL_BLOCKS = {
  caller: defineBlock(callerSchema, renderCaller),
  callBanner: defineBlock(callBannerSchema, renderCallBanner),
  answerSlider: defineBlock(textSchema, renderAnswerSlider),
  answerSwipe: defineBlock(answerSwipeSchema, renderAnswerSwipe),
  /** Round buttons in centred rows of three. */
  callControls: defineGroupBlock('call-controls', callControlSchema, renderCallControl),
  /** A bar of unlabelled buttons, in which the `call` icon is the red end button. */
  callButtons: defineGroupBlock('call-buttons', iconNameSchema, renderIconButton),
  voicemailPlayer: defineBlock(voicemailPlayerSchema, renderVoicemailPlayer),
};

function renderCaller({ name, detail, initials }: v.InferOutput<typeof callerSchema>): Markup {
  return html`<div class="caller">
    <div class="caller-text" data-control="caller">
      <p class="caller-name">${name}</p>
      <p class="caller-detail">${detail}</p>
    </div>
    ${initials && html`<div class="avatar">${initials}</div>`}
  </div>`;
}

function renderCallControl({
  icon,
  label,
  action,
}: v.InferOutput<typeof callControlSchema>): Markup {
  return html`<div class="call-control ${action}" ${renderTargetAttribute(label, action ?? icon)}>
    <div class="call-control-icon">${renderIcon(icon)}</div>
    ${label}
  </div>`;
}

function renderCallBanner({ caller, controls }: v.InferOutput<typeof callBannerSchema>): Markup {
  return html`<div class="call-banner">
    ${renderCaller(caller)}
    <div class="call-banner-controls">${controls.map(renderCallControl)}</div>
  </div>`;
}

function renderAnswerSlider(label: string): Markup {
  return html`<div class="answer-slider" data-label="${label}">
    <div class="call-control-icon">${renderIcon('call')}</div>
    ${label}${renderIcon('arrow-forward')}
  </div>`;
}

function renderAnswerSwipe({
  direction,
  hint,
  hasDeclineButton,
}: v.InferOutput<typeof answerSwipeSchema>): Markup {
  const chevron = renderIcon(direction === 'up' ? 'chevron-up' : 'chevron-forward');
  return html`<div class="answer-swipe direction-${direction}">
    <div class="answer-swipe-track" data-control="answer-swipe">
      ${renderCallControl({ icon: 'call', action: 'answer' })} ${chevron}${chevron}${chevron}${hint}
    </div>
    ${hasDeclineButton && renderCallControl({ icon: 'call', action: 'end' })}
  </div>`;
}

function renderVoicemailPlayer({ duration }: v.InferOutput<typeof voicemailPlayerSchema>): Markup {
  return html`<div class="voicemail-player">
    <div class="voicemail-timeline detail"><span>0:00</span><span>${duration}</span></div>
    ${VOICEMAIL_ICONS.map(renderIconButton)}
  </div>`;
}
