import { screen } from '@testing-library/react-native';

import { createDevice } from '../support/FakeDevice';
import { advanceTime, getHeading, pressButtons, setOnline } from '../support/interactions';
import { GUIDE_PATH, OFFLINE_MESSAGE, renderApp, renderStepScreen } from '../support/renderApp';

test('reopens at step 3 after being killed there while offline', async () => {
  const device = await renderStepScreen();
  await setOnline(device, false);
  await pressButtons('Continue', 'Continue');

  await renderApp(device);
  await pressButtons(/^Freeze a lost card/);

  expect(getHeading(/^Step 3 of 6/)).toBeOnTheScreen();
});

describe('an uncached guide opened offline', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await setOnline(device, false);
    await pressButtons(/^Barclays/, /^Freeze a lost card/);
  });

  test('shows the offline message', () => {
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('is downloaded on reconnect', async () => {
    await setOnline(device, true);

    expect(screen.getByText('Works offline')).toBeOnTheScreen();
  });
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
