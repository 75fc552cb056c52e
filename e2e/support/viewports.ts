export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** A 390 by 844 iPhone less its safe-area insets, which the preview lacks. */
export const SAFE_AREA_VIEWPORT = { width: 390, height: 844 - 47 - 34 };
