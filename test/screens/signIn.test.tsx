import { screen } from '@testing-library/react-native';

import { buildProgress } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { buildErrorResponse } from '../support/FakeServer';
import {
  advanceTime,
  completeSignIn,
  getButton,
  getHeading,
  pressButtons,
  setOnline,
  submitCode,
  submitPhoneNumber,
} from '../support/interactions';
import { GUIDE_PATH, OFFLINE_MESSAGE, renderApp } from '../support/renderApp';

let device;

beforeEach(async () => {
  device = await renderApp(createDevice(), GUIDE_PATH);
  await pressButtons('Start');
});

test('opens step 1 of the chosen guide', async () => {
  await completeSignIn();

  expect(getHeading(/^Step 1 of 6/)).toBeOnTheScreen();
});

test('leaves no sign-in screen in the stack', async () => {
  await completeSignIn();

  const signInTitle = /Enter your code|Your mobile number/;
  expect(screen.queryByText(signInTitle, { includeHiddenElements: true })).toBeNull();
});

test('a returning member resumes instead of restarting', async () => {
  device.server.getAccount().progress['freeze-card'] = buildProgress({ currentStep: 4 });

  await completeSignIn();

  expect(getHeading(/^Step 4 of 6/)).toBeOnTheScreen();
});

test('a landline number is refused without a request', async () => {
  await submitPhoneNumber('0161 555 0000');

  expect(screen.getByText('Please enter a UK mobile number starting 07')).toBeOnTheScreen();
  expect(device.network.listRequests('POST /auth/code')).toEqual([]);
});

test.each([null, GUIDE_PATH])('the code form survives a relaunch with path %s', async (path) => {
  await submitPhoneNumber();
  await renderApp(device, path);

  await submitCode();

  expect(getHeading(/^Step 1 of 6/)).toBeOnTheScreen();
});

test('an abandoned attempt is not restored', async () => {
  await submitPhoneNumber();
  await pressButtons('Back');

  await renderApp(device);

  expect(getHeading('Topics')).toBeOnTheScreen();
});

test('Change number returns to the number as it was typed', async () => {
  await submitPhoneNumber('07700 900124');

  await pressButtons('Change number');

  expect(screen.getByLabelText('UK mobile number')).toHaveDisplayValue('07700 900124');
});

test('resending is enabled only after the countdown', async () => {
  await submitPhoneNumber();
  await advanceTime(28_000);
  expect(getButton('Send a new code')).toBeDisabled();

  await advanceTime(2_000);

  expect(getButton('Send a new code')).toBeEnabled();
});

test('an active cooldown opens the code form with the remaining time', async () => {
  const response = buildErrorResponse(429, 'resend_cooldown_active', { 'retry-after': '12' });
  device.network.stubResponses('POST /auth/code', response);

  await submitPhoneNumber();

  expect(screen.getByText('You can ask for a new code in 12 seconds.')).toBeOnTheScreen();
});

test.each([
  [429, 'rate_limited', /cannot send any more codes/],
  [503, 'sms_unavailable', /cannot send texts just now/],
])('explains a %d %s response to a code request', async (status, code, expectedText) => {
  device.network.stubResponses(
    'POST /auth/code',
    buildErrorResponse(status, code, { 'retry-after': '60' }),
  );

  await submitPhoneNumber();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['code_incorrect', /code is not right/],
  ['code_expired', /code no longer works/],
])('explains a %s response to a verification', async (code, expectedText) => {
  device.network.stubResponses('POST /auth/verify', buildErrorResponse(400, code));

  await completeSignIn();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a refused number also shows the cause', async () => {
  await submitPhoneNumber('07700 90020');

  expect(screen.getByText('This one is 1 digit short.')).toBeOnTheScreen();
});

describe('after a rate_limited response', () => {
  beforeEach(async () => {
    await submitPhoneNumber();
    await pressButtons('Back', 'Start');
    jest.setSystemTime(new Date(2027, 2, 1, 15, 0));
    const response = buildErrorResponse(429, 'rate_limited', { 'retry-after': `${23 * 3600}` });
    device.network.stubResponses('POST /auth/code', response);
    await submitPhoneNumber();
  });

  test('the time to try again is shown', () => {
    expect(screen.getByText(/You can ask again at 2:00 pm tomorrow/)).toBeOnTheScreen();
  });

  test('an earlier code is accepted', async () => {
    await submitCode();

    expect(getHeading(/^Step 1 of 6/)).toBeOnTheScreen();
  });
});

test('a resend adds advice for a text that does not arrive', async () => {
  await submitPhoneNumber();
  await advanceTime(30_000);

  await pressButtons('Send a new code');

  expect(screen.getByText(/If nothing comes this time/)).toBeOnTheScreen();
});

test('a code without 6 digits is refused without a request', async () => {
  await submitPhoneNumber();

  await submitCode('12345');

  expect(screen.getByText('Please enter the 6 digits from the text.')).toBeOnTheScreen();
  expect(device.network.listRequests('POST /auth/verify')).toEqual([]);
});

test('shows the offline message while offline', async () => {
  await setOnline(device, false);

  await submitPhoneNumber();

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('clears the offline message on reconnect', async () => {
  await setOnline(device, false);
  await submitPhoneNumber();

  await setOnline(device, true);

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('a retry after a failed first download does not resend the consumed code', async () => {
  device.network.dropResponses('GET /progress');
  await completeSignIn();
  device.network.clearFaults();

  await pressButtons('Continue');

  expect(getHeading(/^Step 1 of 6/)).toBeOnTheScreen();
  expect(device.network.listRequests('POST /auth/verify')).toHaveLength(1);
});

test('Start after a failed first download sends no baseUpdatedAt', async () => {
  device.server.getAccount().progress['freeze-card'] = buildProgress({ currentStep: 4 });
  device.network.dropResponses('GET /progress');
  await completeSignIn();

  await pressButtons('Back', 'Start');

  const [{ body }] = device.network.listRequests('PUT /progress');
  expect(body).toEqual({
    guideVersion: 1,
    currentStep: 1,
    state: 'in_progress',
    updatedAt: expect.any(String),
    restartAgeMs: null,
  });
});
