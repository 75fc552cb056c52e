import { AppState } from 'react-native';

import { resetStore } from '../persistence';
import type { AppRuntime } from '../runtime';
import { rebuildCacheIndex } from './cacheIndex';
import { loadStoredFileNames } from './images';
import { clearStaleSignInAttempt } from './signIn';
import { deleteToken } from './token';

/** Reads everything that the first screen needs from the device. Never rejects. */
export async function hydrateRuntime(runtime: AppRuntime): Promise<void> {
  const persistedStores = Object.values({ ...runtime.stores }).filter(
    (store) => 'persist' in store,
  );
  await Promise.all([
    ...persistedStores.map((store) => store.persist.rehydrate()),
    loadStoredFileNames(runtime),
  ]);
  if (runtime.stores.guideCache.getState().entries.length === 0) {
    await rebuildCacheIndex(runtime);
  }
  clearStaleSignInAttempt(runtime);
  // These outlive the member if the session value is corrupt, and the iOS keychain a reinstall.
  if (runtime.stores.session.getState().member === null) {
    resetStore(runtime.stores.memberGuides);
    void deleteToken(runtime);
  }
}

function runBackgroundTasks({ tasks }: AppRuntime): void {
  void tasks.refreshCatalogue();
  void tasks.syncAccount();
  void tasks.flushUsageEvents();
}

/** Runs the tasks now, on reconnect and on foreground. Returns the function that unsubscribes. */
export function startBackgroundTasks(runtime: AppRuntime): () => void {
  const { device, stores } = runtime;
  const unsubscribeFromNetwork = device.networkMonitor.subscribe((isOnline) => {
    const isReconnect = isOnline && !stores.connection.getState().isOnline;
    stores.connection.setState({ isOnline });
    if (isReconnect) {
      runBackgroundTasks(runtime);
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      // netinfo can report a stale offline state after the background.
      device.networkMonitor
        .refreshStatus()
        .catch((error) => device.logError('Refreshing the network status failed', error));
      runBackgroundTasks(runtime);
    }
  });
  runBackgroundTasks(runtime);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
