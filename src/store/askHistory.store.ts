import * as v from 'valibot';

import { isQueryStorable } from '../utils/queryHistory';
import { migrateAskHistoryToVersion2 } from './migrations';
import { createPersistedStore, type PersistedStore, type StorageDependencies } from './persistence';

const MAX_HISTORY_LENGTH = 5;

const schema = v.object({
  /** Newest first. */
  queries: v.array(
    v.object({ text: v.string(), resultGuideIds: v.array(v.string()), createdAt: v.string() }),
  ),
});

type StoredState = v.InferOutput<typeof schema>;

export interface AskHistoryState extends StoredState {
  addQuery(text: string, resultGuideIds: string[]): void;
  clearQueries(): void;
}

export function createAskHistoryStore(
  dependencies: StorageDependencies,
): PersistedStore<AskHistoryState> {
  const format = { key: 'askHistory', schema, migrations: [migrateAskHistoryToVersion2] };
  return createPersistedStore<AskHistoryState>(dependencies, format, (set, get) => ({
    queries: [],

    addQuery(text, resultGuideIds) {
      if (isQueryStorable(text)) {
        const query = { text, resultGuideIds, createdAt: new Date().toISOString() };
        const otherQueries = get().queries.filter((other) => other.text !== text);
        set({ queries: [query, ...otherQueries].slice(0, MAX_HISTORY_LENGTH) });
      }
    },

    clearQueries: () => set({ queries: [] }),
  }));
}
