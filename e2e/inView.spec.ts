import { expect } from '@playwright/test';

import {
  fetchJson,
  finishGuide,
  FREEZE_CARD_SLUG,
  getButton,
  getHeading,
  getVisibleText,
  pressButtons,
  startGuide,
  test,
} from './support/app';
import { SAFE_AREA_VIEWPORT, SMALL_VIEWPORT } from './support/viewports';

async function pressAtSamePoint(page, name) {
  await getButton(page, name).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  await pressButtons(page, name);
  const point = [x + width / 2, y + height / 2];
  return page.evaluate(
    (coordinates) => document.elementFromPoint(...coordinates).closest('[aria-label]')?.ariaLabel,
    point,
  );
}

for (const [viewport, fontScale] of [
  [SAFE_AREA_VIEWPORT, 1],
  [SMALL_VIEWPORT, 1],
  [SMALL_VIEWPORT, 3.571],
]) {
  test.describe(`at ${viewport.width}x${viewport.height}, scale ${fontScale},`, () => {
    test.use({ viewport });

    test('each press of Larger text leaves its button at the same point', async ({ page }) => {
      await startGuide(page, { fontScale });

      expect(await pressAtSamePoint(page, 'Larger text')).toBe('Even larger text');
      expect(await pressAtSamePoint(page, 'Even larger text')).toBe('Normal text');
    });

    for (const [screenName, buttonNames] of [
      ['Step', []],
      ['the sheet', ['Explain differently']],
    ]) {
      test(`Read aloud on ${screenName} stays at the same point`, async ({ page }) => {
        await startGuide(page, { fontScale });
        await pressButtons(page, ...buttonNames);
        await expect(getButton(page, 'Read aloud')).toBeEnabled();

        expect(await pressAtSamePoint(page, 'Read aloud')).toBe('Stop reading');
      });
    }
  });
}

test.describe('at the default text size', () => {
  test.use({ viewport: SAFE_AREA_VIEWPORT });

  test('the independence notice needs no scrolling below a warning', async ({ page }) => {
    await page.goto(`/g/${FREEZE_CARD_SLUG}`);
    await expect(getButton(page, 'Start')).toBeEnabled();

    await expect(getVisibleText(page, 'Tapalong is independent')).toBeInViewport({ ratio: 1 });
  });

  test("a member's Home shows the first topic without scrolling", async ({ page }) => {
    await startGuide(page, { slug: 'nhs-app-order-repeat-prescription' });

    await pressButtons(page, 'Back', 'Save', 'Back');

    await expect(getButton(page, 'Banking')).toBeInViewport({ ratio: 0.25 });
  });

  test("Enlarge opens wider than the step's image", async ({ page }) => {
    await startGuide(page);
    const { width } = await page.getByTestId('step-image').boundingBox();

    await pressButtons(page, /Enlarge$/);

    expect((await page.getByTestId('zoom-content').boundingBox()).width).toBeGreaterThan(
      width * 1.1,
    );
  });

  test('Bigger keeps a highlight in the corner in view', async ({ page }) => {
    await startGuide(page, { slug: 'nhs-app-read-messages' });

    await pressButtons(page, /Enlarge$/, 'Bigger', 'Bigger');

    await expect(page.getByTestId('zoom-highlight')).toBeInViewport({ ratio: 0.8 });
  });
});

test.describe('on a small phone at the largest text size', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  test('a step opens with the start of its instruction in view', async ({ page }) => {
    const [, step] = (await fetchJson(`/guides/${FREEZE_CARD_SLUG}`)).steps;
    await startGuide(page, { fontScale: 3.571 });

    await pressButtons(page, 'Continue');

    await expect(getVisibleText(page, step.text)).toBeInViewport({ ratio: 1 });
  });

  test('a step shows that it scrolls', async ({ page }) => {
    await startGuide(page, { fontScale: 3.571 });

    await expect(page.getByTestId('scroll-cue').last()).toBeVisible();
  });

  test('the toast for Unsave is wholly in view', async ({ page }) => {
    await startGuide(page, { fontScale: 3.571 });
    await finishGuide(page);

    await pressButtons(page, 'Save guide', 'Unsave');

    await expect(getVisibleText(page, 'No longer saved')).toBeInViewport({ ratio: 1 });
  });

  test("Ask's answer is scrolled into view", async ({ page }) => {
    await page.goto('/?fontScale=3.571');

    await pressButtons(page, 'What do you need help with?', 'See a doctor');

    await expect(getHeading(page, 'These may help')).toBeInViewport({ ratio: 1 });
  });
});
