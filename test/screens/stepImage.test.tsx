import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { HIGHLIGHT_MARGIN } from '../../src/utils/cropRect';
import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { advanceTime, emitLayout, getButton, pressButtons } from '../support/interactions';
import { renderApp, renderStepScreen } from '../support/renderApp';

function getImageProps(testId) {
  return within(screen.getByTestId(testId)).UNSAFE_getByType(Image).props;
}

function queryHighlight() {
  return screen.queryByTestId('highlight', { includeHiddenElements: true });
}

test('is labelled with imageAlt', async () => {
  await renderStepScreen();

  expect(
    getButton('Description 1. Drawing of the screen. Yours may differ. Enlarge'),
  ).toBeOnTheScreen();
});

test('draws the highlight at the bottom of the crop', async () => {
  await renderStepScreen();

  emitLayout('image-viewport', 356, 200);

  const { y, height } = queryHighlight().props;
  expect(y + height).toBeCloseTo(200 - HIGHLIGHT_MARGIN + 4.5);
});

test('draws no ring for a null highlight', async () => {
  await renderStepScreen(createDevice(buildGuide({ step: { highlight: null } })));

  expect(queryHighlight()).toBeNull();
});

test.each([
  ['illustration', 'Drawing of the screen'],
  ['screenshot', 'Picture of the screen'],
])('captions imageKind %s', async (imageKind, expectedText) => {
  await renderStepScreen(createDevice(buildGuide({ step: { imageKind } })));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Continue reveals the image that was already mounted', async () => {
  await renderStepScreen();
  const preloadedImage = screen.getByTestId('preloaded-image');

  await pressButtons('Continue');

  expect(screen.getByTestId('step-image') === preloadedImage).toBe(true);
});

test('uses the new path after an app update moves the documents directory', async () => {
  const device = await renderStepScreen();
  device.imageStorage.directoryUri = 'file:///moved';
  device.network.isOnline = false;

  await renderApp(device);
  await pressButtons(/^Freeze a lost card/);
  emitLayout('image-viewport', 356, 300);

  expect(getImageProps('step-image').source).toBe('file:///moved/freeze-card.1.webp');
});

test('keeps the word Drawing at the largest text size', async () => {
  const device = createDevice();
  device.fontScale = 3.571;

  await renderStepScreen(device);

  expect(within(getButton(/Enlarge$/)).getByText('Drawing')).toBeOnTheScreen();
});

describe('while an image request hangs', () => {
  beforeEach(async () => {
    const device = createDevice();
    device.imageStorage.failingFileNames.add('freeze-card.1.webp');
    await renderStepScreen(device);
  });

  test('a message replaces the highlight', () => {
    expect(screen.getByText('Getting the picture…')).toBeOnTheScreen();
    expect(queryHighlight()).toBeNull();
  });

  test('imageAlt is shown after 8 seconds', async () => {
    await advanceTime(8_000);

    expect(screen.getByText('Description 1.')).toBeOnTheScreen();
  });
});

describe('after a load error', () => {
  beforeEach(async () => {
    await renderStepScreen();
    act(() => getImageProps('step-image').onError());
  });

  test('shows imageAlt', () => {
    expect(screen.getByText('Description 1.')).toBeOnTheScreen();
  });

  test('Try again mounts the image again', async () => {
    await pressButtons('Try again');
    emitLayout('image-viewport', 356, 300);

    expect(getImageProps('step-image').source).toContain('freeze-card.1.webp');
  });

  test('Continue shows the next image', async () => {
    await pressButtons('Continue');
    emitLayout('image-viewport', 356, 300);

    expect(getImageProps('step-image').source).toContain('freeze-card.2.webp');
  });
});
