import { AppState, DeviceEventEmitter, Dimensions, Linking, View } from 'react-native';

import { assertNoUnexpectedErrors } from './loggedErrors';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

jest.mock('expo-intent-launcher', () => ({
  getApplicationIconAsync: jest.fn(),
  openApplication: jest.fn(),
}));

// React captures a stack for each element that it creates, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 15;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  // React Native's own mocks discard these listeners.
  for (const module of [AppState, Linking]) {
    module.addEventListener = (eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener);
  }
  View.prototype.getBoundingClientRect = () => ({ top: 0, bottom: 0, height: 0 });
  AppState.currentState = 'active';
  Linking.openURL = jest.fn(async () => {});
});

afterEach(() => {
  jest.clearAllTimers();
  DeviceEventEmitter.removeAllListeners('change');
  assertNoUnexpectedErrors();
});
