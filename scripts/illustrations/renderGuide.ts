import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { GUIDES_DIRECTORY, THEMES_DIRECTORY } from './constants';
import {
  formatStepLocation,
  getImageFileName,
  loadStepSources,
  type RenderedStep,
  setImageFields,
  type SharedScreens,
  type StepSource,
} from './guideFiles';
import { captureMarkup, measureTarget } from './page';
import { assertGuideSize, assertLabelsQuoted, computeHighlight } from './rules';
import { renderScreen } from './templates/screen';

/** In cascade order. */
export const SCREEN_STYLESHEET_NAMES = [
  'frame',
  'navigation',
  'layers',
  'blocks/text',
  'blocks/forms',
  'blocks/lists',
  'blocks/grids',
  'blocks/typing',
  'blocks/banking',
  'blocks/calls',
  'blocks/dialPad',
  'blocks/messaging',
  'blocks/camera',
  'blocks/system',
  'blocks/websites',
  'gestures',
  ...readdirSync(THEMES_DIRECTORY)
    .filter((name) => name.endsWith('.css'))
    .map((name) => `themes/${path.parse(name).name}`),
];
/** In CSS pixels. Keeps the app's ring clear of text at the edge of a marked element. */
const HIGHLIGHT_PADDING = 4;
const WEBP_OPTIONS = { quality: 75, effort: 6 };

/** Writes a guide's images and highlights. Writes nothing if any step breaks a rule. */
export async function renderGuide(
  page: Page,
  slug: string,
  sharedScreens: SharedScreens,
): Promise<RenderedStep[]> {
  const steps: RenderedStep[] = [];
  for (const [index, source] of loadStepSources(slug, sharedScreens).entries()) {
    try {
      steps.push(await renderStep(page, source));
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      throw new Error(`${formatStepLocation(slug, index)}: ${message}`, { cause: error });
    }
  }
  assertGuideSize(slug, countImageBytes(steps));
  writeSteps(slug, steps);
  return steps;
}

export function countImageBytes(steps: RenderedStep[]): number {
  return steps.reduce((total, step) => total + step.image.length, 0);
}

async function renderStep(page: Page, { text, screen }: StepSource): Promise<RenderedStep> {
  assertLabelsQuoted(text, screen.mark);
  const png = await captureMarkup(page, renderScreen(screen));
  const rects = await Promise.all(screen.mark.map((target) => measureTarget(page, target)));
  const image = await sharp(png).removeAlpha().webp(WEBP_OPTIONS).toBuffer();
  return { text, image, highlight: computeHighlight(rects, HIGHLIGHT_PADDING) };
}

function writeSteps(slug: string, steps: RenderedStep[]): void {
  const guideDirectory = path.join(GUIDES_DIRECTORY, slug);
  steps.forEach(({ image }, index) => {
    writeFileSync(path.join(guideDirectory, getImageFileName(index)), image);
  });
  const guidePath = path.join(guideDirectory, 'guide.yaml');
  const highlights = steps.map((step) => step.highlight);
  writeFileSync(guidePath, setImageFields(readFileSync(guidePath, 'utf8'), highlights));
}
