import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Locator, Page } from '@playwright/test';

import { SCREEN_SIZE, STYLES_DIRECTORY } from './constants';
import type { Rect } from './rules';
import type { Target } from './screenSchema';
import type { Markup } from './templates/html';

const DEVICE_SCALE_FACTOR = 2;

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

/** Opens an empty page with the fonts and the named files of styles/, in cascade order. */
export async function openPage(browser: Browser, stylesheetNames: string[]): Promise<Page> {
  const stylesheets = ['base', ...stylesheetNames].map((name) =>
    readFileSync(path.join(STYLES_DIRECTORY, `${name}.css`), 'utf8'),
  );
  const css = [...FONT_FACES, ...stylesheets].join('\n');
  const page = await browser.newPage({
    viewport: SCREEN_SIZE,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  await page.setContent(`<!doctype html><style>${css}</style><body></body>`);
  await page.evaluate(async () => {
    await Promise.all([...document.fonts].map((font) => font.load()));
  });
  return page;
}

/** Replaces the body of `page` with `markup`, and returns a PNG of its root element. */
export async function captureMarkup(page: Page, markup: Markup): Promise<Buffer> {
  await page.evaluate(async (source) => {
    document.body.innerHTML = source;
    await Promise.all([...document.images].map((image) => image.decode()));
  }, markup.source);
  return page.locator('body > *').screenshot();
}

/** Returns the rectangle of `target`, which must be unique, unclipped and uncovered. */
export async function measureTarget(page: Page, target: Target): Promise<Rect> {
  const description = `mark ${JSON.stringify(target)}`;
  const locator = await locateTarget(page, target);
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

/** A label or sample matches the controls with that label, or else any element with that text. */
async function locateTarget(page: Page, target: Target): Promise<Locator> {
  const scope = page.locator(
    target.within === undefined ? 'body' : buildLabelSelector(target.within),
  );
  const text = target.label ?? target.sample;
  if (text === undefined) {
    return scope.locator(`[data-control=${JSON.stringify(target.control)}]`);
  }
  const controls = scope.locator(buildLabelSelector(text));
  return (await controls.count()) > 0 ? controls : scope.getByText(text, { exact: true });
}

function buildLabelSelector(label: string): string {
  return `[data-label=${JSON.stringify(label)}]`;
}

/** Inlines the font, because a page loaded with `setContent` cannot read local files. */
function buildFontFace(family: string, weight: number, modulePath: string): string {
  const data = readFileSync(require.resolve(modulePath), 'base64');
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:;base64,${data}); }`;
}
