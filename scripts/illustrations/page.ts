import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Rect } from './rules';
import type { Target } from './screenSchema';
import type { Markup } from './templates/html';

const FONT_FACES = [
  ...[400, 500, 600, 700].map((weight) =>
    buildFontFace('Inter', weight, `@fontsource/inter/files/inter-latin-${weight}-normal.woff2`),
  ),
  buildFontFace(
    'Atkinson',
    700,
    '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf',
  ),
];

/** Loads `markup` with the named files of styles/, and returns a PNG of its root element. */
export async function captureMarkup(
  page: Page,
  markup: Markup,
  stylesheetNames: string[],
): Promise<Buffer> {
  const stylesheets = ['base', ...stylesheetNames].map((name) =>
    readFileSync(path.join(__dirname, 'styles', `${name}.css`), 'utf8'),
  );
  const css = [...FONT_FACES, ...stylesheets].join('\n');
  await page.setContent(`<!doctype html><style>${css}</style><body>${markup.source}</body>`);
  await page.evaluate(() => document.fonts.ready);
  return page.locator('body > *').screenshot({ omitBackground: true });
}

/** Returns the rectangle of `target`, which must be unique, unclipped and uncovered. */
export async function measureTarget(page: Page, target: Target): Promise<Rect> {
  const description = `mark ${JSON.stringify(target)}`;
  const locator = page.locator(buildSelector(target));
  const matchCount = await locator.count();
  if (matchCount !== 1) {
    throw new Error(`${description} must match 1 element, got ${matchCount}`);
  }
  const { rect, isClipped, isCovered } = await locator.evaluate(async (element) => {
    const [entry] = await new Promise<IntersectionObserverEntry[]>((resolve) => {
      new IntersectionObserver(resolve).observe(element);
    });
    const { x, y, width, height } = element.getBoundingClientRect();
    return {
      rect: { x, y, width, height },
      // Subpixel layout can give a fully visible element a ratio slightly below 1.
      isClipped: entry === undefined || entry.intersectionRatio < 0.995,
      isCovered: !element.contains(document.elementFromPoint(x + width / 2, y + height / 2)),
    };
  });
  if (isClipped) {
    throw new Error(`${description} is clipped or off screen at ${JSON.stringify(rect)}`);
  }
  if (isCovered) {
    throw new Error(`${description} is covered by another element`);
  }
  return rect;
}

function buildSelector({ label, sample, control, within }: Target): string {
  const selector =
    control === undefined
      ? `[data-label=${JSON.stringify(label ?? sample)}]`
      : `[data-control=${JSON.stringify(control)}]`;
  return within === undefined ? selector : `[data-label=${JSON.stringify(within)}] ${selector}`;
}

/** Inlines the font, because a page loaded with `setContent` cannot read local files. */
function buildFontFace(family: string, weight: number, modulePath: string): string {
  const data = readFileSync(require.resolve(modulePath), 'base64');
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:;base64,${data}); }`;
}
