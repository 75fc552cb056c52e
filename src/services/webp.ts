import { ApiError } from './apiError';

/** Throws an `offline` ApiError for other content with status 200, such as a maintenance page. */
export function assertWebp(bytes: Uint8Array): void {
  if (String.fromCharCode(...bytes.subarray(8, 12)) !== 'WEBP') {
    throw new ApiError('offline');
  }
}
