import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { getButton, getHeading, pressButtons, setOnline } from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';

let device;

beforeEach(async () => {
  device = createDevice(
    buildGuide({ helpText: 'Ring the bank.', helpPhoneNumber: '0345 000 111' }),
  );
  await renderStepScreen(device);
  await pressButtons('Continue');
  await setOnline(device, false);
  await pressButtons('I’m stuck');
});

test('shows helpText', () => {
  expect(screen.getByText('Ring the bank.')).toBeOnTheScreen();
});

test('dials helpPhoneNumber', async () => {
  await pressButtons('Call 0345 000 111');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0345000111');
});

test('Ask someone I trust shares the title, step number and slug-only link', async () => {
  await pressButtons(/^Ask someone I trust/);

  expect(device.sharedMessages).toEqual([
    'Can you help me? I am stuck on step 2 of “Freeze a lost card” (Barclays), a guide in the Tapalong app.\nhttps://tapalong.test/g/freeze-card',
  ]);
});

describe('My screen looks different', () => {
  beforeEach(() => pressButtons(/^My screen looks different/));

  test("labels every step's image with imageAlt", () => {
    expect(screen.getAllByRole('button', { name: /Description \d\.$/ })).toHaveLength(6);
  });

  test('names the current step', () => {
    expect(getButton('You are on 2. Description 2.')).toBeOnTheScreen();
  });

  test('opens the chosen step', async () => {
    await pressButtons(/^Step 5\./);

    expect(getHeading(/^Step 5 of 6/)).toBeOnTheScreen();
  });

  test('None of these shows helpText', async () => {
    await pressButtons('None of these');

    expect(screen.getByText('Ring the bank.')).toBeOnTheScreen();
  });

  test('None of these reports the mismatch', async () => {
    await pressButtons('None of these');

    await setOnline(device, true);

    expect(device.server.events.at(-1)).toMatchObject({
      name: 'screen_mismatch_reported',
      stepIndex: 2,
    });
  });
});
