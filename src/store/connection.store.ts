import { createStore, type StoreApi } from 'zustand';

import type { ErrorCode } from '../services/http.client';

export interface ConnectionState {
  isOnline: boolean;
  catalogueErrorCode: ErrorCode | null;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    isOnline: true,
    catalogueErrorCode: null,
  }));
}
