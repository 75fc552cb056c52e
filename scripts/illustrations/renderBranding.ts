import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';
import * as v from 'valibot';

import { ASSETS_DIRECTORY, CONTENT_DIRECTORY, SOURCES_DIRECTORY } from './constants';
import { loadOrganisations, type LogoGlyph } from './organisationFiles';
import { captureMarkup } from './page';
import { renderIcon } from './templates/graphics';
import { html, type Markup } from './templates/html';
import { readYamlFile } from './yamlFiles';

const APP_ICON_SIZE = 1024;
const APP_ICON_BACKGROUND = '#16294A';
const NOTIFICATION_ICON_SIZE = 96;
const LOGO_SIZE = 192;

const topicsSchema = v.object({
  topics: v.array(v.object({ slug: v.string(), picture: v.string() })),
});

/** Writes the topic images, the organisation logos and the app icons. */
export async function renderBranding(page: Page): Promise<void> {
  await renderTopicImages();
  await renderLogos(page);
  await renderAppIcons();
}

async function renderTopicImages(): Promise<void> {
  const { topics } = readYamlFile(path.join(CONTENT_DIRECTORY, 'topics.yaml'), topicsSchema);
  for (const { slug, picture } of topics) {
    await sharp(path.join(SOURCES_DIRECTORY, 'topics', `${slug}.svg`))
      .webp({ lossless: true })
      .toFile(path.join(CONTENT_DIRECTORY, picture));
  }
}

async function renderLogos(page: Page): Promise<void> {
  for (const { logo, glyph } of loadOrganisations()) {
    await sharp(await captureMarkup(page, renderLogo(glyph)))
      .resize(LOGO_SIZE)
      .webp({ lossless: true })
      .toFile(path.join(CONTENT_DIRECTORY, logo));
  }
}

function renderLogo(glyph: LogoGlyph): Markup {
  const content =
    'icon' in glyph
      ? renderIcon(glyph.icon)
      : html`<span data-length="${glyph.initials.length}">${glyph.initials}</span>`;
  return html`<div class="logo" style="background: ${glyph.background}">${content}</div>`;
}

async function renderAppIcons(): Promise<void> {
  await sharp(await renderBrandMark(720))
    .flatten({ background: APP_ICON_BACKGROUND })
    .toFile(path.join(ASSETS_DIRECTORY, 'icon.png'));
  // Android's safe zone is a circle with 66/108 of the icon's width: 625 px.
  await sharp(await renderBrandMark(500)).toFile(path.join(ASSETS_DIRECTORY, 'adaptive-icon.png'));
  await sharp(await renderBrandMark(960)).toFile(path.join(ASSETS_DIRECTORY, 'splash-icon.png'));
  // Android uses only this icon's alpha channel. `linear` sets the colour channels to white.
  await sharp(await renderBrandMark(940))
    .resize(NOTIFICATION_ICON_SIZE)
    .linear(0, 255)
    .toFile(path.join(ASSETS_DIRECTORY, 'notification-icon.png'));
}

/** Returns a transparent PNG of `APP_ICON_SIZE` with the brand mark centred at `diameter`. */
function renderBrandMark(diameter: number): Promise<Buffer> {
  const margin = (APP_ICON_SIZE - diameter) / 2;
  return sharp(path.join(SOURCES_DIRECTORY, 'brand-mark.svg'))
    .resize(diameter)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .png()
    .toBuffer();
}
