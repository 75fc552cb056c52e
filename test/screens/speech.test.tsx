import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import {
  advanceTime,
  getButton,
  getSwitch,
  pressButtons,
  pressControl,
  setAppState,
} from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';

test('does not start by itself', async () => {
  const { speechEngine } = await renderStepScreen();

  expect(speechEngine.utterance).toBeNull();
});

test('speaks the instruction', async () => {
  const { speechEngine } = await renderStepScreen();

  await pressButtons('Read aloud');

  expect(speechEngine.utterance.text).toBe('Instruction 1.');
});

test('speaks the password warning before the instruction', async () => {
  const device = createDevice(buildGuide({ step: { passwordWarning: true } }));
  await renderStepScreen(device);

  await pressButtons('Read aloud');

  expect(device.speechEngine.utterance.text).toMatch(/^Never type passwords.* Instruction 1\.$/);
});

test.each(['Stop reading', 'Continue', 'Back', 'Stop for now', 'Explain differently'])(
  'stops when %s is pressed',
  async (buttonName) => {
    const { speechEngine } = await renderStepScreen();
    await pressButtons('Read aloud');

    await pressButtons(buttonName);

    expect(speechEngine.utterance).toBeNull();
  },
);

test('continues in the background on Android only', async () => {
  const { speechEngine } = await renderStepScreen();
  await pressButtons('Read aloud');

  await setAppState('background');

  expect(speechEngine.utterance !== null).toBe(Platform.OS === 'android');
});

test('speaks a telephone number digit by digit', async () => {
  const { speechEngine } = await renderStepScreen(
    createDevice(buildGuide({ step: { text: 'Call 999.' } })),
  );

  await pressButtons('Read aloud');

  expect(speechEngine.utterance.text).toBe('Call 9 9 9.');
});

test.each([
  [
    'the overview',
    'Back',
    /^Freeze a lost card\. A summary\. A warning\. We are not.*Your phone.*Some help\.$/,
  ],
  ['Done', 'Finish', /^You finished\. Your card is frozen\.$/],
  ['I’m stuck', 'I’m stuck', /My screen looks different.*Some help\.$/],
])('reads %s aloud', async (_screenName, buttonName, expectedText) => {
  const guide = buildGuide({ stepCount: 1, warningText: 'A warning.', helpText: 'Some help.' });
  const { speechEngine } = await renderStepScreen(createDevice(guide));

  await pressButtons(buttonName, 'Read aloud');

  expect(speechEngine.utterance.text).toMatch(expectedText);
});

describe('automatic reading', () => {
  let device;

  beforeEach(async () => {
    device = await renderStepScreen();
    await pressButtons('Read aloud');
  });

  test('is offered, switched off, after the first Read aloud', () => {
    expect(getSwitch('Read every step')).not.toBeChecked();
  });

  test('is not offered a second time', async () => {
    await pressButtons('Continue', 'Read aloud');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('reads each step as it opens', async () => {
    await pressControl(getSwitch('Read every step'));

    await pressButtons('Continue');

    expect(device.speechEngine.utterance.text).toBe('Instruction 2.');
  });

  test('is silent while a screen reader is on', async () => {
    await pressControl(getSwitch('Read every step'));
    device.hasScreenReader = true;

    await pressButtons('Continue');

    expect(device.speechEngine.utterance).toBeNull();
  });
});

test('resets the button when the utterance ends', async () => {
  const { speechEngine } = await renderStepScreen();
  await pressButtons('Read aloud');

  act(() => speechEngine.utterance.onEnd());

  expect(getButton('Read aloud')).toBeOnTheScreen();
});

test('shows a volume hint if speech never starts', async () => {
  const { speechEngine } = await renderStepScreen();
  speechEngine.canStart = false;
  await pressButtons('Read aloud');

  await advanceTime(5_000);

  expect(screen.getByText(/Check that the volume is up/)).toBeOnTheScreen();
});

test('shows a hint about silent mode while speaking', async () => {
  await renderStepScreen();

  await pressButtons('Read aloud');

  expect(screen.getByText(/switch silent mode off/)).toBeOnTheScreen();
});
