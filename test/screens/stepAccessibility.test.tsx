import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { estimateLongestWordEms } from '../../src/utils/fontSize';
import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { getButton, pressButtons } from '../support/interactions';
import { renderApp, renderStepScreen } from '../support/renderApp';

describe('screen-reader focus', () => {
  test('moves to the position, warning and instruction of each step', async () => {
    const device = createDevice(buildGuide({ step: { passwordWarning: true } }));
    await renderStepScreen(device);

    await pressButtons('Continue');

    expect(device.focusedLabel).toMatch(/^Step 2 of 6\. Never type passwords.* Instruction 2\.$/);
  });

  test.each([
    ['Description 1. Drawing of the screen. Yours may differ. Enlarge', 'Description 1.'],
    ['Explain differently', 'Another way to say it'],
    ['I’m stuck', 'Let’s get you going again'],
  ])('moves into the modal that "%s" opens', async (buttonName, expectedLabel) => {
    const device = await renderStepScreen();

    await pressButtons(buttonName);

    expect(device.focusedLabel).toBe(expectedLabel);
  });

  test.each([
    ['Description 1. Drawing of the screen. Yours may differ. Enlarge', 'Close'],
    ['Explain differently', 'Back to the step'],
    ['I’m stuck', 'Back to the step'],
  ])('returns to "%s" when its modal closes', async (buttonName, closeButtonName) => {
    const device = await renderStepScreen();

    await pressButtons(buttonName, closeButtonName);

    expect(device.focusedLabel).toBe(buttonName);
  });

  test('cannot reach the step beneath the sheet', async () => {
    await renderStepScreen();

    await pressButtons('Explain differently');

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

test('a new step scrolls to the top', async () => {
  await renderStepScreen();
  ScrollView.prototype.scrollTo.mockClear();

  await pressButtons('Continue');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('Back is the first control and Continue the last', async () => {
  await renderStepScreen();

  const buttons = screen.getAllByRole('button');

  expect(buttons.at(0)).toHaveAccessibleName('Back');
  expect(buttons.at(-1)).toHaveAccessibleName('Continue');
});

describe('text size', () => {
  test.each([
    [['Larger text'], 32.5],
    [['Larger text', 'Even larger text'], 40],
    [['Larger text', 'Even larger text', 'Normal text'], 25],
  ])('pressing %j sets the instruction to %d points', async (buttonNames, fontSize) => {
    await renderStepScreen();

    await pressButtons(...buttonNames);

    expect(screen.getByText('Instruction 1.')).toHaveStyle({ fontSize });
  });

  test('the boost persists across launches', async () => {
    const device = await renderStepScreen();
    device.network.isOnline = false;
    await pressButtons('Larger text');

    await renderApp(device);
    await pressButtons(/^Freeze a lost card/);

    expect(getButton('Even larger text')).toBeOnTheScreen();
  });

  test.each([
    ['Instruction 1.', Math.floor((390 - 32) / estimateLongestWordEms('Instruction'))],
    ['Continue', 390 / 8],
  ])('at the largest setting "%s" stops at %d points', async (text, fontSize) => {
    const device = createDevice();
    device.fontScale = 3.571;
    await renderStepScreen(device);

    await pressButtons('Larger text', 'Even larger text');

    expect(screen.getByText(text)).toHaveStyle({ fontSize });
  });
});
