import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { z } from 'zod';

import { ASSETS_DIRECTORY, CONTENT_DIRECTORY, SOURCES_DIRECTORY } from './constants';
import { captureMarkup } from './page';
import { renderIcon } from './templates/graphics';
import { html } from './templates/html';
import { readYamlFile } from './yamlFiles';

const APP_ICON_SIZE = 1024;
const APP_ICON_BACKGROUND = '#16294A';
const LOGO_SIZE = 192;

const topicsSchema = z.object({
  topics: z.array(z.object({ slug: z.string(), picture: z.string() })),
});
const organisationsSchema = z.object({
  organisations: z.array(z.object({ slug: z.string(), topic: z.string(), logo: z.string() })),
});
const logosSchema = z.record(
  z.string(),
  z.union([z.strictObject({ icon: z.string() }), z.strictObject({ initials: z.string() })]),
);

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
  const organisationsPath = path.join(CONTENT_DIRECTORY, 'organisations.yaml');
  const { organisations } = readYamlFile(organisationsPath, organisationsSchema);
  const glyphs = readYamlFile(path.join(SOURCES_DIRECTORY, 'logos.yaml'), logosSchema);
  for (const { slug, topic, logo } of organisations) {
    const glyph = glyphs[slug];
    if (glyph === undefined) {
      throw new Error(`content/sources/logos.yaml has no entry for organisation "${slug}"`);
    }
    const content = 'icon' in glyph ? renderIcon(glyph.icon) : glyph.initials;
    const markup = html`<div class="logo ${topic}">${content}</div>`;
    await sharp(await captureMarkup(page, markup, ['logo']))
      .resize(LOGO_SIZE)
      .webp({ lossless: true })
      .toFile(path.join(CONTENT_DIRECTORY, logo));
  }
}

async function renderAppIcons(): Promise<void> {
  await sharp(await renderBrandMark(720))
    .flatten({ background: APP_ICON_BACKGROUND })
    .toFile(path.join(ASSETS_DIRECTORY, 'icon.png'));
  // Android's safe zone is a circle with 66/108 of the icon's width: 625 px.
  await sharp(await renderBrandMark(500)).toFile(path.join(ASSETS_DIRECTORY, 'adaptive-icon.png'));
  await sharp(await renderBrandMark(960)).toFile(path.join(ASSETS_DIRECTORY, 'splash-icon.png'));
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
