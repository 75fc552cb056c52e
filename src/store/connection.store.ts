import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>((set) => ({
    isOnline: true,
    setOnline: (isOnline) => set({ isOnline }),
  }));
}
