import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ARTWORK_DIRECTORY, ICONS_DIRECTORY } from '../constants';
import type { Glyph, Tile } from '../valueSchemas';
import { html, type Markup } from './html';

/** `name` is an Ionicons name, such as `card-outline`. */
export function renderIcon(name: string): Markup {
  const source = readFileSync(path.join(ICONS_DIRECTORY, `${name}.svg`), 'utf8');
  return html`<i class="icon">${{ source }}</i>`;
}

export function renderIconButton(name: string): Markup {
  return html`<div class="icon-button" data-control="${name}">${renderIcon(name)}</div>`;
}

export function renderArtwork(name: string): Markup {
  return { source: readFileSync(path.join(ARTWORK_DIRECTORY, `${name}.svg`), 'utf8') };
}

/** Draws an icon or initials, on a filled shape when `background` is set. */
export function renderGlyph({ icon, initials, colour, background }: Glyph): Markup {
  const content = icon === undefined ? initials : renderIcon(icon);
  if (content === undefined) {
    return html``;
  }
  const style = [colour && `color: ${colour}`, background && `background-color: ${background}`]
    .filter(Boolean)
    .join('; ');
  return html`<div class="glyph ${background && 'filled'}" style="${style}">${content}</div>`;
}

export function renderTile(tile: Tile): Markup {
  return html`<div class="tile" data-label="${tile.label}">
    ${renderGlyph(tile)}
    <p>${tile.label}</p>
  </div>`;
}
