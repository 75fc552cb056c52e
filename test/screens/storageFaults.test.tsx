import { screen } from '@testing-library/react-native';

import { createDevice } from '../support/FakeDevice';
import { completeSignIn, getHeading, pressButtons } from '../support/interactions';
import { GUIDE_PATH, renderApp, renderStepScreen } from '../support/renderApp';

describe.each([
  ['truncated JSON', '{"state":'],
  ['the wrong shape', '{"state":{"changes":7},"version":1}'],
])('a stored value of %s', (_description, corruptValue) => {
  test.each([
    'catalogue',
    'settings',
    'memberGuides',
    'pendingChanges',
    'guideCache',
    'askHistory',
    'usageEvents',
    'guide:freeze-card',
  ])('under %s does not lose synced progress', async (key) => {
    const device = await renderStepScreen();
    await pressButtons('Continue');
    device.keyValueStorage.values.set(key, corruptValue);

    await renderApp(device);
    await pressButtons(/^Freeze a lost card/);

    expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
  });

  test('under session starts the app as a visitor', async () => {
    const device = await renderStepScreen();
    device.keyValueStorage.values.set('session', corruptValue);

    await renderApp(device);

    expect(getHeading('Topics')).toBeOnTheScreen();
    expect(screen.queryByText('Carry on where you left off')).toBeNull();
  });
});

test('a guide can be followed with a full disk', async () => {
  const device = createDevice();
  device.keyValueStorage.isFull = true;
  await renderApp(device, GUIDE_PATH);
  await pressButtons('Start');
  await completeSignIn();

  await pressButtons('Continue');

  expect(device.server.getAccount().progress['freeze-card'].currentStep).toBe(2);
});
