/**
 * Usage: npm run content:render -- [--review <directory>] [--branding] [<slug> ...]
 *
 * `--branding` renders the topic images, the logos and the app icons. With neither that option nor
 * a slug, renders those and every guide.
 */
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { findChromiumPath } from '../chromium';
import { listGuideSlugs, loadSharedScreens } from './guideFiles';
import { openPage } from './page';
import { renderBranding } from './renderBranding';
import { countImageBytes, renderGuide, SCREEN_STYLESHEET_NAMES } from './renderGuide';
import { writeReviewSheet } from './reviewSheet';

async function renderContent(): Promise<void> {
  const { values, positionals: requestedSlugs } = parseArgs({
    options: { review: { type: 'string' }, branding: { type: 'boolean' } },
    allowPositionals: true,
  });
  const isFullRender = requestedSlugs.length === 0 && !values.branding;
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    // Hinting and subpixel antialiasing depend on the host and look wrong once an image is scaled.
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  });
  try {
    if (isFullRender || values.branding) {
      await renderBranding(await openPage(browser, ['logo']));
      console.log('Rendered the topic images, logos and app icons');
    }
    await renderGuides(browser, isFullRender ? listGuideSlugs() : requestedSlugs, values.review);
  } finally {
    await browser.close();
  }
}

/** Renders one guide per CPU core at a time. A failed guide is reported and does not stop others. */
async function renderGuides(
  browser: Browser,
  slugs: string[],
  reviewDirectory: string | undefined,
): Promise<void> {
  const sharedScreens = loadSharedScreens();
  // The workers share one iterator, so each slug is consumed once.
  const pendingSlugs = slugs.values();
  let renderedCount = 0;

  async function runWorker(): Promise<void> {
    const screenPage = await openPage(browser, SCREEN_STYLESHEET_NAMES);
    const reviewPage = await openPage(browser, ['review']);
    for (const slug of pendingSlugs) {
      try {
        const steps = await renderGuide(screenPage, slug, sharedScreens);
        if (reviewDirectory !== undefined) {
          await writeReviewSheet(reviewPage, steps, path.join(reviewDirectory, `${slug}.png`));
        }
        renderedCount += 1;
        const size = `${steps.length} steps, ${Math.round(countImageBytes(steps) / 1000)} kB`;
        console.log(`[${renderedCount}/${slugs.length}] ${slug}: ${size}`);
      } catch (error) {
        reportFailure(error);
      }
    }
  }

  const workerCount = Math.min(availableParallelism(), slugs.length);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  if (renderedCount < slugs.length) {
    throw new Error(`${slugs.length - renderedCount} of ${slugs.length} guides failed`);
  }
}

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

renderContent().catch(reportFailure);
