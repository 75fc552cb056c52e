/** The camera, quick settings and other system screens. */
export const SYSTEM_BLOCKS = {};
