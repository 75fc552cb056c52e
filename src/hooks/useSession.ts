import { useStore } from 'zustand';

import type { SessionState } from '../store/session.store';
import { useRuntime } from './useRuntime';

export function useSession(): SessionState {
  return useStore(useRuntime().stores.session);
}
