import { expect } from '@playwright/test';

import {
  fetchJson,
  FREEZE_CARD_SLUG,
  getButton,
  getVisibleText,
  pressButtons,
  startGuide,
  test,
} from './support/app';
import { findLayoutProblems, findUnreachableWords } from './support/layoutProblems';
import { SAFE_AREA_VIEWPORT } from './support/viewports';

const VIEWPORTS = [
  { width: 320, height: 568 },
  SAFE_AREA_VIEWPORT,
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 360, height: 320 },
];

const TWENTY_WORDS =
  'Tap “Check for available GP appointments” near the bottom. Your surgery decides which appointments are offered through this particular screen.';

for (const viewport of VIEWPORTS) {
  for (const fontScale of [1, 2, 3.571]) {
    test(`step is readable with each boost at ${viewport.width}x${viewport.height}, scale ${fontScale}`, async ({
      page,
    }) => {
      const [step] = (await fetchJson(`/guides/${FREEZE_CARD_SLUG}`)).steps;
      await page.setViewportSize(viewport);
      await startGuide(page, { fontScale });

      for (const boostButtonName of ['Larger text', 'Even larger text', 'Normal text']) {
        await pressButtons(page, boostButtonName);

        expect(await findLayoutProblems(page)).toEqual([]);
        expect(await findUnreachableWords(getVisibleText(page, step.text))).toEqual([]);
      }
    });
  }
}

test.describe('a step of twenty words at the default text size', () => {
  test.use({ viewport: SAFE_AREA_VIEWPORT });

  test.beforeEach(async ({ page }) => {
    await page.route(`**/guides/${FREEZE_CARD_SLUG}`, async (route) => {
      const guide = await fetchJson(`/guides/${FREEZE_CARD_SLUG}`);
      Object.assign(guide.steps[0], { text: TWENTY_WORDS, passwordWarning: false });
      await route.fulfill({ json: guide });
    });
    await startGuide(page);
  });

  test('needs no scrolling', async ({ page }) => {
    for (const name of [
      /Enlarge$/,
      'Read aloud',
      'Explain differently',
      'Larger text',
      'Continue',
    ]) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expect(getVisibleText(page, TWENTY_WORDS)).toBeInViewport({ ratio: 1 });
  });

  test('draws the image at 85% of its real size or more', async ({ page }) => {
    const { width } = await page.getByTestId('step-image').boundingBox();

    expect(width / SAFE_AREA_VIEWPORT.width).toBeGreaterThanOrEqual(0.85);
  });
});

test('a password warning does not hide the instruction on a small phone', async ({ page }) => {
  const [step] = (await fetchJson(`/guides/${FREEZE_CARD_SLUG}`)).steps;
  await page.setViewportSize({ width: 320, height: 568 });

  await startGuide(page);

  await expect(getVisibleText(page, step.text)).toBeInViewport({ ratio: 1 });
});

test('a double click on Continue moves one step', async ({ page }) => {
  await startGuide(page);

  await getButton(page, 'Continue').dblclick();

  await expect(getVisibleText(page, 'Step 2 of 5')).toBeVisible();
});
