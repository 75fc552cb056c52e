import { createStore, type StoreApi } from 'zustand';

import type { Schemas } from '../types/api';

export interface CredentialsState {
  /** The response to a code verified since launch. It also covers a failed keychain write. */
  verifiedSession: Schemas['Session'] | null;
}

export function createCredentialsStore(): StoreApi<CredentialsState> {
  return createStore<CredentialsState>(() => ({ verifiedSession: null }));
}
