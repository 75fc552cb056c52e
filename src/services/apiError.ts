import type { ErrorBody } from '../types/api';
import type { LogError } from './device/types';

/** `offline` means that the API did not answer: no response arrived, or one that is not the API's. */
export type ErrorCode = ErrorBody['code'] | 'offline';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly retryAfterSeconds = 0,
  ) {
    super(`API request failed with code=${code}`);
  }
}

export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** An error as screens show it. `unexpected` is any error other than an ApiError. */
export interface Failure {
  code: ErrorCode | 'unexpected';
  retryAfterSeconds: number;
}

/** Logs `error` unless it is an ApiError, and returns it as a Failure. */
export function reportFailure(logError: LogError, operation: string, error: unknown): Failure {
  if (error instanceof ApiError) {
    return error;
  }
  logError(`${operation} failed`, error);
  return { code: 'unexpected', retryAfterSeconds: 0 };
}
