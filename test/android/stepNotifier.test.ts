import { TurboModuleRegistry } from 'react-native';
import notifee, { AndroidVisibility, EventType } from 'react-native-notify-kit';

import { createStepNotifier } from '../../src/services/device/stepNotifier';

const step = { slug: 'freeze-card', guideVersion: 1, stepIndex: 2 };

function createNotifier(nativeModule = {}) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(nativeModule);
  return createStepNotifier();
}

async function getDisplayedNotification(overrides = {}) {
  await createNotifier().showNotification({
    title: 'Step 2 of 6',
    text: 'Tap it.',
    buttons: [],
    step,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

test('is null without the native module, as in Expo Go', () => {
  expect(createNotifier(null)).toBeNull();
});

test.each([true, false])(
  'hasPermission is the opposite of isChannelBlocked %s',
  async (isBlocked) => {
    notifee.isChannelBlocked.mockResolvedValueOnce(isBlocked);

    expect(await createNotifier().hasPermission()).toBe(!isBlocked);
  },
);

test('ignores a launch intent without a press action', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: step } });

  expect(await createNotifier().getLaunchPress()).toBeNull();
});

test('hides the notification on a locked screen', async () => {
  expect((await getDisplayedNotification()).android.visibility).toBe(AndroidVisibility.SECRET);
});

test('escapes the text, which the library parses as HTML', async () => {
  expect((await getDisplayedNotification({ text: 'Pay & <go>' })).body).toBe(
    'Pay &#38; &#60;go&#62;',
  );
});

test('only Finish launches the app', async () => {
  const buttons = ['back', 'next', 'finish'].map((action) => ({ action, label: action }));

  const { actions } = (await getDisplayedNotification({ buttons })).android;

  expect(actions.map(({ pressAction }) => pressAction.launchActivity)).toEqual([
    undefined,
    undefined,
    'default',
  ]);
});

test.each([
  ['ACTION_PRESS', [[{ action: 'next', step }]]],
  ['DELIVERED', []],
])('an event of type %s calls the handler with %j', async (typeName, expectedCalls) => {
  const handlePress = jest.fn();
  createNotifier().setPressHandler(handlePress);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({
    type: EventType[typeName],
    detail: { pressAction: { id: 'next' }, notification: { data: step } },
  });

  expect(handlePress.mock.calls).toEqual(expectedCalls);
});
