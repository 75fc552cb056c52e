import {
  fetchJson,
  finishGuide,
  generatePhoneNumber,
  getButton,
  getVisibleText,
  pressButtons,
  pressControl,
  submitPhoneNumber,
  submitReceivedCode,
} from './app';
import { API_ORIGIN } from './origins';

const MEMBER_GUIDE_SLUGS = [
  'nhs-111-check-symptoms',
  'nhs-app-book-gp-appointment',
  'nhs-app-order-repeat-prescription',
];

async function addMemberGuides(page) {
  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  const headers = { Authorization: `Bearer ${token}` };
  const data = { guideVersion: 1, currentStep: 2, state: 'in_progress', updatedAt: new Date() };
  const { guides } = await fetchJson('/catalogue');
  for (const slug of MEMBER_GUIDE_SLUGS) {
    const { id } = guides.find((guide) => guide.slug === slug);
    await page.request.put(`${API_ORIGIN}/saved/${id}`, { headers });
    await page.request.put(`${API_ORIGIN}/progress/${id}`, { headers, data });
  }
}

async function tourSearch(page, visitState) {
  await pressButtons(page, 'What do you need help with?');
  await visitState('search', 'Or choose one');
  await pressButtons(page, 'Urgent help');
  await visitState('urgent-help', 'Samaritans');
  await pressButtons(page, 'Back', 'Check my bank balance', 'Mine is not here');
  await visitState('ask-banks', 'Which is your bank?');
  await page.getByRole('textbox').fill('a man told me to move my money');
  await visitState('search-urgent-advice', 'Call 159');
  await page.getByRole('textbox').fill('knitting patterns');
  await pressButtons(page, 'Ask');
  await visitState('ask-no-match', "I couldn't find a guide");
  await page.getByRole('textbox').fill('I want to see a doctor');
  await pressButtons(page, 'Ask');
  await visitState('ask-suggestions', 'These may help');
  await pressButtons(page, 'Clear');
  await visitState('search-history', 'Your recent questions');
  await pressButtons(page, 'Back');
}

async function tourBrowsing(page, visitState) {
  await pressButtons(page, /^See all \d+ organisations/);
  await visitState('all-organisations', 'Organisations');
  await pressButtons(page, 'Back', 'Banking');
  await visitState('topic', 'Barclays');
  await pressButtons(page, /^Barclays/);
  await visitState('organisation', 'We are not Barclays');
  await page.context().setOffline(true);
  await pressButtons(page, /^Freeze a lost card/);
  await visitState('guide-offline', "You're offline");
  await page.context().setOffline(false);
  await visitState('overview', 'Works offline');
}

async function tourSignIn(page, visitState) {
  const phoneNumber = generatePhoneNumber();
  await pressButtons(page, 'Start');
  await submitPhoneNumber(page, '0161 555 0000');
  await visitState('sign-in-number', 'starting 07');
  await submitPhoneNumber(page, phoneNumber);
  await visitState('sign-in-code', 'Enter your code');
  await submitReceivedCode(page, phoneNumber);
}

async function tourGuide(page, visitState) {
  await visitState('app-switching', 'To come back');
  await pressButtons(page, 'Show me the step');
  await visitState('notification-offer', 'Take the steps with you');
  await pressButtons(page, 'Yes, show the steps');
  await visitState('step-password-warning', 'Open the Barclays app');
  await pressButtons(page, 'Continue', 'Continue', 'Continue');
  await visitState('step', 'Step 4 of');
  await pressButtons(page, 'Read aloud');
  await visitState('step-speaking', 'No sound?');
  await pressButtons(page, /Enlarge$/);
  await visitState('zoom', 'Bigger');
  await pressButtons(page, 'Close', 'Explain differently');
  await getVisibleText(page, 'Just a moment').waitFor({ state: 'detached' });
  await visitState('explanation', 'Another way to say it');
  await pressButtons(page, 'Back to the step', 'I’m stuck');
  await visitState('step-help', 'Ask someone I trust');
  await pressButtons(page, /^My screen looks different/);
  await visitState('step-picker', 'Which looks like your screen?');
  await pressButtons(page, 'None of these');
  await visitState('screen-mismatch', 'out of date');
  await pressButtons(page, 'Back to the step');
  await finishGuide(page);
  await pressButtons(page, 'No');
  await visitState('done', 'You finished');
}

async function tourMemberLists(page, visitState) {
  await visitState('home-member', 'Works offline');
  await pressButtons(page, 'See all 3 started guides');
  await visitState('in-progress-guides', 'Step 2 of');
  await pressButtons(page, 'Back', 'See all 3 saved guides');
  await visitState('saved-guides', 'Saved guides');
  await pressButtons(page, /^Check your symptoms/, 'Read all the steps');
  await visitState('all-steps', 'Read these through');
  await pressButtons(page, 'Back', 'Start again');
  await visitState('restart-prompt', 'Go back to step 1?');
  await pressButtons(page, 'Yes, start again');
  await visitState('step-link', 'Open the website');
  await pressButtons(page, 'Stop for now');
}

async function tourSettings(page, visitState) {
  await pressButtons(page, 'Settings');
  await visitState('settings', 'Text size');
  await pressButtons(page, 'Privacy notice');
  await visitState('privacy', 'Tapalong is run by');
  await pressButtons(page, 'Back', 'Close my account', 'Close my account');
  await visitState('delete-account', 'Please type the word CLOSE');
  await page.getByRole('textbox').fill('CLOSE');
  await pressButtons(page, 'Close my account');
  await visitState('home-account-closed', 'Your account is closed');
}

/** Visits every screen and its main states, and calls `inspectState` with the name of each. */
export async function tourScreens(page, { fontScale = 1, textBoost = 'Off' }, inspectState) {
  async function visitState(stateName, expectedText) {
    await getVisibleText(page, expectedText).first().waitFor();
    await getVisibleText(page, 'Getting the picture').first().waitFor({ state: 'detached' });
    await inspectState(stateName);
  }

  await page.route('**/catalogue', (route) => route.abort());
  await page.goto(`/?fontScale=${fontScale}`);
  await pressButtons(page, 'Settings');
  await pressControl(page.getByRole('radio', { name: textBoost, exact: true }));
  await pressButtons(page, 'Back');
  await visitState('home-offline', "You're offline");
  await page.unrouteAll();

  await page.goto(`/g/unknown?fontScale=${fontScale}`);
  await visitState('guide-unavailable', 'no longer available');
  await pressControl(getButton(page, 'Home'));
  await visitState('home', 'Topics');

  await tourSearch(page, visitState);
  await tourBrowsing(page, visitState);
  await tourSignIn(page, visitState);
  await tourGuide(page, visitState);
  await addMemberGuides(page);
  await page.goto(`/?fontScale=${fontScale}`);
  await tourMemberLists(page, visitState);
  await tourSettings(page, visitState);
}
