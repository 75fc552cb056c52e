import { useEffect } from 'react';

import { useStores } from './useStores';

export function useReconnect(onReconnect: () => void): void {
  const { connection } = useStores();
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
