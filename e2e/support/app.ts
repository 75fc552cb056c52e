import { randomInt } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';

import { PRESS_LOCK_MS } from '../../src/utils/pressLock';
import { API_ORIGIN } from './origins';

export const FREEZE_CARD_SLUG = 'barclays-freeze-card';

export const test = baseTest.extend({
  page: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.clock.install();
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Clicks, then skips the double-tap protection instead of waiting for it. */
export async function pressControl(locator) {
  await locator.click();
  await locator.page().clock.fastForward(PRESS_LOCK_MS);
}

export async function pressButtons(page, ...names) {
  for (const name of names) {
    await pressControl(getButton(page, name));
  }
}

export async function fetchJson(path) {
  return (await fetch(API_ORIGIN + path)).json();
}

export function generatePhoneNumber() {
  return `07${randomInt(100_000_000, 1_000_000_000)}`;
}

export async function submitPhoneNumber(page, phoneNumber) {
  await page.getByLabel('UK mobile number').fill(phoneNumber);
  await pressButtons(page, 'Text me a code');
}

export async function submitReceivedCode(page, phoneNumber) {
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  const { text } = (await fetchJson('/dev/sms')).find(({ to }) =>
    to.endsWith(phoneNumber.slice(1)),
  );
  await codeField.fill(/\d{6}/.exec(text)[0]);
  await pressButtons(page, 'Continue');
  await codeField.waitFor({ state: 'detached' });
}

export async function signIn(page, phoneNumber = generatePhoneNumber()) {
  await submitPhoneNumber(page, phoneNumber);
  await submitReceivedCode(page, phoneNumber);
}

function closeFirstStepSheets(page) {
  return pressButtons(page, 'Show me the step', 'No, I will come back here');
}

export async function startGuide(
  page,
  { slug = FREEZE_CARD_SLUG, fontScale = 1, phoneNumber } = {},
) {
  await page.goto(`/g/${slug}?fontScale=${fontScale}`);
  await pressButtons(page, 'Start');
  await signIn(page, phoneNumber);
  await closeFirstStepSheets(page);
  await getHeading(page, /^Step \d+ of/).waitFor();
}

export async function finishGuide(page) {
  while (await getButton(page, 'Continue').isVisible()) {
    await pressButtons(page, 'Continue');
  }
  await pressButtons(page, 'Finish');
}

export function recordRequestUrls(page) {
  const urls = [];
  page.on('request', (request) => urls.push(new URL(request.url())));
  return urls;
}

/** The preview's speech and share stand-ins write to the console. */
export function recordConsoleMessages(page) {
  const messages = [];
  page.on('console', (message) => messages.push(message.text()));
  return messages;
}
