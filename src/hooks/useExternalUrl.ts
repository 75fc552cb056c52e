import { useState } from 'react';
import { Linking } from 'react-native';

/** Opens `url` in another app. That fails when there is none, such as a dialler on a tablet. */
export function useExternalUrl(url: string): { hasFailed: boolean; openUrl(): void } {
  const [hasFailed, setHasFailed] = useState(false);

  function openUrl(): void {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return { hasFailed, openUrl };
}
