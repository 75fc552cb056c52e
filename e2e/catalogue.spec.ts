import { readdirSync } from 'node:fs';

import { expect } from '@playwright/test';

import {
  fetchJson,
  getHeading,
  getVisibleText,
  pressButtons,
  pressControl,
  startGuide,
  test,
} from './support/app';

const slugs = readdirSync('content/guides');

test('the starter catalogue has forty guides in five topics', async () => {
  const guides = (await fetchJson('/catalogue')).guides.filter(({ slug }) => slugs.includes(slug));

  expect(guides).toHaveLength(40);
  expect(new Set(guides.map((guide) => guide.topicId)).size).toBe(5);
});

for (const slug of slugs) {
  test(`${slug} can be followed to Done`, async ({ page }) => {
    const { steps } = await fetchJson(`/guides/${slug}`);
    // Statistics are switched off, because other tests check the server's counts.
    await page.goto('/');
    await pressButtons(page, 'Settings');
    await pressControl(page.getByRole('switch'));
    await startGuide(page, { slug });

    for (const step of steps) {
      await expect(getVisibleText(page, step.text)).toBeVisible();
      await expect(page.getByTestId('step-image').locator('img').last()).toHaveJSProperty(
        'naturalWidth',
        step.imageWidth,
      );
      await pressButtons(page, step.index === steps.length ? 'Finish' : 'Continue');
    }

    await expect(getHeading(page, 'You finished')).toBeVisible();
  });
}
