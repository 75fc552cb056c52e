import { expect } from '@playwright/test';

import { fetchJson, startGuide } from '../support/app';
import {
  buildScreenshot,
  buildScreenshots,
  dragAcross,
  fillGuideForm,
  getStep,
  saveForm,
  test,
} from './support';

test('the app shows the highlight where the editor dragged it', async ({ page }) => {
  await fillGuideForm(page, 'Dragged', await buildScreenshots(1));
  await page.getByLabel('Status').selectOption('Published');
  await dragAcross(page.getByAltText('The uploaded picture'), [0.1, 0.6], [0.5, 0.7]);
  await saveForm(page);

  await page.setViewportSize({ width: 390, height: 844 });
  await startGuide(page, { slug: 'whatsapp-dragged' });

  const image = await page.getByTestId('step-image').boundingBox();
  const ring = await page.getByTestId('highlight').boundingBox();
  expect((ring.x + ring.width / 2 - image.x) / image.width).toBeCloseTo(0.3);
  expect((ring.y + ring.height / 2 - image.y) / image.height).toBeCloseTo(0.65);
});

test('a new step order and its uploads survive a validation error', async ({ page }) => {
  const screenshots = [
    await buildScreenshot('1.png', { height: 250 }),
    await buildScreenshot('2.png', { height: 300 }),
  ];
  await fillGuideForm(page, 'Reordered', screenshots);
  await page.getByLabel('Status').selectOption('Published');
  await getStep(page, 2).getByRole('button', { name: 'Move up' }).click();
  await getStep(page, 1).getByLabel('Picture description').clear();
  await saveForm(page, 'Step 1: Picture description: Must not be empty.');

  await getStep(page, 1).getByLabel('Picture description').fill('A blank screen.');
  await saveForm(page);

  expect((await fetchJson('/guides/whatsapp-reordered')).steps).toMatchObject([
    { text: 'Instruction 2.', imageHeight: 300 },
    { text: 'Instruction 1.', imageHeight: 250 },
  ]);
});

test('a branch follows its target step when that step is moved', async ({ page }) => {
  await fillGuideForm(page, 'Branch to step', await buildScreenshots(3));
  await getStep(page, 1).getByLabel('Step that it opens').selectOption('Step 2');

  await getStep(page, 2).getByRole('button', { name: 'Move down' }).click();
  await saveForm(page);

  const select = getStep(page, 1).getByLabel('Step that it opens');
  await expect(select.locator(':checked')).toHaveText('Step 3');
});

test('a new step can branch to a guide found by searching', async ({ page }) => {
  await fillGuideForm(page, 'Branch to guide', await buildScreenshots(1));
  const guideField = getStep(page, 1).locator('.select2-selection');

  await guideField.click();
  await page.locator('.select2-dropdown input').fill('Barclays freeze');
  await page.getByRole('option', { name: 'Barclays: Freeze' }).click();
  await saveForm(page);

  await expect(guideField).toContainText('Barclays: Freeze');
});

test('an icon found by searching is saved', async ({ page }) => {
  await fillGuideForm(page, 'Icon', []);
  const summary = page.locator('.icon-picker summary');

  await summary.click();
  await page.getByLabel('Find an icon').fill('wallet');
  await page.locator('.icon-options label:visible').click();
  await saveForm(page);

  await expect(summary).toHaveText('Wallet');
});

test('Preview steps through a draft at phone width', async ({ page }) => {
  await fillGuideForm(page, 'Unpublished', await buildScreenshots(2));
  await saveForm(page);

  for (const name of ['Preview', 'Start', 'Continue']) {
    await page.getByRole('link', { name, exact: true }).click();
  }

  await expect(page.getByRole('main')).toContainText('Instruction 2.');
  await expect(page.getByRole('main')).toHaveCSS('width', '390px');
});

test('Preview shows a highlight that is low in its image', async ({ page }) => {
  await fillGuideForm(page, 'Low highlight', await buildScreenshots(1));
  await dragAcross(page.getByAltText('The uploaded picture'), [0.1, 0.8], [0.5, 0.9]);
  await saveForm(page);

  await page.getByRole('link', { name: 'Preview' }).click();
  await page.getByRole('link', { name: 'Start' }).click();

  await expect(page.locator('.viewport .highlight-box')).toBeInViewport({ ratio: 0.99 });
});

test('Duplicate opens a draft for the chosen organisation', async ({ page }) => {
  await fillGuideForm(page, 'Copied', await buildScreenshots(1));
  await saveForm(page);

  await page.getByRole('link', { name: 'Duplicate' }).click();
  await page.waitForURL('**/duplicate/');
  await page.getByLabel('Organisation').selectOption('Halifax');
  await page.getByRole('button', { name: 'Make the draft' }).click();

  await expect(page.getByLabel('Link name')).toHaveValue('halifax-copied');
});
