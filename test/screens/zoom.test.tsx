import { act, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { advanceTime, emitLayout, pressButtons } from '../support/interactions';
import { renderStepScreen } from '../support/renderApp';

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoom-content')).transform);
}

async function performGesture(testId, ...events) {
  const activeEvents = events.map((event) => ({ state: State.ACTIVE, ...event }));
  act(() => fireGestureHandler(getByGestureTestId(testId), activeEvents));
  await advanceTime(100);
}

function countAncestors({ parent }, type) {
  return parent ? Number(parent.type === type) + countAncestors(parent, type) : 0;
}

let openingScale;

beforeEach(async () => {
  await renderStepScreen();
  await pressButtons(/Enlarge$/);
  emitLayout('zoom-viewport', 390, 600);
  await advanceTime(100);
  openingScale = getTransform().scale;
});

test.each([
  ['gesture root', GestureHandlerRootView],
  ['safe-area provider', SafeAreaProvider],
])("the image is inside a %s of the modal as well as the app's", (_name, type) => {
  expect(countAncestors(screen.getByTestId('zoom-viewport'), type)).toBe(2);
});

test('a pinch scales the image', async () => {
  await performGesture('zoom-pinch', { scale: 1 }, { scale: 2 });

  expect(getTransform().scale).toBeCloseTo(openingScale * 2);
});

test('a double tap scales the image', async () => {
  await performGesture('zoom-double-tap', { x: 195, y: 300 });

  expect(getTransform().scale).toBeCloseTo(openingScale * 2.5);
});

test('a double tap allows 500 ms and 40 points between taps', () => {
  expect(getByGestureTestId('zoom-double-tap').config).toMatchObject({
    maxDelayMs: 500,
    maxDist: 40,
  });
});

test("a pan stops at the image's edge", async () => {
  await performGesture('zoom-pan', { translationY: 0 }, { translationY: -5_000 });

  expect(getTransform().translateY).toBeCloseTo(-300 * (openingScale - 1));
});

test('Bigger scales the image', async () => {
  await pressButtons('Bigger');

  expect(getTransform().scale).toBeCloseTo(openingScale * 1.6);
});

test('Smaller reaches the whole image', async () => {
  await pressButtons('Smaller', 'Smaller');

  expect(getTransform().scale).toBe(1);
});

test('Up reveals a third of a viewport above', async () => {
  await pressButtons('Bigger');
  const initialOffset = getTransform().translateY;

  await pressButtons('Up');

  expect(getTransform().translateY).toBeCloseTo(initialOffset + 200);
});
