import { type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from 'react';

import { IsPressLockedContext, type PressGuard, PressGuardContext } from '../../hooks/usePressLock';
import { PRESS_LOCK_MS } from '../../utils/pressLock';

/** One lock serves the whole app, so that a second tap cannot reach the next screen's button. */
export function PressLockProvider({ children }: PropsWithChildren): ReactNode {
  const [isLocked, setIsLocked] = useState(false);
  const unlockTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const guardPress = useCallback<PressGuard>((onPress) => {
    const wasLocked = unlockTimerRef.current !== undefined;
    // An ignored tap also restarts the timer, so that a burst of taps counts as one.
    clearTimeout(unlockTimerRef.current);
    unlockTimerRef.current = setTimeout(() => {
      unlockTimerRef.current = undefined;
      setIsLocked(false);
    }, PRESS_LOCK_MS);
    setIsLocked(true);
    if (!wasLocked) {
      onPress?.();
    }
  }, []);

  return (
    <PressGuardContext value={guardPress}>
      <IsPressLockedContext value={isLocked}>{children}</IsPressLockedContext>
    </PressGuardContext>
  );
}
