import { renderArtwork, renderTile } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { artworkNameSchema, tileSchema } from '../valueSchemas';
import { defineBlock, defineGroupBlock } from './defineBlock';

export const GRID_BLOCKS = {
  apps: defineGroupBlock('apps', tileSchema, renderTile),
  dock: defineGroupBlock('apps dock', tileSchema, renderTile),
  photo: defineBlock(artworkNameSchema, renderPhoto),
  photoGrid: defineGroupBlock('photo-grid', artworkNameSchema, renderPhoto),
};

export function renderPhoto(artworkName: string): Markup {
  return html`<div class="photo" data-control="${artworkName}">${renderArtwork(artworkName)}</div>`;
}
