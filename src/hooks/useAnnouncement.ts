import { useEffect } from 'react';

import { useDevice } from './useDevice';

/** Has a screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null, isUrgent = false): void {
  const { announceText } = useDevice();
  useEffect(() => {
    if (message) {
      announceText(message, isUrgent);
    }
  }, [announceText, message, isUrgent]);
}
