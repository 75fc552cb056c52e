import * as v from 'valibot';
import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

import type { LogError } from '../services/device/types';
import { type RetryingStorage, StorageReadError } from '../services/retryingStorage';
import { getFormatVersion, migrateValue, type Migration } from '../utils/migrateValue';

export interface StorageDependencies {
  storage: RetryingStorage;
  logError: LogError;
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Reads the stored state. Rejects with a StorageReadError, and logs a corrupt value. */
  loadState(): Promise<void>;
}

interface StoredFormat<Stored> {
  key: string;
  /** Its keys are the fields that are stored. */
  schema: v.GenericSchema<unknown, Stored> & { entries: object };
  migrations?: Migration[];
  /** Overrides the initial state if the stored value is corrupt. */
  fallbackState?: Partial<Stored>;
}

/** Skips the write if only fields that are not stored have changed. */
function createStateStorage(storage: RetryingStorage): PersistStorage<unknown> {
  let lastState: unknown;
  return {
    getItem: async (key) => JSON.parse((await storage.readValue(key)) ?? 'null'),
    removeItem: (key) => storage.writeValue(key, null),
    setItem(key, value) {
      if (!shallow(value.state, lastState)) {
        lastState = value.state;
        storage.writeValue(key, JSON.stringify(value));
      }
    },
  };
}

export function createPersistedStore<State extends object>(
  { storage, logError }: StorageDependencies,
  { key, schema, migrations = [], fallbackState = {} }: StoredFormat<Partial<State>>,
  createState: StateCreator<State>,
): PersistedStore<State> {
  let loadError: unknown;

  const store = createStore<State>()(
    persist(createState, {
      name: key,
      version: getFormatVersion(migrations),
      storage: createStateStorage(storage),
      skipHydration: true,
      migrate: (storedState, version) => migrateValue(storedState, version, migrations),
      partialize: (state) =>
        Object.fromEntries(Object.entries(state).filter(([name]) => name in schema.entries)),
      merge: (storedState, state) =>
        storedState === undefined ? state : { ...state, ...v.parse(schema, storedState) },
      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );

  async function loadState(): Promise<void> {
    await store.persist.rehydrate();
    if (loadError instanceof StorageReadError) {
      throw loadError;
    }
    if (loadError) {
      logError(`The value of storage key ${key} is corrupt`, loadError);
      store.setState(fallbackState);
    }
  }

  return { ...store, loadState };
}
