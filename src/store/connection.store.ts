import { createStore, type StoreApi } from 'zustand';

import type { ErrorCode } from '../services/http.client';

export interface ConnectionState {
  isOnline: boolean;
  catalogueErrorCode: ErrorCode | null;
  /** The token of a session started since launch, in case the keychain could not store it. */
  token: string | null;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    isOnline: true,
    catalogueErrorCode: null,
    token: null,
  }));
}
