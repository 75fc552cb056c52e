import { expect } from '@playwright/test';
import sharp from 'sharp';

import {
  addScreenshots,
  buildScreenshot,
  buildScreenshots,
  confirmUpload,
  dragAcross,
  fillGuideForm,
  saveForm,
  test,
  UPLOAD_URL,
} from './support';

const WHITE = [255, 255, 255];
const REDACTION_COLOR = [61, 72, 92];

async function getImageUrl(page) {
  const image = page.getByAltText('The uploaded picture');
  await image.waitFor();
  return image.evaluate((element) => element.src);
}

/** Allows each channel to differ by less than 5, because the stored image is lossy. */
async function expectStoredColor(page, [left, top], expectedColor) {
  const response = await page.request.get(await getImageUrl(page));
  const pixel = sharp(await response.body()).extract({ left, top, width: 1, height: 1 });
  expect([...(await pixel.raw().toBuffer())]).toEqual(
    expectedColor.map((value) => expect.closeTo(value, -1)),
  );
}

async function openRedactionDialog(page, screenshotCount = 1) {
  await page
    .getByLabel('Add a step for each')
    .setInputFiles(await buildScreenshots(screenshotCount));
  await page.getByRole('dialog').waitFor();
}

async function replaceImage(page) {
  const previousUrl = await getImageUrl(page);
  await page.getByLabel('Screenshot:').setInputFiles(await buildScreenshot('new.png'));
  await confirmUpload(page, 'new.png');
  await expect.poll(() => getImageUrl(page)).not.toBe(previousUrl);
}

function recordPostUrls(page) {
  const urls = [];
  page.on('request', (request) => request.method() === 'POST' && urls.push(request.url()));
  return urls;
}

test('only the redacted image is uploaded', async ({ page }) => {
  const postUrls = recordPostUrls(page);
  await openRedactionDialog(page);

  await dragAcross(page.locator('canvas'), [0.25, 0.25], [0.75, 0.5]);
  await confirmUpload(page, '1.png');

  await expectStoredColor(page, [100, 150], REDACTION_COLOR);
  await expectStoredColor(page, [100, 225], WHITE);
  expect(postUrls).toEqual([UPLOAD_URL]);
});

test('Undo removes only the last redaction', async ({ page }) => {
  await openRedactionDialog(page);
  await dragAcross(page.locator('canvas'), [0.25, 0.25], [0.75, 0.5]);
  await dragAcross(page.locator('canvas'), [0.25, 0.5], [0.75, 0.75]);

  await page.getByRole('button', { name: 'Undo the last box' }).click();
  await confirmUpload(page, '1.png');

  await expectStoredColor(page, [100, 150], REDACTION_COLOR);
  await expectStoredColor(page, [100, 225], WHITE);
});

test('the second click of a double-click does not confirm the next image', async ({ page }) => {
  await openRedactionDialog(page, 2);
  await confirmUpload(page, '1.png');
  await page.getByText('2.png (2 of 2)').waitFor();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await expect(page.getByText('2.png (2 of 2)')).toBeVisible();
});

test('a Display P3 screenshot keeps its colours', async ({ page }) => {
  const image = sharp({ create: { width: 80, height: 160, channels: 3, background: '#007f3b' } });
  const buffer = await image.withIccProfile('p3').png().toBuffer();

  await addScreenshots(page, [{ name: 'p3.png', mimeType: 'image/png', buffer }]);

  await expectStoredColor(page, [40, 80], [0, 127, 59]);
});

test('a scrolling screenshot keeps its width', async ({ page }) => {
  await addScreenshots(page, [await buildScreenshot('tall.png', { width: 800, height: 9000 })]);

  await expect(page.getByAltText('The uploaded picture')).toHaveJSProperty('naturalWidth', 800);
});

test('refusing a HEIC file says what to do instead', async ({ page }) => {
  const file = { name: '1.heic', mimeType: 'image/heic', buffer: Buffer.from('ftypheic') };

  await page.getByLabel('Add a step for each').setInputFiles(file);

  await expect(page.getByText('export it as JPEG')).toBeVisible();
});

test('replacing an image clears its highlight', async ({ page }) => {
  await fillGuideForm(page, 'Highlight', await buildScreenshots(1));
  await dragAcross(page.getByAltText('The uploaded picture'), [0.1, 0.6], [0.5, 0.7]);
  await expect(page.getByLabel('Left (x)')).not.toBeEmpty();

  await replaceImage(page);

  await expect(page.getByLabel('Left (x)')).toBeEmpty();
});

test('saving deletes an upload that was replaced before the save', async ({ page }) => {
  await fillGuideForm(page, 'Replaced', await buildScreenshots(1));
  const replacedUrl = await getImageUrl(page);
  await replaceImage(page);

  await saveForm(page);

  expect((await page.request.get(replacedUrl)).status()).toBe(404);
});

test('at most two uploads are in progress at once', async ({ page }) => {
  const pendingRoutes = [];
  await page.route(UPLOAD_URL, (route) => pendingRoutes.push(route));
  await addScreenshots(page, await buildScreenshots(5));
  await expect.poll(() => pendingRoutes.length).toBe(2);

  await pendingRoutes[0].continue();

  await expect.poll(() => pendingRoutes.length).toBe(3);
});

test('a failed upload can be retried without redacting again', async ({ page }) => {
  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });
  await addScreenshots(page, await buildScreenshots(1));

  await page.getByRole('button', { name: 'Try the upload again' }).click();

  await expect(page.getByAltText('The uploaded picture')).toBeVisible();
});
