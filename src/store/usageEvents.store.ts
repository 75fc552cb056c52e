import * as v from 'valibot';

import { reportFailure } from '../services/apiError';
import type { HttpClient } from '../services/http.client';
import { postUsageEvent } from '../services/usageStatistics.service';
import type { UsageEvent } from '../types/api';
import { usageEventSchema } from '../types/apiSchemas';
import { createSerialTask } from '../utils/retryingTask';
import { createPersistedStore, type PersistedStore, type StorageDependencies } from './persistence';

export const MAX_QUEUED_EVENT_COUNT = 200;

const schema = v.object({ events: v.array(usageEventSchema) });

type StoredState = v.InferOutput<typeof schema>;

export interface UsageEventsState extends StoredState {
  recordEvent(event: Omit<UsageEvent, 'at'>): void;
  sendEvents(): Promise<void>;
  clearEvents(): void;
}

interface UsageEventsDependencies extends StorageDependencies {
  http: HttpClient;
  isEnabled(): boolean;
  /** Events stay queued while this is false. */
  canSend(): boolean;
}

export function createUsageEventsStore(
  dependencies: UsageEventsDependencies,
): PersistedStore<UsageEventsState> {
  const { http, logError, isEnabled, canSend } = dependencies;
  const format = { key: 'usageEvents', schema };

  return createPersistedStore<UsageEventsState>(dependencies, format, (set, get) => {
    async function sendQueuedEvents(): Promise<void> {
      const [event, ...remainingEvents] = get().events;
      if (event === undefined || !isEnabled() || !canSend()) {
        return;
      }
      // Dequeued first: the server cannot detect a duplicate, so an event is sent at most once.
      set({ events: remainingEvents });
      await postUsageEvent(http, event).then(sendQueuedEvents, (error) =>
        reportFailure(logError, `Sending event ${event.name}`, error),
      );
    }

    return {
      events: [],

      recordEvent(event) {
        if (isEnabled()) {
          const events = [...get().events, { ...event, at: new Date().toISOString() }];
          set({ events: events.slice(-MAX_QUEUED_EVENT_COUNT) });
          void get().sendEvents();
        }
      },

      sendEvents: createSerialTask(sendQueuedEvents),

      clearEvents: () => set({ events: [] }),
    };
  });
}
