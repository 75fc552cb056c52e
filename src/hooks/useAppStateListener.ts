import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateListener(targetState: AppStateStatus, onEnter: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === targetState) {
        onEnter();
      }
    });
    return () => subscription.remove();
  }, [targetState, onEnter]);
}
