/** Runs two instances of the app against the real server's conflict rules. */
import { expect } from '@playwright/test';

import { generatePhoneNumber, getVisibleText, pressButtons, startGuide, test } from './support/app';
import { API_ORIGIN } from './support/origins';

let firstPage;
let secondPage;

async function fetchMemberJson(page, path) {
  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  return (await fetch(API_ORIGIN + path, { headers: { Authorization: `Bearer ${token}` } })).json();
}

async function fetchCurrentStep() {
  return (await fetchMemberJson(firstPage, '/progress'))[0].currentStep;
}

async function syncPage(page) {
  await page.context().setOffline(false);
  await page.waitForFunction(
    () => JSON.parse(localStorage.memberGuides).state.pendingChanges.length === 0,
  );
}

test.beforeEach(async ({ page, browser }) => {
  firstPage = page;
  secondPage = await browser.newPage();
  await secondPage.clock.install();
  const phoneNumber = generatePhoneNumber();
  await startGuide(firstPage, { phoneNumber });
  await startGuide(secondPage, { phoneNumber });
  await secondPage.context().setOffline(true);
});

test.afterEach(() => secondPage.close());

test('a later offline Continue does not undo further progress', async () => {
  await pressButtons(firstPage, 'Continue', 'Continue', 'Continue');
  await syncPage(firstPage);
  await pressButtons(secondPage, 'Continue');

  await syncPage(secondPage);

  expect(await fetchCurrentStep()).toBe(4);
});

test('a Step that stayed open during a sync does not undo further progress', async () => {
  await pressButtons(firstPage, 'Continue', 'Continue', 'Continue');
  await syncPage(firstPage);
  await pressButtons(secondPage, 'Continue');
  await syncPage(secondPage);

  await pressButtons(secondPage, 'Continue');
  await syncPage(secondPage);

  expect(await fetchCurrentStep()).toBe(4);
});

test('Start again wins over further progress that was made before it', async () => {
  await pressButtons(secondPage, 'Continue', 'Continue', 'Continue');
  await pressButtons(firstPage, 'Back', 'Start again', 'Yes, start again');
  await syncPage(firstPage);

  await syncPage(secondPage);

  expect(await fetchCurrentStep()).toBe(1);
});

test('Back is saved after the response to Continue was lost', async () => {
  await firstPage.route('**/progress/*', (route) => route.fetch().then(() => route.abort()));
  await pressButtons(firstPage, 'Continue', 'Continue');
  await expect.poll(fetchCurrentStep).toBe(3);

  await pressButtons(firstPage, 'Back');

  await expect.poll(fetchCurrentStep).toBe(2);
  await firstPage.unrouteAll({ behavior: 'wait' });
});

test('an older offline Unsave does not undo a Save', async () => {
  await pressButtons(secondPage, 'Back', 'Save', 'Unsave');
  await pressButtons(firstPage, 'Back', 'Save');
  await syncPage(firstPage);

  await syncPage(secondPage);

  expect(await fetchMemberJson(firstPage, '/saved')).toHaveLength(1);
});

test('an account closed on one device is reported as closed on the other', async () => {
  await pressButtons(firstPage, 'Stop for now', 'Settings', 'Close my account');
  await firstPage.getByRole('textbox').fill('CLOSE');
  await pressButtons(firstPage, 'Close my account');
  await getVisibleText(firstPage, 'Your account is closed').waitFor();

  await syncPage(secondPage);

  await expect(getVisibleText(secondPage, 'Your account is closed')).toBeVisible();
});
