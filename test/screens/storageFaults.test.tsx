import { screen } from '@testing-library/react-native';

import { createDevice } from '../support/FakeDevice';
import {
  advanceTime,
  completeSignIn,
  getHeading,
  getSwitch,
  pressButtons,
  pressControl,
  setOnline,
} from '../support/interactions';
import { expectLoggedError } from '../support/loggedErrors';
import { GUIDE_PATH, renderApp, renderStepScreen } from '../support/renderApp';

describe.each([
  ['truncated JSON', '{"state":'],
  ['the wrong shape', '{"state":{"changes":7},"version":1}'],
])('a stored value of %s', (_description, corruptValue) => {
  test.each([
    'catalogue',
    'settings',
    'memberGuides',
    'guideCache',
    'askHistory',
    'usageEvents',
    'guide:freeze-card',
  ])('under %s does not lose synced progress', async (key) => {
    const device = await renderStepScreen();
    await pressButtons('Continue');
    device.keyValueStorage.values.set(key, corruptValue);

    await renderApp(device);
    // A corrupt settings value brings back the sheet that precedes a first step.
    await pressButtons(/^Freeze a lost card/, ...(key === 'settings' ? ['Show me the step'] : []));

    expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
    expectLoggedError(/is corrupt|Reading cached guide/);
  });

  test('under session starts the app as a visitor', async () => {
    const device = await renderStepScreen();
    device.keyValueStorage.values.set('session', corruptValue);

    await renderApp(device);

    expect(getHeading('Topics')).toBeOnTheScreen();
    expect(screen.queryByText('Carry on where you left off')).toBeNull();
    expectLoggedError(/key session is corrupt/);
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
  expectLoggedError(/disk is full/);
});

test.each(['session', 'memberGuides', 'guideCache', 'guide:freeze-card'])(
  'one failed read of %s loses no offline progress',
  async (key) => {
    const device = await renderStepScreen();
    await setOnline(device, false);
    await pressButtons('Continue');
    device.keyValueStorage.readFailureCounts.set(key, 1);

    await renderApp(device);
    await pressButtons(/^Freeze a lost card/);

    expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
  },
);

test('Try again restores the session after storage was unreadable at launch', async () => {
  const device = await renderStepScreen();
  device.keyValueStorage.readFailureCounts.set('session', Infinity);
  await renderApp(device);
  device.keyValueStorage.readFailureCounts.clear();

  await pressButtons('Try again');

  expect(getHeading('Carry on where you left off')).toBeOnTheScreen();
  expectLoggedError(/Reading storage key session failed/);
});

test('a statistics opt-out whose first write failed survives a relaunch', async () => {
  const device = await renderApp();
  await pressButtons('Settings');
  device.keyValueStorage.isFull = true;
  await pressControl(getSwitch('Usage statistics'));
  device.keyValueStorage.isFull = false;
  await advanceTime(60_000);

  await renderApp(device);
  await pressButtons('Settings');

  expect(getSwitch('Usage statistics')).not.toBeChecked();
  expectLoggedError(/disk is full/);
});
