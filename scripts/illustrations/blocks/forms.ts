import * as v from 'valibot';

import { renderIcon } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { iconNameSchema, percentSchema, textSchema, withLabelShorthand } from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';

const buttonSchema = withLabelShorthand(
  v.strictObject({
    label: textSchema,
    icon: v.optional(iconNameSchema),
    variant: v.optional(v.picklist(['secondary', 'danger', 'upload'])),
  }),
);

const floatingButtonSchema = v.strictObject({
  icon: iconNameSchema,
  label: v.optional(textSchema),
});

const fieldSchema = withLabelShorthand(
  v.strictObject({
    label: v.optional(textSchema),
    hint: v.optional(textSchema),
    value: v.optional(textSchema),
    endIcon: v.optional(iconNameSchema),
    size: v.optional(v.picklist(['short', 'multiline'])),
  }),
);

const choicesSchema = v.strictObject({
  options: v.array(textSchema),
  selected: v.optional(textSchema),
});

const sliderSchema = v.strictObject({
  label: v.optional(textSchema),
  scale: v.picklist(['text', 'volume', 'brightness', 'stepper']),
  percent: percentSchema,
});

export const FORM_BLOCKS = {
  button: defineBlock(buttonSchema, renderButton),
  floatingButton: defineBlock(floatingButtonSchema, renderFloatingButton),
  dialogButtons: defineGroupBlock('dialog-buttons', textSchema, renderTextButton),
  field: defineBlock(fieldSchema, renderField),
  fieldRow: defineGroupBlock('field-row', fieldSchema, renderField),
  radios: defineBlock(choicesSchema, (choices) => renderChoices('radio', choices)),
  checkboxes: defineBlock(choicesSchema, (choices) => renderChoices('checkbox', choices)),
  slider: defineBlock(sliderSchema, renderSlider),
  /** One entry per character; an empty string is an unfilled position. */
  passcode: defineBlock(v.array(v.string()), renderPasscode),
};

function renderButton({ label, icon, variant }: v.InferOutput<typeof buttonSchema>): Markup {
  return html`<div class="button ${variant}" data-label="${label}">
    ${icon && renderIcon(icon)}${label}
  </div>`;
}

function renderFloatingButton({ icon, label }: v.InferOutput<typeof floatingButtonSchema>): Markup {
  return html`<div class="floating-button" ${renderTargetAttribute(label, icon)}>
    ${renderIcon(icon)}${label}
  </div>`;
}

export function renderTextButton(label: string): Markup {
  return html`<div class="text-button" data-label="${label}">${label}</div>`;
}

function renderField({
  label,
  hint,
  value,
  endIcon,
  size,
}: v.InferOutput<typeof fieldSchema>): Markup {
  return html`<div class="field ${size}" ${renderTargetAttribute(label, 'field')}>
    ${label && html`<p class="field-label">${label}</p>`}
    ${hint && html`<p class="detail">${hint}</p>`}
    <div class="input">
      <p>${value}</p>
      ${endIcon && renderIcon(endIcon)}
    </div>
  </div>`;
}

function renderChoices(
  kind: 'radio' | 'checkbox',
  { options, selected }: v.InferOutput<typeof choicesSchema>,
): Markup {
  const choices = options.map(
    (label) =>
      html`<div class="choice" data-label="${label}">
        <div class="${kind} ${label === selected && 'checked'}">${renderIcon('checkmark')}</div>
        <p>${label}</p>
      </div>`,
  );
  return html`<div class="choices" data-control="choices">${choices}</div>`;
}

function renderSlider({ label, scale, percent }: v.InferOutput<typeof sliderSchema>): Markup {
  const [minimum, maximum] = {
    text: [html`<small>A</small>`, html`<span>A</span>`],
    volume: [renderIcon('volume-off'), renderIcon('volume-high')],
    brightness: [renderIcon('sunny')],
    stepper: [renderIcon('remove'), renderIcon('add')],
  }[scale];
  return html`<div class="slider" ${renderTargetAttribute(label, 'slider')}>
    ${label && html`<p class="field-label">${label}</p>`}
    <div class="slider-scale">
      ${minimum}
      <div class="slider-track" style="--position: ${percent}%"></div>
      ${maximum}
    </div>
  </div>`;
}

function renderPasscode(characters: string[]): Markup {
  return html`<div class="passcode" data-control="passcode">
    ${characters.map((character) => html`<span>${character}</span>`)}
  </div>`;
}

/** A labelled element is not addressable as a control, which would skip the quotation rule. */
export function renderTargetAttribute(label: string | undefined, controlName: string): Markup {
  return label === undefined ? html`data-control="${controlName}"` : html`data-label="${label}"`;
}
