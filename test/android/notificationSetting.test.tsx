import { screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { FakeStepNotifier } from '../support/fakeDeviceServices';
import {
  getHeading,
  getSwitch,
  pressButtons,
  pressControl,
  setAppState,
} from '../support/interactions';
import { GUIDE_PATH, renderMemberApp } from '../support/renderApp';

let notifier;

beforeEach(async () => {
  notifier = new FakeStepNotifier();
  await renderMemberApp(
    Object.assign(createDevice(buildGuide({ stepCount: 4 })), { stepNotifier: notifier }),
    GUIDE_PATH,
  );
  await pressButtons('Start');
});

describe('the offer', () => {
  test("precedes the system's permission prompt", () => {
    expect(getHeading('Take the steps with you')).toBeOnTheScreen();
    expect(notifier.permissionRequestCount).toBe(0);
  });

  test('is made once', async () => {
    await pressButtons('No, I will come back here', 'Stop for now', /^Freeze a lost card/);

    expect(getHeading(/^Step 1 of 4/)).toBeOnTheScreen();
  });

  test('leads to no notification if declined', async () => {
    await pressButtons('No, I will come back here');

    await setAppState('background');

    expect(notifier.notification).toBeNull();
  });

  test('explains a refused permission', async () => {
    notifier.isPermitted = false;

    await pressButtons('Yes, show the steps');

    expect(screen.getByText(/Your phone did not allow it/)).toBeOnTheScreen();
  });
});

describe('the switch in Settings', () => {
  beforeEach(() => pressButtons('No, I will come back here', 'Stop for now', 'Settings'));

  test('enables the notification', async () => {
    await pressControl(getSwitch('Show the steps'));
    await pressButtons('Back', /^Freeze a lost card/);

    await setAppState('background');

    expect(notifier.notification.title).toBe('Step 1 of 4');
  });

  test('stays off if the permission is refused', async () => {
    notifier.isPermitted = false;

    await pressControl(getSwitch('Show the steps'));

    expect(getSwitch('Show the steps')).not.toBeChecked();
  });
});
