import { createContext, useContext } from 'react';

/** Runs `onPress` unless the lock is held, and holds the lock for PRESS_LOCK_MS in either case. */
export type PressGuard = (onPress?: () => void) => void;

export const PressGuardContext = createContext<PressGuard>((onPress) => onPress?.());

export const IsPressLockedContext = createContext(false);

export function usePressGuard(): PressGuard {
  return useContext(PressGuardContext);
}

export function useIsPressLocked(): boolean {
  return useContext(IsPressLockedContext);
}
