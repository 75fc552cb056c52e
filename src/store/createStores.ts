import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';

import type { DeviceServices } from '../services/device/types';
import { createGuideCache } from '../services/guideCache.service';
import { createHttpClient, type HttpClient } from '../services/http.client';
import { createRetryingStorage } from '../services/retryingStorage';
import { applyGuideChanges } from '../utils/pendingChanges';
import { createSerialTask } from '../utils/retryingTask';
import { type AskHistoryState, createAskHistoryStore } from './askHistory.store';
import { type CatalogueState, createCatalogueStore } from './catalogue.store';
import { type ConnectionState, createConnectionStore } from './connection.store';
import { createGuidesStore, type GuidesState } from './guides.store';
import { createMemberGuidesStore, type MemberGuidesState } from './memberGuides.store';
import { deleteMigratedKeys } from './migrations';
import type { PersistedStore } from './persistence';
import { createSessionStore, type SessionState } from './session.store';
import { createSettingsStore, type SettingsState } from './settings.store';
import { createUsageEventsStore, type UsageEventsState } from './usageEvents.store';

export interface AppStores {
  connection: StoreApi<ConnectionState>;
  session: PersistedStore<SessionState>;
  settings: PersistedStore<SettingsState>;
  catalogue: PersistedStore<CatalogueState>;
  guides: PersistedStore<GuidesState>;
  memberGuides: PersistedStore<MemberGuidesState>;
  usageEvents: PersistedStore<UsageEventsState>;
  askHistory: PersistedStore<AskHistoryState>;
  /** For public requests whose results no store keeps. */
  http: HttpClient;
  /** Reads device storage, once. Resolves to false if it is unreadable, and can then be retried. */
  loadStores(): Promise<boolean>;
  /** Refreshes now, on reconnect and on foreground. Returns the function that unsubscribes. */
  startSync(): () => void;
}

export function createStores(device: DeviceServices): AppStores {
  const { logError, networkMonitor } = device;
  const storage = createRetryingStorage(device.keyValueStorage, logError);
  const connection = createConnectionStore();
  const { setOnline } = connection.getState();
  // On iOS, netinfo can keep reporting a stale offline state.
  const http = createHttpClient(device, () => setOnline(true));

  const session = createSessionStore({
    storage,
    logError,
    http,
    secureStorage: createRetryingStorage(device.secureStorage, logError),
    onSessionStart(memberId) {
      memberGuides.getState().switchMember(memberId);
      settings.getState().sendNonDefaultSettings();
      refreshStores();
    },
    onSessionEnd(reason) {
      if (reason === 'revoked') {
        memberGuides.getState().clearServerRecords();
      } else {
        memberGuides.getState().switchMember(null);
      }
      settings.getState().resetSettings();
      askHistory.getState().clearQueries();
      usageEvents.getState().clearEvents();
      guides.getState().clearCache();
    },
  });

  const settings = createSettingsStore({
    storage,
    logError,
    sendSettings: (values) => memberGuides.getState().sendSettings(values),
  });

  const catalogue = createCatalogueStore({
    storage,
    logError,
    http,
    onRefresh: () => void guides.getState().updateCache(),
  });

  const memberGuides: AppStores['memberGuides'] = createMemberGuidesStore({
    storage,
    logError,
    getSession: session.getState,
    recordEvent: (event) => usageEvents.getState().recordEvent(event),
    onSettingsFetch: settings.getState().applyServerSettings,
  });

  const guides: AppStores['guides'] = createGuidesStore({
    storage,
    logError,
    http,
    cache: createGuideCache(device, storage),
    isOnline: () => connection.getState().isOnline,
    getCatalogue: () => catalogue.getState().catalogue,
    getMemberGuides: () =>
      applyGuideChanges(memberGuides.getState(), memberGuides.getState().pendingChanges),
    getGuidesInUse: () => memberGuides.getState().openSteps.map((step) => step.guide),
    onCatalogueMismatch: catalogue.getState().refreshCatalogue,
  });

  const usageEvents = createUsageEventsStore({
    storage,
    logError,
    http,
    isEnabled: () => settings.getState().statsEnabled,
    // A member may have switched statistics off on another device since the last fetch.
    canSend: () =>
      connection.getState().isOnline &&
      (session.getState().member === null || !memberGuides.getState().isAccountStale),
  });

  const askHistory = createAskHistoryStore({ storage, logError });

  function refreshStores(): void {
    memberGuides.getState().markAccountStale();
    void memberGuides.getState().syncAccount();
    void catalogue.getState().refreshCatalogue();
    void session.getState().revokeOrphanedToken();
    void usageEvents.getState().sendEvents();
  }

  /** Must follow loading, because these listeners write to stores. */
  function connectStores(): void {
    settings.subscribe(({ statsEnabled }) => {
      if (!statsEnabled) {
        usageEvents.getState().clearEvents();
      }
    });
    memberGuides.subscribe(({ savedGuides, isAccountStale }, previousState) => {
      if (savedGuides !== previousState.savedGuides) {
        void guides.getState().updateCache();
      }
      if (previousState.isAccountStale && !isAccountStale) {
        void usageEvents.getState().sendEvents();
      }
    });
    connection.subscribe(({ isOnline }, previousState) => {
      if (isOnline && !previousState.isOnline) {
        refreshStores();
      }
    });
    networkMonitor.subscribe(setOnline);
  }

  let isLoaded = false;

  async function loadStores(): Promise<boolean> {
    if (isLoaded) {
      return true;
    }
    try {
      await Promise.all([
        guides.loadState().then(guides.getState().loadCacheIndex),
        ...[session, settings, memberGuides, usageEvents, askHistory].map((store) =>
          store.loadState(),
        ),
        // An unreadable catalogue is downloaded again.
        catalogue.loadState().catch((error) => logError('Loading the catalogue failed', error)),
      ]);
    } catch (error) {
      logError('Loading the stores failed', error);
      return false;
    }
    isLoaded = true;
    connectStores();
    session.getState().clearStaleSignInAttempt();
    void deleteMigratedKeys(storage);
    return true;
  }

  function startSync(): () => void {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        networkMonitor
          .refreshStatus()
          .catch((error) => logError('Refreshing the network status failed', error));
        refreshStores();
      }
    });
    refreshStores();
    return () => subscription.remove();
  }

  const stores = {
    connection,
    session,
    settings,
    catalogue,
    guides,
    memberGuides,
    usageEvents,
    askHistory,
  };
  return { ...stores, http, loadStores: createSerialTask(loadStores), startSync };
}
