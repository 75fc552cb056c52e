import { screen } from '@testing-library/react-native';

import { createDevice, FakeDevice } from '../support/FakeDevice';
import {
  getButton,
  getSwitch,
  pressButtons,
  pressControl,
  setAppState,
  setOnline,
} from '../support/interactions';
import { renderApp, renderMemberApp, renderStepScreen } from '../support/renderApp';
import { launchMemberStores } from '../support/stores';

function selectOption(name) {
  return pressControl(screen.getByRole('radio', { name }));
}

test("a visitor's text size changes the sample", async () => {
  await renderApp();
  await pressButtons('Settings');

  await selectOption('Extra large');

  expect(screen.getByText('Steps will look like this.')).toHaveStyle({ fontSize: 40 });
});

test('the speech sample uses the chosen rate', async () => {
  const { speechEngine } = await renderApp();
  await pressButtons('Settings');
  await selectOption('Slow');

  await pressButtons('Hear a sample');

  expect(speechEngine.utterance.rate).toBe('slow');
});

test("a member's setting is sent to the account", async () => {
  const { server } = await renderMemberApp();
  await pressButtons('Settings');

  await selectOption('Large');

  expect(server.getAccount().member.textBoost).toBe('large');
});

test("the privacy notice names the server's operator", async () => {
  await renderApp();

  await pressButtons('Settings', 'Privacy notice');

  expect(screen.getByText(/run by Example Ltd.*privacy@example.test/)).toBeOnTheScreen();
});

test('the switch in the privacy notice is the one in Settings', async () => {
  await renderApp();
  await pressButtons('Settings', 'Privacy notice');

  await pressControl(getSwitch('Usage statistics'));
  await pressButtons('Back');

  expect(getSwitch('Usage statistics')).not.toBeChecked();
});

test('a revoked token returns to Home with an explanation', async () => {
  const { server } = await renderStepScreen();
  server.accountsByToken.clear();

  await setAppState('active');

  expect(screen.getByText(/You have been signed out/)).toBeOnTheScreen();
});

test('has no notification switch on a device without a step notifier', async () => {
  await renderApp();

  await pressButtons('Settings');

  expect(screen.queryByText('Take the steps with you')).toBeNull();
});

describe('Sign out', () => {
  let device;

  beforeEach(async () => {
    device = await renderStepScreen();
  });

  test('revokes the token', async () => {
    await pressButtons('Stop for now', 'Settings', 'Sign out');

    expect(device.server.accountsByToken.size).toBe(0);
  });

  test('leaves nothing of the member on the device', async () => {
    await pressButtons('Stop for now', 'Settings', 'Sign out');

    const values = [...device.keyValueStorage.values].filter(([key]) => key !== 'catalogue');
    const deviceData = [...values, ...device.imageStorage.fileNames, device.getStoredToken()];
    expect(deviceData.join()).not.toMatch(/freeze-card|7700900123|member-|token-/);
  });

  test('sends pending changes first', async () => {
    device.network.isOnline = false;
    await pressButtons('Continue', 'Stop for now', 'Settings');
    device.network.isOnline = true;

    await pressButtons('Sign out');

    expect(device.server.getAccount().progress['freeze-card'].currentStep).toBe(2);
  });

  test('keeps the session while unsent changes await confirmation', async () => {
    await setOnline(device, false);
    await pressButtons('Continue', 'Stop for now', 'Settings');

    await pressButtons('Sign out');

    expect(getButton('Stay signed in')).toBeOnTheScreen();
    expect(device.getStoredToken()).not.toBeNull();
  });

  test('discards unsent changes after confirmation', async () => {
    await setOnline(device, false);
    await pressButtons('Continue', 'Stop for now', 'Settings', 'Sign out');

    await pressButtons('Sign out anyway');
    await setOnline(device, true);

    expect(device.getStoredToken()).toBeNull();
    expect(device.server.getAccount().progress['freeze-card'].currentStep).toBe(1);
  });

  test('keeps the text size', async () => {
    await pressButtons('Larger text', 'Stop for now', 'Settings');

    await pressButtons('Sign out', 'Settings');

    expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
  });
});

describe('Sign out other phones', () => {
  test('is absent without other sessions', async () => {
    await renderMemberApp();

    await pressButtons('Settings');

    expect(screen.queryByText('Sign out other phones')).toBeNull();
  });

  test("revokes every token but the device's own", async () => {
    const device = createDevice();
    await launchMemberStores(new FakeDevice(device.server));
    await renderMemberApp(device);

    await pressButtons('Settings', 'Sign out other phones');

    expect([...device.server.accountsByToken.keys()]).toEqual([device.getStoredToken()]);
  });
});
