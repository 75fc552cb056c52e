import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SessionState } from '../store/session.store';
import { useStores } from './useStores';

export function useSession(): SessionState {
  return useStore(useStores().session);
}

/** Calls `onEnd` when `member` becomes null. */
export function useSessionEnd(onEnd: () => void): void {
  const { session } = useStores();
  useEffect(
    () =>
      session.subscribe(({ member }, previousState) => {
        if (member === null && previousState.member !== null) {
          onEnd();
        }
      }),
    [session, onEnd],
  );
}
