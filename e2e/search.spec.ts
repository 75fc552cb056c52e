import { expect } from '@playwright/test';

import { strings } from '../src/i18n/en';
import { getButton, getHeading, pressButtons, test } from './support/app';

test('each common query has a suggestion', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'What do you need help with?');

  for (const query of strings.search.commonQueries) {
    await pressButtons(page, query);

    await expect(getHeading(page, 'These may help'), query).toBeVisible();
    await pressButtons(page, 'Clear');
  }
});

for (const [phoneKind, organisationName] of [
  ['iphone', 'iPhone'],
  ['android', 'Android'],
  ['samsung', 'Samsung'],
]) {
  test(`a phone task suggests only the guide for phoneKind ${phoneKind}`, async ({ page }) => {
    await page.goto(`/?phone=${phoneKind}`);

    await pressButtons(page, 'What do you need help with?', 'Make the writing bigger');

    await getHeading(page, 'These may help').waitFor();
    await expect(getButton(page, /^Make text bigger/)).toContainText(organisationName);
  });
}
