import { screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { getButton, pressButtons, setOnline } from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';

let device;

beforeEach(async () => {
  device = await renderStepScreen(
    createDevice(buildGuide({ stepCount: 1, helpText: 'Ring the bank.' })),
  );
  await pressButtons('Finish');
});

test('shows completionText', () => {
  expect(screen.getByText('Your card is frozen.')).toBeOnTheScreen();
});

test('progress is saved as finished', () => {
  expect(device.server.getAccount().progress['freeze-card'].state).toBe('finished');
});

test('Save guide saves it', async () => {
  await pressButtons('Save guide');

  expect(device.server.getAccount().saved).toHaveProperty('freeze-card');
});

test('No shows helpText', async () => {
  await pressButtons('No');

  expect(screen.getByText('Ring the bank.')).toBeOnTheScreen();
});

test('Back reopens the last step', async () => {
  await pressButtons('Back');

  expect(getButton('Finish')).toBeOnTheScreen();
});

test('feedback given offline is sent on reconnect', async () => {
  await setOnline(device, false);
  await pressButtons('No');

  await setOnline(device, true);

  expect(device.server.getAccount().feedback).toEqual({ 'freeze-card': false });
});
