import * as v from 'valibot';

import { type Failure, reportFailure } from '../services/apiError';
import { fetchCatalogue } from '../services/catalogue.service';
import type { HttpClient } from '../services/http.client';
import { catalogueSchema } from '../types/apiSchemas';
import { createRetryingTask, type RetryingTask } from '../utils/retryingTask';
import { createPersistedStore, type PersistedStore, type StorageDependencies } from './persistence';

const schema = v.object({ catalogue: v.nullable(catalogueSchema), etag: v.string() });

type StoredState = v.InferOutput<typeof schema>;

export interface CatalogueState extends StoredState {
  /** The failure of the latest refresh. */
  failure: Failure | null;
  refreshCatalogue: RetryingTask;
  /** Clears `failure` first, so that screens show their loading state. */
  retryRefresh(): void;
}

interface CatalogueDependencies extends StorageDependencies {
  http: HttpClient;
  onRefresh(): void;
}

export function createCatalogueStore(
  dependencies: CatalogueDependencies,
): PersistedStore<CatalogueState> {
  const { http, logError, onRefresh } = dependencies;
  const format = { key: 'catalogue', schema };

  return createPersistedStore<CatalogueState>(dependencies, format, (set, get) => {
    async function downloadCatalogue(): Promise<void> {
      const document = await fetchCatalogue(http, get().etag);
      if (document) {
        set({ catalogue: document.body, etag: document.etag });
      }
      if (get().failure) {
        set({ failure: null });
      }
      onRefresh();
    }

    return {
      catalogue: null,
      etag: '',
      failure: null,

      refreshCatalogue: createRetryingTask(downloadCatalogue, (error) =>
        set({ failure: reportFailure(logError, 'Refreshing the catalogue', error) }),
      ),

      retryRefresh() {
        set({ failure: null });
        void get().refreshCatalogue();
      },
    };
  });
}
