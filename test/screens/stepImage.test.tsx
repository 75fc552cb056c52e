import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { emitLayout, getButton, pressButtons } from '../support/interactions';
import { renderApp, renderStepScreen } from '../support/renderApp';

function getImageProps(testId) {
  return within(screen.getByTestId(testId)).UNSAFE_getByType(Image).props;
}

function queryHighlight() {
  return screen.queryByTestId('highlight', { includeHiddenElements: true });
}

test('is labelled with imageAlt', async () => {
  await renderStepScreen();

  expect(getButton('Description 1. Enlarge')).toBeOnTheScreen();
});

test('draws the highlight in the middle of the crop', async () => {
  await renderStepScreen();

  emitLayout('image-viewport', 356, 200);

  const { y, height } = queryHighlight().props;
  expect(y + height / 2).toBeCloseTo(100);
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

    expect(getImageProps('step-image').source).toContain('freeze-card.1.webp');
  });

  test('Continue shows the next image', async () => {
    await pressButtons('Continue');

    expect(getImageProps('step-image').source).toContain('freeze-card.2.webp');
  });
});
