import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildGuide, buildProgress } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import {
  advanceTime,
  getButton,
  getHeading,
  pressButtons,
  pressSystemBack,
  setAppState,
} from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';

test('Continue waits for no request', async () => {
  const { network } = await renderStepScreen();
  network.delayResponses('', 60_000);

  await pressButtons('Continue');

  expect(screen.getByText('Instruction 2.')).toBeOnTheScreen();
});

test('Back saves the previous step', async () => {
  const { server } = await renderStepScreen();

  await pressButtons('Continue', 'Continue', 'Back');

  expect(server.getAccount().progress['freeze-card'].currentStep).toBe(2);
});

test('Continue pressed while a sync is in flight is also saved', async () => {
  const { network, server } = await renderStepScreen();
  network.delayResponses('PUT /progress', 3_000);

  await pressButtons('Continue', 'Continue');
  await advanceTime(10_000);

  expect(server.getAccount().progress['freeze-card'].currentStep).toBe(3);
});

test('Back from step 1 opens the overview when the step was opened from Home', async () => {
  await renderStepScreen();
  await pressButtons('Stop for now', /^Freeze a lost card/);

  await pressButtons('Back');

  expect(getButton('Resume at step 1')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the system Back button moves one step back', async () => {
    await renderStepScreen();
    await pressButtons('Continue', 'Continue');

    await pressSystemBack();

    expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
  });
}

test('Stop for now keeps the step for Home to reopen', async () => {
  await renderStepScreen();
  await pressButtons('Continue', 'Stop for now');

  await pressButtons('Freeze a lost card, Barclays, Step 2 of 6');

  expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
});

test.each([2, 4])('a burst of %d taps on Continue moves one step', async (tapCount) => {
  await renderStepScreen();

  for (let count = 0; count < tapCount; count += 1) {
    fireEvent.press(getButton('Continue'));
    await advanceTime(400);
  }

  expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
});

test("a double tap on Finish does not press the next screen's button", async () => {
  await renderStepScreen(createDevice(buildGuide({ stepCount: 1 })));

  fireEvent.press(getButton('Finish'));
  await advanceTime(400);
  await pressButtons('Back to home');

  expect(getHeading('You finished')).toBeOnTheScreen();
});

test('Continue makes only the progress write and its event', async () => {
  const { network } = await renderStepScreen();
  network.requests = [];

  await pressButtons('Continue');

  const routes = network.requests.map(({ route }) => route);
  expect(routes.sort()).toEqual(['POST /events', 'PUT /progress/freeze-card']);
});

test("a sync that brings another device's progress does not move the open step", async () => {
  const { server } = await renderStepScreen();
  server.getAccount().progress['freeze-card'] = buildProgress({ currentStep: 6 });

  await setAppState('active');

  expect(getHeading(/^Step 1 of 6/)).toBeOnTheScreen();
});

test('the display is kept awake on Step', async () => {
  const device = await renderStepScreen();

  expect(device.isKeptAwake).toBe(true);
});

test('the display is not kept awake after leaving Step', async () => {
  const device = await renderStepScreen();

  await pressButtons('Stop for now');

  expect(device.isKeptAwake).toBe(false);
});

test('the website button names the host and opens linkUrl', async () => {
  const linkUrl = 'https://www.gov.uk/check-mot-status';
  await renderStepScreen(createDevice(buildGuide({ step: { linkUrl } })));

  await pressButtons('Open the website gov.uk');

  expect(Linking.openURL).toHaveBeenCalledWith(linkUrl);
});

test.each([true, false])(
  'the warning strip follows passwordWarning %s',
  async (passwordWarning) => {
    await renderStepScreen(createDevice(buildGuide({ step: { passwordWarning } })));

    expect(screen.queryByText(/^Never type passwords here/) !== null).toBe(passwordWarning);
  },
);
