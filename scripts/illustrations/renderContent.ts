/**
 * Usage: npm run content:render -- [--review <directory>] [<slug> ...]
 *
 * Without slugs, renders every guide, the topic images, the logos and the app icons.
 */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../chromium';
import { SCREEN_SIZE } from './constants';
import { listGuideSlugs } from './guideFiles';
import { renderBranding } from './renderBranding';
import { renderGuide } from './renderGuide';
import { writeReviewSheet } from './reviewSheet';

const DEVICE_SCALE_FACTOR = 2;

async function renderContent(): Promise<void> {
  const { values, positionals: requestedSlugs } = parseArgs({
    options: { review: { type: 'string' } },
    allowPositionals: true,
  });
  const isFullRender = requestedSlugs.length === 0;
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    // Hinting and subpixel antialiasing depend on the host and look wrong once an image is scaled.
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  });
  try {
    const page = await browser.newPage({
      viewport: SCREEN_SIZE,
      deviceScaleFactor: DEVICE_SCALE_FACTOR,
    });
    if (isFullRender) {
      await renderBranding(page);
    }
    for (const slug of isFullRender ? listGuideSlugs() : requestedSlugs) {
      const steps = await renderGuide(page, slug);
      if (values.review !== undefined) {
        await writeReviewSheet(page, steps, path.join(values.review, `${slug}.png`));
      }
    }
  } finally {
    await browser.close();
  }
}

renderContent().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
