import { expect } from '@playwright/test';
import sharp from 'sharp';

import { fetchJson, startGuide, test } from './support/app';
import { API_ORIGIN } from './support/origins';

async function buildScreenshot(name, height = 1600) {
  const image = sharp({ create: { width: 800, height, channels: 3, background: 'white' } });
  return { name, mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

/** Fills in a new guide that has one step for each screenshot, and returns the step elements. */
async function fillGuideForm(page, title, screenshots) {
  await page.goto(`${API_ORIGIN}/admin/catalogue/guide/add/`);
  await page.getByLabel('Username').fill('editor');
  await page.getByLabel('Password').fill('tapalong-editor');
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.getByLabel('Organisation:').selectOption('WhatsApp');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Status').selectOption('Published');
  await page.getByLabel('Summary').fill('A summary.');
  await page.getByLabel('Completion text').fill('It worked.');
  await page.getByLabel('Add a step for each').setInputFiles(screenshots);
  const steps = await page.locator('#step-list .step').all();
  for (const [index, step] of steps.entries()) {
    await expect(step.locator('img')).toHaveJSProperty('naturalWidth', 800);
    await step.getByLabel('Instruction').fill(`Instruction ${index + 1}.`);
    await step.getByLabel('Another way to say it').fill('Touch it once.');
    await step.getByLabel('Picture description').fill('A blank screen.');
  }
  return steps;
}

async function saveForm(page, expectedMessage = 'was added successfully') {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText(expectedMessage).waitFor();
}

test('the app shows the highlight where the editor dragged it', async ({ page }) => {
  const [step] = await fillGuideForm(page, 'Dragged', [await buildScreenshot('1.png')]);
  await step.locator('img').scrollIntoViewIfNeeded();
  const editorImage = await step.locator('img').boundingBox();
  await page.mouse.move(
    editorImage.x + editorImage.width * 0.1,
    editorImage.y + editorImage.height * 0.6,
  );
  await page.mouse.down();
  await page.mouse.move(
    editorImage.x + editorImage.width * 0.5,
    editorImage.y + editorImage.height * 0.7,
  );
  await page.mouse.up();
  await saveForm(page);

  await startGuide(page, { slug: 'whatsapp-dragged' });

  const image = await page.getByTestId('step-image').boundingBox();
  const ring = await page.getByTestId('highlight').boundingBox();
  expect((ring.x + ring.width / 2 - image.x) / image.width).toBeCloseTo(0.3);
  expect((ring.y + ring.height / 2 - image.y) / image.height).toBeCloseTo(0.65);
});

test('a new step order and its uploads survive a validation error', async ({ page }) => {
  const screenshots = [await buildScreenshot('1.png', 1000), await buildScreenshot('2.png', 1200)];
  const steps = await fillGuideForm(page, 'Reordered', screenshots);
  await steps[1].getByRole('button', { name: 'Move up' }).click();
  await steps[0].getByLabel('Picture description').clear();
  await saveForm(page, 'Step 1: Picture description: Must not be empty.');
  await page.waitForLoadState();

  await steps[0].getByLabel('Picture description').fill('A blank screen.');
  await saveForm(page);

  expect((await fetchJson('/guides/whatsapp-reordered')).steps).toMatchObject([
    { text: 'Instruction 2.', imageHeight: 1200 },
    { text: 'Instruction 1.', imageHeight: 1000 },
  ]);
});
