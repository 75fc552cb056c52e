import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useDevice } from './useDevice';

// A screen reader ignores a focus request that arrives during a screen transition.
const FOCUS_DELAY_MS = 500;

/** Moves screen-reader focus to the returned ref when `isEnabled` and the screen is focused. */
export function useAccessibilityFocus(isEnabled = true): RefObject<View | null> {
  const device = useDevice();
  const isScreenFocused = useIsFocused();
  const elementRef = useRef<View>(null);

  useEffect(() => {
    if (!isEnabled || !isScreenFocused) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (elementRef.current) {
        device.setAccessibilityFocus(elementRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, isEnabled, isScreenFocused]);

  return elementRef;
}
