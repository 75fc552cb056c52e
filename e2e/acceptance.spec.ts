import { expect } from '@playwright/test';

import { estimateLongestWordEms } from '../src/utils/fontSize';
import { getSizingText } from '../src/utils/guideText';
import {
  fetchJson,
  finishGuide,
  FREEZE_CARD_SLUG,
  generatePhoneNumber,
  getButton,
  getHeading,
  getVisibleText,
  pressButtons,
  pressControl,
  recordConsoleMessages,
  recordRequestUrls,
  signIn,
  startGuide,
  submitPhoneNumber,
  test,
} from './support/app';
import { findLayoutProblems, findUnreachableWords } from './support/layoutProblems';
import { fetchEventNames } from './support/usageEvents';

async function fetchFirstStep() {
  return (await fetchJson(`/guides/${FREEZE_CARD_SLUG}`)).steps[0];
}

test('acceptance check 1: browsing without an account', async ({ page }) => {
  await page.goto('/');

  await pressButtons(page, 'Banking', /^Barclays/, /^Freeze a lost card/);

  await expect(getHeading(page, 'Freeze a lost card')).toBeVisible();
  await expect(page.getByLabel('UK mobile number')).toHaveCount(0);
});

test('acceptance check 2: start requires sign-up', async ({ page }) => {
  await page.goto(`/g/${FREEZE_CARD_SLUG}`);

  await pressButtons(page, 'Start');
  await expect(getHeading(page, 'Your mobile number')).toBeVisible();
  await signIn(page);

  await expect(getVisibleText(page, (await fetchFirstStep()).text)).toBeVisible();
});

test('acceptance check 3: number validation', async ({ page }) => {
  await page.goto(`/g/${FREEZE_CARD_SLUG}`);
  await pressButtons(page, 'Start');
  const urls = recordRequestUrls(page);

  await submitPhoneNumber(page, '0161 555 0000');
  await expect(getVisibleText(page, 'Please enter a UK mobile number starting 07')).toBeVisible();
  expect(urls.map((url) => url.pathname)).not.toContain('/auth/code');

  await submitPhoneNumber(page, '07700 900123');
  await expect(getHeading(page, 'Enter your code')).toBeVisible();
});

test('acceptance check 4: resume', async ({ page }) => {
  await startGuide(page, { slug: 'natwest-see-pin' });
  await pressButtons(page, 'Continue', 'Continue');

  await page.goto('/');
  await expect(getHeading(page, 'Carry on where you left off')).toBeVisible();
  await pressButtons(page, /^See your card’s PIN/);

  await expect(getHeading(page, /^Step 3 of 6/)).toBeVisible();
});

test('acceptance check 5: step layout', async ({ page }) => {
  await startGuide(page);
  expect((await getButton(page, 'Back').boundingBox()).y).toBeLessThan(20);
  expect((await getButton(page, 'Continue').boundingBox()).y).toBeGreaterThan(750);

  await pressButtons(page, /Enlarge$/);
  const image = page.getByTestId('zoom-content');
  const initialWidth = (await image.boundingBox()).width;
  await page.getByTestId('zoom-viewport').dblclick();

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(initialWidth * 2);
});

test('acceptance check 6: read aloud', async ({ page }) => {
  await startGuide(page);
  const messages = recordConsoleMessages(page);

  await pressButtons(page, 'Read aloud');
  expect(messages.at(-1)).toContain((await fetchFirstStep()).text);

  await pressButtons(page, 'Continue');
  await expect.poll(() => messages.at(-1)).toBe('Speech stopped');
});

test('acceptance check 7: explain differently with the assistant down', async ({ page }) => {
  await startGuide(page);
  await page.route('**/explain', (route) => route.abort());

  await pressButtons(page, 'Explain differently');
  await expect(getVisibleText(page, (await fetchFirstStep()).altText)).toBeVisible();

  await pressButtons(page, 'Back to the step', 'Continue');
  await expect(getHeading(page, /^Step 2 of/)).toBeVisible();
});

test('acceptance check 8: text size', async ({ page }) => {
  await startGuide(page, { fontScale: 3.571 });

  await pressButtons(page, 'Larger text', 'Even larger text');

  const instruction = getVisibleText(page, (await fetchFirstStep()).text);
  const fontSize = await instruction.evaluate((element) =>
    parseFloat(getComputedStyle(element).fontSize),
  );
  const longestWordEms = estimateLongestWordEms(
    getSizingText(await fetchJson(`/guides/${FREEZE_CARD_SLUG}`)),
  );
  expect(fontSize).toBe(Math.floor((390 - 32) / longestWordEms));
  expect(await findUnreachableWords(instruction)).toEqual([]);
  expect(await findLayoutProblems(page)).toEqual([]);
});

test('acceptance check 9: ask', async ({ page, context }) => {
  await page.goto('/');
  await pressButtons(page, 'What do you need help with?');
  await page.getByRole('textbox').fill('I want to see a doctor');

  await pressButtons(page, 'Ask');
  await expect(getHeading(page, 'These may help')).toBeVisible();
  await expect(getButton(page, /^Book a GP appointment/)).toBeVisible();

  await context.setOffline(true);
  await expect(getButton(page, 'Ask')).toBeDisabled();
  await expect(getVisibleText(page, "You're offline. Try again when connected.")).toBeVisible();
});

test('acceptance check 10: saving and sharing', async ({ page, browser }) => {
  const messages = recordConsoleMessages(page);
  await page.goto(`/g/${FREEZE_CARD_SLUG}`);
  await pressButtons(page, 'Save');
  await signIn(page);

  await pressButtons(page, 'Share', 'Back');
  await expect(getHeading(page, 'Saved guides')).toBeVisible();
  await expect(getButton(page, /^Freeze a lost card/)).toBeVisible();

  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await otherPage.goto(/Shared: .*\n(\S+)/.exec(messages.join('\n'))[1]);
  await expect(getHeading(otherPage, 'Freeze a lost card')).toBeVisible();
  await otherContext.close();
});

test('acceptance check 11: usage statistics off', async ({ page }) => {
  // No other test opens this guide with statistics on.
  const slug = 'hsbc-freeze-card';
  await page.goto('/');
  await pressButtons(page, 'Settings', 'Privacy notice');
  await pressControl(page.getByRole('switch'));

  await startGuide(page, { slug });
  await finishGuide(page);

  expect(await fetchEventNames(slug)).toEqual([]);
});

test('acceptance check 12: closing the account', async ({ page }) => {
  const phoneNumber = generatePhoneNumber();
  const memberHeadings = getHeading(page, /Saved guides|Carry on where you left off/);
  await startGuide(page, { phoneNumber });
  await pressButtons(page, 'Back', 'Save', 'Back');
  await expect(memberHeadings).toHaveCount(2);

  await pressButtons(page, 'Settings', 'Close my account');
  await page.getByRole('textbox').fill('CLOSE');
  await pressButtons(page, 'Close my account');
  await expect(getVisibleText(page, 'Your account is closed')).toBeVisible();
  await expect(memberHeadings).toHaveCount(0);

  await pressButtons(page, 'Settings', 'Sign in');
  await signIn(page, phoneNumber);
  await pressButtons(page, 'Back');
  await expect(memberHeadings).toHaveCount(0);
});
