import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDevice } from './useDevice';

/** Keeps the display on while the screen is focused, rather than while it is mounted. */
export function useKeepAwake(): void {
  const device = useDevice();
  useFocusEffect(
    useCallback(() => {
      function setKeepAwake(isEnabled: boolean): void {
        device
          .setKeepAwake(isEnabled)
          .catch((error) => device.logError(`Setting keep-awake to ${isEnabled} failed`, error));
      }
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [device]),
  );
}
