import { expect } from '@playwright/test';

import {
  addScreenshots,
  buildScreenshots,
  fillGuideForm,
  getSaveButton,
  getStep,
  GUIDE_LIST_URL,
  logIn,
  saveForm,
  test,
  UPLOAD_URL,
} from './support';

/** Follows a link, dismisses any dialog, and returns the types of the dialogs. */
async function attemptNavigation(page) {
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });
  await page.getByRole('link', { name: 'Home', exact: true }).click();
  return dialogTypes;
}

test('saving again after Back does not delete another step', async ({ page }) => {
  await fillGuideForm(page, 'Back', await buildScreenshots(3));
  await saveForm(page);
  await getStep(page, 2).getByLabel('Remove this step').check();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.waitForURL(GUIDE_LIST_URL);

  await page.goBack();
  await saveForm(page);

  await expect(page.getByLabel('Instruction')).toHaveText(['Instruction 1.', 'Instruction 3.']);
});

test('leaving asks for confirmation when a step is unsaved', async ({ page }) => {
  await page.getByRole('button', { name: 'Add a step', exact: true }).click();

  expect(await attemptNavigation(page)).toEqual(['beforeunload']);
});

test('leaving asks for confirmation after a validation error', async ({ page }) => {
  await page.getByLabel('Title').fill('No organisation');
  await saveForm(page, 'Please correct the error');

  expect(await attemptNavigation(page)).toEqual(['beforeunload']);
});

test('leaving a saved guide asks nothing', async ({ page }) => {
  await fillGuideForm(page, 'Saved', await buildScreenshots(1));
  await saveForm(page);

  expect(await attemptNavigation(page)).toEqual([]);
});

test('a form whose session expired is saved after logging in again', async ({ page, context }) => {
  await fillGuideForm(page, 'Expired', await buildScreenshots(1));
  await context.clearCookies({ name: 'sessionid' });
  await getSaveButton(page).click();

  const loginPagePromise = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Log in again' }).click();
  await logIn(await loginPagePromise);
  await saveForm(page);

  await expect(page.getByLabel('Instruction')).toHaveValue('Instruction 1.');
});

test('the form stays open when the server is unreachable', async ({ page, context }) => {
  await context.setOffline(true);

  await getSaveButton(page).click();

  await expect(page.getByText('The server did not answer.')).toBeVisible();
});

test('double-clicking Save posts the form once', async ({ page }) => {
  await fillGuideForm(page, 'Double click', []);
  let postCount = 0;
  // A 204 leaves the page open, as a slow response does.
  await page.route(page.url(), (route) => {
    postCount += 1;
    return route.fulfill({ status: 204 });
  });

  await getSaveButton(page).dblclick({ delay: 200 });
  // Waits for a later upload, by which time a second POST would have been counted.
  await addScreenshots(page, await buildScreenshots(1));
  await page.getByAltText('The uploaded picture').waitFor();

  expect(postCount).toBe(1);
});

test('more screenshots than the step limit are refused', async ({ page }) => {
  const [screenshot] = await buildScreenshots(1);

  await page.getByLabel('Add a step for each').setInputFiles(Array(76).fill(screenshot));

  await expect(page.getByText('That would make 76 steps, and the limit is 50.')).toBeVisible();
});

test.describe('with an upload that never completes', () => {
  test.beforeEach(async ({ page }) => {
    await fillGuideForm(page, 'Pending upload', []);
    await page.route(UPLOAD_URL, () => {});
    await addScreenshots(page, await buildScreenshots(1));
    await page.getByText('Uploading…').waitFor();
  });

  test('Save says why it did not save', async ({ page }) => {
    await getSaveButton(page).click();

    await expect(page.getByText('A picture is still uploading.')).toBeInViewport();
  });

  test('Save succeeds once that step is removed', async ({ page }) => {
    await page.getByLabel('Remove this step').check();

    await getSaveButton(page).click();

    await expect(page.getByText('was added successfully')).toBeVisible();
  });
});
