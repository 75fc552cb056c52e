import { expect, test } from '@playwright/test';

import { findAxeViolations } from './support/axe';
import { API_ORIGIN } from './support/origins';

const GUIDE_PATH = '/g/barclays-freeze-card';

test.use({ baseURL: API_ORIGIN, viewport: { width: 320, height: 568 } });

for (const path of ['/', GUIDE_PATH, '/g/unknown', '/unknown', '/privacy']) {
  for (const colorScheme of ['light', 'dark']) {
    test(`${path} passes axe in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto(path);

      expect(await findAxeViolations(page)).toEqual([]);
    });
  }

  test(`${path} does not scroll sideways at double text size`, async ({ page }) => {
    await page.goto(path);

    await page.addStyleTag({ content: 'html { font-size: 200% }' });

    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
  });
}

test('the link page explains Tapalong without scrolling', async ({ page }) => {
  await page.goto(GUIDE_PATH);

  await expect(page.getByText('Tapalong is an app')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('tap your link again')).toBeInViewport({ ratio: 1 });
});

test('the link page has no install button without store addresses', async ({ page }) => {
  await page.goto(GUIDE_PATH);

  await expect(page.locator('.install-panel a')).toHaveText(['I already have Tapalong']);
});

test('the link page loads the app’s typeface', async ({ page }) => {
  await page.goto(GUIDE_PATH);

  const statuses = await page.evaluate(async () => {
    const fonts = await document.fonts.load('1em "Atkinson Hyperlegible Next"');
    return fonts.map((font) => font.status);
  });

  expect(statuses).toEqual(['loaded']);
});

test('a logo is scaled without distortion', async ({ page }) => {
  await page.goto('/');

  await expect(page.locator('.logo').first()).toHaveCSS('object-fit', 'contain');
});

test('an unknown address leads to a guide through the home page', async ({ page }) => {
  await page.goto('/unknown');

  await page.getByRole('link', { name: 'See all the guides' }).click();
  await page.getByText('Barclays', { exact: true }).click();
  await page.getByRole('link', { name: /^Freeze/ }).click();

  await expect(page).toHaveURL(GUIDE_PATH);
});
