import { act, screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { advanceTime, getButton, pressButtons, setAppState } from '../support/interactions';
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

test('stops in the background', async () => {
  const { speechEngine } = await renderStepScreen();
  await pressButtons('Read aloud');

  await setAppState('background');

  expect(speechEngine.utterance).toBeNull();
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
