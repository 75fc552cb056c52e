import { useStore } from 'zustand';

import { useStores } from './useStores';

export function useIsOnline(): boolean {
  return useStore(useStores().connection, (state) => state.isOnline);
}
