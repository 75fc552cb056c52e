import { screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { pressButtons, setOnline } from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';

let device;

beforeEach(async () => {
  device = await renderStepScreen(createDevice(buildGuide({ stepCount: 1 })));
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

test('feedback given offline is sent on reconnect', async () => {
  await setOnline(device, false);
  await pressButtons('No');

  await setOnline(device, true);

  expect(device.server.getAccount().feedback).toEqual({ 'freeze-card': false });
});
