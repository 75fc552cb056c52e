import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppStateListener } from './useAppStateListener';

/** True once the app has been in the background on this focused screen, until `stepId` changes. */
export function useHasReturned(stepId: string): boolean {
  const isFocused = useIsFocused();
  const wasInBackgroundRef = useRef(false);
  const [returnedStepId, setReturnedStepId] = useState<string | null>(null);
  if (returnedStepId !== null && returnedStepId !== stepId) {
    setReturnedStepId(null);
  }

  useAppStateListener('background', () => {
    wasInBackgroundRef.current = isFocused;
  });
  // The step is read on returning, because the notification can change it in the background.
  useAppStateListener('active', () => {
    if (wasInBackgroundRef.current) {
      setReturnedStepId(stepId);
    }
    wasInBackgroundRef.current = false;
  });

  return returnedStepId === stepId;
}
