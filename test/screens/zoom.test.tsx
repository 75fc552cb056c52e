import { act, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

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

beforeEach(async () => {
  await renderStepScreen();
  await pressButtons(/Enlarge$/);
  emitLayout('zoom-viewport', 390, 600);
});

test('has a gesture root of its own inside that of the app', () => {
  expect(screen.UNSAFE_getAllByType(GestureHandlerRootView)).toHaveLength(2);
});

test('a pinch scales the image', async () => {
  await performGesture('zoom-pinch', { scale: 1 }, { scale: 2 });

  expect(getTransform().scale).toBe(2);
});

test('a double tap scales the image', async () => {
  await performGesture('zoom-double-tap', { x: 195, y: 300 });

  expect(getTransform().scale).toBe(2.5);
});

test("a pan stops at the image's edge", async () => {
  await performGesture('zoom-pinch', { scale: 1 }, { scale: 2 });

  await performGesture('zoom-pan', { translationY: 0 }, { translationY: -5_000 });

  expect(getTransform().translateY).toBeCloseTo(-300);
});

test('Bigger scales the image', async () => {
  await pressButtons('Bigger');

  expect(getTransform().scale).toBe(1.6);
});

test('Smaller returns to the whole image', async () => {
  await pressButtons('Bigger', 'Bigger', 'Smaller', 'Smaller');

  expect(getTransform().scale).toBe(1);
});

test('Up reveals a third of a viewport above', async () => {
  await pressButtons('Bigger');
  const initialOffset = getTransform().translateY;

  await pressButtons('Up');

  expect(getTransform().translateY).toBeCloseTo(initialOffset + 200);
});
