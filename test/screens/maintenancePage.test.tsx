import { screen } from '@testing-library/react-native';

import { MAINTENANCE_RESPONSE } from '../support/FakeServer';
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  getSwitch,
  pressButtons,
} from '../support/interactions';
import { GUIDE_PATH, OFFLINE_MESSAGE, renderApp, renderStepScreen } from '../support/renderApp';

let device;

async function relaunchDuringMaintenance(launchPath = null) {
  device.network.stubResponses('', MAINTENANCE_RESPONSE);
  await renderApp(device, launchPath);
}

beforeEach(async () => {
  device = await renderStepScreen();
});

describe('while every response is an HTML page with status 200', () => {
  test('a step stays pending until the API answers', async () => {
    device.network.stubResponses('', MAINTENANCE_RESPONSE);
    await pressButtons('Continue');
    device.network.clearFaults();

    await advanceTime(60_000);

    expect(device.server.getAccount().progress['freeze-card'].currentStep).toBe(2);
  });

  test('a save stays pending until the API answers', async () => {
    await relaunchDuringMaintenance(GUIDE_PATH);
    await pressButtons('Save');
    device.network.clearFaults();

    await advanceTime(60_000);

    expect(device.server.getAccount().saved).toHaveProperty('freeze-card');
  });

  test('the stored catalogue is kept', async () => {
    await relaunchDuringMaintenance();

    expect(getButton('Banking')).toBeOnTheScreen();
  });

  test('statistics stay off', async () => {
    device.server.getAccount().member.statsEnabled = false;
    await renderApp(device);

    await relaunchDuringMaintenance();
    await pressButtons('Settings');

    expect(getSwitch('Usage statistics')).not.toBeChecked();
  });

  test('an uncached guide shows the offline message', async () => {
    await relaunchDuringMaintenance('/g/other');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('closing the account is reported as unconfirmed', async () => {
    await relaunchDuringMaintenance();
    await pressButtons('Settings', 'Close my account');
    enterText('CLOSE');

    await pressButtons('Close my account');

    expect(screen.getByText(/do not know yet whether your account was closed/)).toBeOnTheScreen();
  });
});

test('an HTML page with status 401 does not end the session', async () => {
  device.network.stubResponses('', { ...MAINTENANCE_RESPONSE, status: 401 });

  await renderApp(device);

  expect(getHeading('Carry on where you left off')).toBeOnTheScreen();
});
