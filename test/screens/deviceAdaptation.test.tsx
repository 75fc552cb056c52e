import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenStackItem } from 'react-native-screens';

import { advanceTime, getButton, pressButtons } from '../support/interactions';
import { renderApp, renderStepScreen } from '../support/renderApp';

function listAncestorStyles({ parent }) {
  return parent ? [StyleSheet.flatten(parent.props.style), ...listAncestorStyles(parent)] : [];
}

test.each([
  ['Back', { paddingTop: 47 }],
  ['Continue', { paddingBottom: 34 }],
])('%s is clear of the safe-area inset', async (buttonName, expectedStyle) => {
  useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });

  await renderStepScreen();

  const styles = listAncestorStyles(getButton(buttonName));
  expect(styles).toContainEqual(expect.objectContaining(expectedStyle));
});

test('reduced motion turns off screen transitions', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await renderApp();

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe('none');
});

test('a field scrolls to the top when the keyboard opens', async () => {
  await renderApp();
  await pressButtons('Settings', 'Sign in');
  fireEvent(screen.getByText('UK mobile number'), 'layout', {
    nativeEvent: { layout: { y: 200 } },
  });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));
  await advanceTime(100);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200, animated: false });
});

test('a change of display size mounts text again', async () => {
  await renderApp();
  const initialText = screen.getByText('Topics');

  act(() => Dimensions.set({ window: { width: 360, height: 780, scale: 3.25, fontScale: 1 } }));

  expect(screen.getByText('Topics') === initialText).toBe(false);
});
