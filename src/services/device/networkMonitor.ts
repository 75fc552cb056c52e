import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

export function createNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a Google server on iOS. Without that check,
  // `isInternetReachable` is always false there, so only `isConnected` is used.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    refreshStatus: refresh,
  };
}
