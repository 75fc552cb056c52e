import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../../src/services/device/networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("disables netinfo's requests to a third party", () => {
  createNetworkMonitor();

  const [configuration] = configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reports %j as isOnline %s', (state, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});
