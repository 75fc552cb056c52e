import { useStore } from 'zustand';

import type { AskHistoryState } from '../store/askHistory.store';
import { useStores } from './useStores';

export function useAskHistory(): AskHistoryState {
  return useStore(useStores().askHistory);
}
