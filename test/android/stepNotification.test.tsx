import { act, cleanupAsync, render, screen } from '@testing-library/react-native';

import { createApp } from '../../src/App';
import { PRESS_LOCK_MS } from '../../src/utils/pressLock';
import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { FakeStepNotifier } from '../support/fakeDeviceServices';
import {
  advanceTime,
  getButton,
  getHeading,
  getSwitch,
  pressButtons,
  pressControl,
  setAppState,
  setOnline,
} from '../support/interactions';
import { GUIDE_PATH, renderApp, renderMemberApp } from '../support/renderApp';

let device;
let notifier;

async function pressNotification(action, step = notifier.notification.step) {
  await act(async () => void notifier.handlePress({ action, step }));
  await advanceTime(PRESS_LOCK_MS);
}

/** Starts a new process without mounting the app, as Android does for a notification action. */
async function relaunchHeadless() {
  await cleanupAsync();
  return createApp(device.createServices());
}

function getServerProgress() {
  return device.server.getAccount().progress['freeze-card'];
}

beforeEach(async () => {
  const guide = buildGuide({ stepCount: 4 });
  guide.steps[1].passwordWarning = true;
  guide.steps[1].branch = { label: 'Already done', stepIndex: 4, guideId: null };
  guide.steps[0].branch = { label: 'It is a scam', stepIndex: null, guideId: 'other' };
  notifier = new FakeStepNotifier();
  device = Object.assign(createDevice(guide, buildGuide({ slug: 'other', title: 'Other' })), {
    stepNotifier: notifier,
  });
  await renderMemberApp(device, GUIDE_PATH);
  await pressButtons('Start');
});

describe('once enabled, the notification', () => {
  beforeEach(() => pressButtons('Yes, show the steps'));

  test('shows the step number, warning, instruction and branch', async () => {
    await pressButtons('Continue');

    await setAppState('background');

    expect(notifier.notification).toMatchObject({
      title: 'Step 2 of 4',
      text: expect.stringMatching(
        /^Never type passwords.* Instruction 2\. For “Already done”, tap here\.$/,
      ),
      buttons: [{ label: 'Back' }, { label: 'Next step' }],
    });
  });

  test.each([
    ['stopped', ['Stop for now']],
    ['left by a branch to another guide', ['It is a scam']],
    ['finished', ['Continue', 'Already done', 'Finish']],
  ])('is not shown after the guide is %s', async (_description, buttonNames) => {
    await pressButtons(...buttonNames);

    await setAppState('background');

    expect(notifier.notification).toBeNull();
  });

  test('is not shown after the permission is withdrawn', async () => {
    notifier.isPermitted = false;

    await setAppState('background');

    expect(notifier.notification).toBeNull();
  });

  test('goes back to the step that a branch came from', async () => {
    await pressButtons('Continue', 'Already done');
    await setAppState('background');

    await pressNotification('back');

    expect(notifier.notification.title).toBe('Step 2 of 4');
  });

  test.each([
    [false, /Instruction 2\.$/],
    [true, /^$/],
  ])(
    'with automatic reading and hasScreenReader %s, speaks %s',
    async (hasScreenReader, expectedText) => {
      await pressButtons('Read aloud', 'Stop reading');
      await pressControl(getSwitch('Read every step'));
      device.hasScreenReader = hasScreenReader;
      await setAppState('background');

      await pressNotification('next');

      expect(device.speechEngine.utterance?.text ?? '').toMatch(expectedText);
    },
  );

  test('does not finish the guide on the second tap of a double tap', async () => {
    await pressButtons('Continue', 'Continue');
    await setAppState('background');
    await act(() => notifier.handlePress({ action: 'next', step: notifier.notification.step }));

    await pressNotification('finish');

    expect(getHeading(/^Step 4 of 4/)).toBeOnTheScreen();
  });

  test('is not left showing after a momentary pause', async () => {
    notifier.hasPermission = () => new Promise((resolve) => setTimeout(resolve, 5_000, true));
    await setAppState('background');
    await setAppState('active');

    await advanceTime(5_000);

    expect(notifier.notification).toBeNull();
  });

  test('finishes the guide when only the launch intent reports Finish', async () => {
    await pressButtons('Continue', 'Already done');
    await setAppState('background');
    notifier.launchPress = { action: 'finish', step: notifier.notification.step };

    await renderApp(device);

    expect(getServerProgress().state).toBe('finished');
  });

  describe('on the last step', () => {
    beforeEach(async () => {
      await pressButtons('Continue', 'Already done');
      await setAppState('background');
      await pressNotification(notifier.notification.buttons.at(-1).action);
    });

    test('leads to Done', () => {
      expect(screen.getByText('Your card is frozen.')).toBeOnTheScreen();
    });

    test('saves the guide as finished', () => {
      expect(getServerProgress().state).toBe('finished');
    });

    test('is then removed', () => {
      expect(notifier.notification).toBeNull();
    });
  });

  describe('on step 1', () => {
    beforeEach(() => setAppState('background'));

    test('moves the open step', async () => {
      await pressNotification('next');

      expect(getHeading(/^Step 2 of 4/)).toBeOnTheScreen();
    });

    test('moves one step for a double tap', async () => {
      await act(() => notifier.handlePress({ action: 'next', step: notifier.notification.step }));

      await pressNotification('next');

      expect(getServerProgress().currentStep).toBe(2);
    });

    test('moves one step for two slow presses on the same notification', async () => {
      const { step } = notifier.notification;

      await pressNotification('next', step);
      await pressNotification('next', step);

      expect(getServerProgress().currentStep).toBe(2);
    });

    test('moves the saved progress offline after the process was killed', async () => {
      await setOnline(device, false);
      await relaunchHeadless();

      await pressNotification('next');
      await renderApp(device);

      expect(getButton('Freeze a lost card, Barclays, Step 2 of 4')).toBeOnTheScreen();
    });

    test('opens its step when it launches the app', async () => {
      notifier.launchPress = { action: 'open', step: notifier.notification.step };

      await renderApp(device);

      expect(getHeading(/^Step 1 of 4/)).toBeOnTheScreen();
    });

    test('opens its step when the press arrives before the app is mounted', async () => {
      const App = await relaunchHeadless();
      await pressNotification('open');

      render(<App />);
      await advanceTime(0);
      await advanceTime(0);

      expect(getHeading(/^Step 1 of 4/)).toBeOnTheScreen();
    });

    test('is removed by a press if its guide version is no longer cached', async () => {
      await pressNotification('next', { ...notifier.notification.step, guideVersion: 9 });

      expect(notifier.notification).toBeNull();
    });

    test('is removed on returning to the app', async () => {
      await setAppState('active');

      expect(notifier.notification).toBeNull();
    });

    test('is removed when the session ends', async () => {
      device.server.accountsByToken.clear();

      await pressNotification('next');

      expect(notifier.notification).toBeNull();
    });
  });
});
