export const API_PORT = '23200';
export const PREVIEW_PORT = '23201';
export const API_ORIGIN = `http://localhost:${API_PORT}`;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
