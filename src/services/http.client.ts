import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';

import type { Schemas } from '../types/api';
import { runWithTimeout } from '../utils/timeout';
import type { DeviceServices } from './device/types';

const REQUEST_TIMEOUT_MS = 8_000;

/** `offline` is any request without a response: Android cannot tell a timeout from the rest. */
export type ErrorCode = Schemas['Error']['code'] | 'offline';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly retryAfterSeconds = 0,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'server_error';
}

/** True if sending the same request again cannot succeed. */
export function isPermanentRejection(error: unknown): boolean {
  return ['validation_error', 'guide_not_found', 'not_found'].includes(getErrorCode(error));
}

/** Rejects with an ApiError. */
export type HttpClient = <Body>(config: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Schemas['Error'] | undefined>(error) || !error.response) {
    return new ApiError('offline');
  }
  const { data, headers } = error.response;
  return new ApiError(data?.code ?? 'server_error', Number(headers['retry-after'] ?? 0));
}

export function createHttpClient(device: DeviceServices): HttpClient {
  const client = create({ baseURL: device.config.apiOrigin, adapter: device.httpAdapter });
  return async ({ timeout = REQUEST_TIMEOUT_MS, ...config }) => {
    try {
      // A signal rather than axios's `timeout`, which on iOS may limit idle time only.
      return await runWithTimeout(timeout, (signal) => client.request({ ...config, signal }));
    } catch (error) {
      throw convertToApiError(error);
    }
  };
}

export function authorizeClient(http: HttpClient, token: string): HttpClient {
  return (config) => http({ ...config, headers: { Authorization: `Bearer ${token}` } });
}
