import { screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { PHONE_E164 } from '../support/FakeServer';
import { getButton, pressButtons, setOnline } from '../support/interactions';
import { expectLoggedError } from '../support/loggedErrors';
import { renderApp } from '../support/renderApp';
import { launchStores } from '../support/stores';
import version1Storage from './fixtures/deviceStorage1.json';

let device;

function setStoredState(key, overrides) {
  const { state, version } = version1Storage.values[key];
  device.keyValueStorage.values.set(
    key,
    JSON.stringify({ state: { ...state, ...overrides }, version }),
  );
}

beforeEach(() => {
  device = createDevice(buildGuide({ stepCount: 3 }));
  for (const [key, value] of Object.entries(version1Storage.values)) {
    device.keyValueStorage.values.set(key, JSON.stringify(value));
  }
  device.imageStorage.fileNames = new Set(version1Storage.imageFileNames);
  device.secureStorage.values.set('sessionToken', version1Storage.token);
  device.server.accountsByToken.set(version1Storage.token, device.server.getAccount());
  device.network.setOnline(false);
});

describe.each([1, 2])('storage format version 1, offline at launch %d,', (launchCount) => {
  beforeEach(async () => {
    for (let count = 0; count < launchCount; count += 1) {
      await renderApp(device);
    }
  });

  test('keeps the saved guide and its images', () => {
    expect(getButton('Freeze a lost card, Barclays · Works offline')).toBeOnTheScreen();
  });

  test('resumes at the unsent step', async () => {
    await pressButtons('Freeze a lost card, Barclays, Step 2 of 3');

    expect(screen.getByText('Instruction 2.', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('sends the unsent step on reconnect', async () => {
    await setOnline(device, true);

    expect(device.server.getAccount().progress['freeze-card'].currentStep).toBe(2);
  });

  test('sends the unsent setting on reconnect', async () => {
    await setOnline(device, true);

    expect(device.server.getAccount().member.speechRate).toBe('slow');
  });
});

test('keeps the settings', async () => {
  const { settings } = await launchStores(device);

  expect(settings.getState()).toMatchObject({ statsEnabled: false, textBoost: 'large' });
});

test('keeps the Ask history', async () => {
  const { askHistory } = await launchStores(device);

  expect(askHistory.getState().queries).toMatchObject([{ text: 'lost my purse' }]);
});

test('drops a stored query that contains a PIN', async () => {
  setStoredState('askHistory', {
    queries: [{ text: 'my PIN is 4821', resultGuideIds: [], createdAt: '' }],
  });

  await launchStores(device);

  expect(device.keyValueStorage.values.get('askHistory')).not.toContain('4821');
});

test('keeps a sign-in attempt', async () => {
  const intent = { action: 'start', guide: { id: 'id', slug: 'freeze-card', title: 'Title' } };
  const signInAttempt = {
    phoneE164: PHONE_E164,
    sentAt: Date.now(),
    resendAfterSeconds: 30,
    intent,
  };
  setStoredState('session', { member: null, signInAttempt });

  const { session } = await launchStores(device);

  expect(session.getState().signInAttempt.intent).toEqual({ action: 'start', slug: 'freeze-card' });
});

test('deletes the pendingChanges key', async () => {
  await launchStores(device);

  expect(device.keyValueStorage.values.has('pendingChanges')).toBe(false);
});

test('keeps the pendingChanges key while the migrated value cannot be written', async () => {
  device.keyValueStorage.isFull = true;

  await launchStores(device);

  expect(device.keyValueStorage.values.has('pendingChanges')).toBe(true);
  expectLoggedError(/disk is full/);
});
