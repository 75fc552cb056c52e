import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { runWithPressLock } from '../store/pressLock.store';
import { useRuntime } from './useRuntime';

/** Handles Android's system Back while the screen is focused, with double-tap protection. */
export function useSystemBack(onBack: () => void): void {
  const { pressLock } = useRuntime().stores;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      runWithPressLock(pressLock, onBack);
      return true;
    });
    return () => subscription.remove();
  }, [pressLock, isFocused, onBack]);
}
