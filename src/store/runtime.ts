import type { StoreApi } from 'zustand';

import type { DeviceServices } from '../services/device/types';
import type { HttpClient } from '../services/http.client';
import type { Settings } from '../types/api';
import type { AskHistoryState } from './askHistory.store';
import type { CatalogueState } from './catalogue.store';
import type { ConnectionState } from './connection.store';
import type { CredentialsState } from './credentials.store';
import type { GuideCacheState } from './guideCache.store';
import type { ImagesState } from './images.store';
import type { LoadedGuidesState } from './loadedGuides.store';
import type { MemberGuidesState } from './memberGuides.store';
import type { PendingChangesState } from './pendingChanges.store';
import type { PersistedStore } from './persistence';
import type { PressLockState } from './pressLock.store';
import type { SessionState } from './session.store';
import type { UsageEventsState } from './usageEvents.store';

export interface AppStores {
  session: PersistedStore<SessionState>;
  settings: PersistedStore<Settings>;
  catalogue: PersistedStore<CatalogueState>;
  memberGuides: PersistedStore<MemberGuidesState>;
  pendingChanges: PersistedStore<PendingChangesState>;
  guideCache: PersistedStore<GuideCacheState>;
  askHistory: PersistedStore<AskHistoryState>;
  usageEvents: PersistedStore<UsageEventsState>;
  connection: StoreApi<ConnectionState>;
  credentials: StoreApi<CredentialsState>;
  pressLock: StoreApi<PressLockState>;
  images: StoreApi<ImagesState>;
  loadedGuides: StoreApi<LoadedGuidesState>;
}

/** Background work. Each resolves to whether it succeeded, and retries by itself if it did not. */
export interface AppTasks {
  syncAccount(): Promise<boolean>;
  refreshCatalogue(): Promise<boolean>;
  updateGuideCache(): Promise<boolean>;
  flushUsageEvents(): Promise<boolean>;
}

/** Everything stateful in the app. Each action takes it as its first argument. */
export interface AppRuntime {
  device: DeviceServices;
  http: HttpClient;
  stores: AppStores;
  tasks: AppTasks;
}
