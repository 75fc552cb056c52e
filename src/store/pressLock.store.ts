import { createStore, type StoreApi } from 'zustand';

/** Long enough to cover a slow double tap and a screen transition. */
export const PRESS_LOCK_MS = 600;

export interface PressLockState {
  isLocked: boolean;
  unlockTimer?: ReturnType<typeof setTimeout>;
}

export function createPressLockStore(): StoreApi<PressLockState> {
  return createStore<PressLockState>(() => ({ isLocked: false }));
}

/** An ignored tap also restarts the lock, so that a burst of tremor taps counts as one. */
export function restartPressLock(store: StoreApi<PressLockState>): void {
  clearTimeout(store.getState().unlockTimer);
  const unlockTimer = setTimeout(() => store.setState({ isLocked: false }), PRESS_LOCK_MS);
  store.setState({ isLocked: true, unlockTimer });
}

/** One lock for the whole app, so that a second tap cannot reach the next screen's button. */
export function runWithPressLock(store: StoreApi<PressLockState>, onPress: () => void): void {
  const wasLocked = store.getState().isLocked;
  restartPressLock(store);
  if (!wasLocked) {
    onPress();
  }
}
