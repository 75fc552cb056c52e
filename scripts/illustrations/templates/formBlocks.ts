import type { BlockProps } from '../blockSchema';
import { renderIcon, renderIconButton } from './graphics';
import { html, type Markup } from './html';

export function renderButton({ label, icon, variant }: BlockProps['button']): Markup {
  return html`<div class="button ${variant}" data-label="${label}">
    ${icon && renderIcon(icon)}${label}
  </div>`;
}

export function renderTextButton(label: string): Markup {
  return html`<div class="text-button" data-label="${label}">${label}</div>`;
}

export function renderField({ label, hint, value, endIcon, size }: BlockProps['field']): Markup {
  return html`<div class="field ${size}" ${renderTargetAttribute(label, 'field')}>
    ${label && html`<p class="field-label">${label}</p>`}
    ${hint && html`<p class="detail">${hint}</p>`}
    <div class="input">
      <p>${value}</p>
      ${endIcon && renderIcon(endIcon)}
    </div>
  </div>`;
}

export function renderChoices(
  kind: 'radio' | 'checkbox',
  { options, selected }: BlockProps['radios'],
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

export function renderSlider({ label, scale, percent }: BlockProps['slider']): Markup {
  const [minimum, maximum] = {
    text: [html`<small>A</small>`, html`<span>A</span>`],
    volume: [renderIcon('volume-off'), renderIcon('volume-high')],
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

export function renderPasscode(characters: string[]): Markup {
  return html`<div class="passcode" data-control="passcode">
    ${characters.map((character) => html`<span>${character}</span>`)}
  </div>`;
}

export function renderInputBar(kind: 'search' | 'composer', bar: BlockProps['search']): Markup {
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

/** A labelled element is not addressable as a control, which would skip the quotation rule. */
function renderTargetAttribute(label: string | undefined, controlName: string): Markup {
  return label === undefined ? html`data-control="${controlName}"` : html`data-label="${label}"`;
}
