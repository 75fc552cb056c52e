import { useCallback, useEffect, useState } from 'react';

import type { Guide, TargetApp } from '../types/api';
import { useAppStateListener } from './useAppStateListener';
import { useDevice } from './useDevice';

/** Returns the guide's target app if this device can open it, and otherwise null. */
export function useOpenableApp({ targetApp }: Guide): TargetApp | null {
  const { appLauncher } = useDevice();
  const [canOpen, setCanOpen] = useState(false);

  const checkApp = useCallback(() => {
    if (targetApp) {
      void appLauncher.canOpenApp(targetApp).then(setCanOpen);
    }
  }, [appLauncher, targetApp]);

  useEffect(checkApp, [checkApp]);
  // The app may have been installed while Tapalong was in the background.
  useAppStateListener('active', checkApp);

  return canOpen ? targetApp : null;
}
