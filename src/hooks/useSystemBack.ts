import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { usePressGuard } from './usePressLock';

/** Handles Android's system Back while the screen is focused, with double-tap protection. */
export function useSystemBack(onBack: () => void): void {
  const guardPress = usePressGuard();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      guardPress(onBack);
      return true;
    });
    return () => subscription.remove();
  }, [guardPress, isFocused, onBack]);
}
