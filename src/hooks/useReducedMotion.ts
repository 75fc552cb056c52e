import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Unlike Reanimated's hook, this follows changes made while the app is running. */
export function useReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
