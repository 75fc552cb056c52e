import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useIsOnline(): boolean {
  return useStore(useRuntime().stores.connection, (state) => state.isOnline);
}
