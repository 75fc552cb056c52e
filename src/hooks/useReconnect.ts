import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

export function useReconnect(onReconnect: () => void): void {
  const { connection } = useRuntime().stores;
  useEffect(
    () =>
      connection.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) {
          onReconnect();
        }
      }),
    [connection, onReconnect],
  );
}
