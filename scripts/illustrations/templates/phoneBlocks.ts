import type { BlockProps } from '../blockSchema';
import { renderArtwork, renderIcon } from './graphics';
import { html, type Markup } from './html';

export function renderKeyboard(layout: BlockProps['keyboard']): Markup {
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
            renderIconKey(layout === 'search' ? 'search-outline' : 'return-down-back'),
          ],
        ];
  return html`<div class="keyboard layout-${layout}">
    ${rows.map((keys) => html`<div class="key-row">${keys}</div>`)}
  </div>`;
}

function renderKeys(characters: string): Markup[] {
  return [...characters].map((character) => html`<div class="key">${character}</div>`);
}

function renderIconKey(iconName: string): Markup {
  return html`<div class="key modifier" data-control="${iconName}">${renderIcon(iconName)}</div>`;
}

export function renderMessage({ text, isOutgoing, isSelected }: BlockProps['message']): Markup {
  const direction = isOutgoing ? 'outgoing' : 'incoming';
  return html`<div class="message ${direction}">
    ${isSelected && renderIcon('checkmark-circle')}
    <p class="bubble" data-control="${direction}-message">${text}</p>
  </div>`;
}

export function renderPhoto(artworkName: string): Markup {
  return html`<div class="photo" data-control="${artworkName}">${renderArtwork(artworkName)}</div>`;
}
