import { randomBytes } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';
import sharp from 'sharp';

import { API_ORIGIN } from '../support/origins';

export const GUIDE_LIST_URL = `${API_ORIGIN}/admin/catalogue/guide/`;
export const UPLOAD_URL = `${GUIDE_LIST_URL}upload-image/`;
const SCREENSHOT_WIDTH = 200;

export async function logIn(page) {
  await page.getByLabel('Username').fill('editor');
  await page.getByLabel('Password').fill('tapalong-editor');
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.getByRole('button', { name: 'Log out' }).waitFor();
  await page.waitForLoadState();
}

/** Its `page` starts on the form for a new guide. */
export const test = baseTest.extend({
  viewport: { width: 1280, height: 900 },
  editorStorageState: [
    async ({ browser }, provideFixture, { project }) => {
      const page = await browser.newPage({ storageState: project.use.storageState });
      await page.goto(`${API_ORIGIN}/admin/`);
      await logIn(page);
      const storageState = await page.context().storageState();
      await page.close();
      await provideFixture(storageState);
    },
    { scope: 'worker' },
  ],
  storageState: ({ editorStorageState }, provideFixture) => provideFixture(editorStorageState),
  page: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(`${GUIDE_LIST_URL}add/`);
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },
});

/** One corner is random, because tests that shared a stored image could delete each other's. */
export async function buildScreenshot(name, { width = SCREENSHOT_WIDTH, height = 400 } = {}) {
  const noise = { input: randomBytes(8 * 8 * 3), raw: { width: 8, height: 8, channels: 3 } };
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  const buffer = await image
    .composite([{ ...noise, left: 0, top: 0 }])
    .png()
    .toBuffer();
  return { name, mimeType: 'image/png', buffer };
}

export function buildScreenshots(count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => buildScreenshot(`${index + 1}.png`)),
  );
}

export function getStep(page, position) {
  return page.locator('#step-list .step').nth(position - 1);
}

export async function confirmUpload(page, fileName) {
  await page.getByRole('dialog').getByText(fileName).waitFor();
  await page.getByRole('button', { name: 'Upload this picture' }).click();
}

export async function addScreenshots(page, screenshots) {
  await page.getByLabel('Add a step for each').setInputFiles(screenshots);
  for (const { name } of screenshots) {
    await confirmUpload(page, name);
  }
}

/** Fills in a draft that has one step for each screenshot. */
export async function fillGuideForm(page, title, screenshots) {
  await page.getByLabel('Organisation:').selectOption('WhatsApp');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Summary').fill('A summary.');
  await page.getByLabel('Completion text').fill('It worked.');
  await addScreenshots(page, screenshots);
  for (let position = 1; position <= screenshots.length; position++) {
    const step = getStep(page, position);
    await expect(step.getByAltText('The uploaded picture')).toHaveJSProperty(
      'naturalWidth',
      SCREENSHOT_WIDTH,
    );
    await step.getByLabel('Instruction').fill(`Instruction ${position}.`);
    await step.getByLabel('Another way to say it').fill('Touch it once.');
    await step.getByLabel('Picture description').fill('A blank screen.');
  }
}

export function getSaveButton(page) {
  return page.getByRole('button', { name: 'Save and continue editing' });
}

export async function saveForm(page, expectedMessage = 'successfully') {
  await Promise.all([page.waitForEvent('load'), getSaveButton(page).click()]);
  await expect(page.getByText(expectedMessage)).toBeVisible();
}

/** `start` and `end` are `[x, y]` in fractions of the element. */
export async function dragAcross(locator, start, end) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.move(x + width * start[0], y + height * start[1]);
  await mouse.down();
  await mouse.move(x + width * end[0], y + height * end[1]);
  await mouse.up();
}
