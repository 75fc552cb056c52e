import * as v from 'valibot';

import { renderArtwork, renderIcon, renderIconButton } from '../templates/graphics';
import { html, type Markup } from '../templates/html';
import { artworkNameSchema, iconNameSchema, textSchema } from '../valueSchemas';
import { defineBlock } from './defineBlock';

const viewfinderSchema = v.strictObject({
  artwork: artworkNameSchema,
  /** The web address of a recognised QR code. */
  link: v.optional(textSchema),
});

const shutterBarSchema = v.strictObject({
  thumbnail: v.optional(artworkNameSchema),
  endIcon: iconNameSchema,
});

export const CAMERA_BLOCKS = {
  viewfinder: defineBlock(viewfinderSchema, renderViewfinder),
  shutterBar: defineBlock(shutterBarSchema, renderShutterBar),
};

function renderViewfinder({ artwork, link }: v.InferOutput<typeof viewfinderSchema>): Markup {
  const linkBanner =
    link &&
    html`<p class="viewfinder-link" data-label="${link}">${renderIcon('globe-outline')}${link}</p>`;
  return html`<div class="viewfinder">${renderArtwork(artwork)}${linkBanner}</div>`;
}

function renderShutterBar({ thumbnail, endIcon }: v.InferOutput<typeof shutterBarSchema>): Markup {
  return html`<div class="shutter-bar">
    <div class="shutter-thumbnail" data-control="thumbnail">
      ${thumbnail && renderArtwork(thumbnail)}
    </div>
    <div class="shutter" data-control="shutter"></div>
    ${renderIconButton(endIcon)}
  </div>`;
}
