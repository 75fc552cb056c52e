import { createStore, type StoreApi } from 'zustand';

/** Long enough to cover a slow double tap and a screen transition. */
export const PRESS_LOCK_MS = 600;

export interface PressLockState {
  isLocked: boolean;
}

export function createPressLockStore(): StoreApi<PressLockState> {
  return createStore<PressLockState>(() => ({ isLocked: false }));
}

/** One lock for the whole app, so that a second tap cannot reach the next screen's button. */
export function runWithPressLock(store: StoreApi<PressLockState>, onPress: () => void): void {
  if (store.getState().isLocked) {
    return;
  }
  store.setState({ isLocked: true });
  setTimeout(() => store.setState({ isLocked: false }), PRESS_LOCK_MS);
  onPress();
}
