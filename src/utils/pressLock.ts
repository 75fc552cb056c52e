/** A press within this time of the previous one is ignored. It covers a slow double tap. */
export const PRESS_LOCK_MS = 600;
