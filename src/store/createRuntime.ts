import type { DeviceServices } from '../services/device/types';
import { createHttpClient, getErrorCode } from '../services/http.client';
import { createRetryingTask } from '../utils/retryingTask';
import { refreshCatalogue } from './actions/catalogue';
import { updateGuideCache } from './actions/guideCache';
import { syncAccount } from './actions/sync';
import { flushUsageEvents } from './actions/usageEvents';
import { createAskHistoryStore } from './askHistory.store';
import { createCatalogueStore } from './catalogue.store';
import { createConnectionStore } from './connection.store';
import { createCredentialsStore } from './credentials.store';
import { createGuideCacheStore } from './guideCache.store';
import { createImagesStore } from './images.store';
import { createLoadedGuidesStore } from './loadedGuides.store';
import { createMemberGuidesStore } from './memberGuides.store';
import { createPendingChangesStore } from './pendingChanges.store';
import { createPressLockStore } from './pressLock.store';
import type { AppRuntime } from './runtime';
import { createSessionStore } from './session.store';
import { createSettingsStore } from './settings.store';
import { createUsageEventsStore } from './usageEvents.store';

export function createRuntime(device: DeviceServices): AppRuntime {
  function createTask(action: (runtime: AppRuntime) => Promise<void>): () => Promise<boolean> {
    return createRetryingTask(async () => {
      try {
        await action(runtime);
        return true;
      } catch (error) {
        if (getErrorCode(error) !== 'offline') {
          device.logError(`Task ${action.name} failed`, error);
        }
        return false;
      }
    });
  }

  const runtime: AppRuntime = {
    device,
    http: createHttpClient(device),
    stores: {
      session: createSessionStore(device),
      settings: createSettingsStore(device),
      catalogue: createCatalogueStore(device),
      memberGuides: createMemberGuidesStore(device),
      pendingChanges: createPendingChangesStore(device),
      guideCache: createGuideCacheStore(device),
      askHistory: createAskHistoryStore(device),
      usageEvents: createUsageEventsStore(device),
      connection: createConnectionStore(),
      credentials: createCredentialsStore(),
      pressLock: createPressLockStore(),
      images: createImagesStore(),
      loadedGuides: createLoadedGuidesStore(),
    },
    tasks: {
      syncAccount: createTask(syncAccount),
      refreshCatalogue: createTask(refreshCatalogue),
      updateGuideCache: createTask(updateGuideCache),
      flushUsageEvents: createTask(flushUsageEvents),
    },
  };
  return runtime;
}
