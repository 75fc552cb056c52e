import { screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import {
  advanceTime,
  getHeading,
  pressButtons,
  pressControl,
  setAppState,
  setOnline,
} from '../support/interactions';
import { GUIDE_PATH, OFFLINE_MESSAGE, renderApp, renderStepScreen } from '../support/renderApp';

test('reopens at step 3 after being killed there while offline', async () => {
  const device = await renderStepScreen();
  await setOnline(device, false);
  await pressButtons('Continue', 'Continue');

  await renderApp(device);
  await pressButtons(/^Freeze a lost card/);

  expect(getHeading(/^Step 3 of 6/)).toBeOnTheScreen();
});

test('an uncached guide shows the offline message until reconnect', async () => {
  const device = await renderApp();
  await setOnline(device, false);
  await pressButtons(/^Barclays/, /^Freeze a lost card/);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  await setOnline(device, true);

  expect(screen.getByText('Works offline')).toBeOnTheScreen();
});

describe('a download cut off half way', () => {
  let device;

  beforeEach(async () => {
    device = createDevice();
    device.imageStorage.failingFileNames.add('freeze-card.4.webp');
    await renderApp(device, GUIDE_PATH);
  });

  test('is not labelled as cached', () => {
    expect(screen.queryByText('Works offline')).toBeNull();
  });

  test('is completed by a retry', async () => {
    device.imageStorage.failingFileNames.clear();

    await advanceTime(60_000);

    expect(screen.getByText('Works offline')).toBeOnTheScreen();
  });
});

describe('a saved guide in progress that is withdrawn', () => {
  let device;

  beforeEach(async () => {
    device = await renderStepScreen();
    await pressButtons('Back', 'Save', 'Back');
    device.server.guides = [buildGuide({ slug: 'other', title: 'Other guide' })];
    await setAppState('active');
  });

  test('is labelled as unavailable in both lists', () => {
    expect(screen.getAllByText('No longer available')).toHaveLength(2);
  });

  test('is deleted from the cache', () => {
    expect(device.imageStorage.countStepImages('freeze-card')).toBe(0);
  });

  test('can be removed from both lists', async () => {
    for (const button of screen.getAllByRole('button', { name: 'Remove Freeze a lost card' })) {
      await pressControl(button);
    }

    const { progress, saved } = device.server.getAccount();
    expect([progress, saved]).toEqual([{}, {}]);
  });
});
