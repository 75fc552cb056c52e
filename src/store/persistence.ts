import { type GenericSchema, parse } from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { DeviceServices } from '../services/device/types';

export type PersistedStore<State> = StoreApi<State> & {
  persist: { rehydrate(): Promise<void> | void };
};

interface PersistenceOptions<State> {
  key: string;
  version: number;
  schema: GenericSchema<State>;
  initialState: State;
  /** Replaces `initialState` when a value is stored but cannot be read. */
  recoveryState?: State;
}

/** A failed read costs this store's value, and a failed write leaves the state in memory only. */
export function createPersistedStore<State extends object>(
  device: DeviceServices,
  { key, version, schema, initialState, recoveryState }: PersistenceOptions<State>,
): PersistedStore<State> {
  const { keyValueStorage } = device;
  const store: PersistedStore<State> = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (name) => keyValueStorage.getItem(name),
        removeItem: (name) => keyValueStorage.removeItem(name),
        setItem: (name, value) =>
          keyValueStorage
            .setItem(name, value)
            .catch((error) => device.logError(`Writing storage key ${name} failed`, error)),
      })),
      merge: (storedState, state) =>
        storedState === undefined ? state : parse(schema, storedState),
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          device.logError(`Reading storage key ${key} failed`, error);
        }
        if (error && recoveryState) {
          store.setState(recoveryState);
        }
      },
    }),
  );
  return store;
}

export function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}
