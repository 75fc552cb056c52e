import { type AxiosRequestConfig, create, isAxiosError } from 'axios';
import * as v from 'valibot';

import { errorBodySchema } from '../types/apiSchemas';
import { runWithTimeout } from '../utils/timeout';
import { ApiError } from './apiError';
import type { DeviceServices } from './device/types';

const REQUEST_TIMEOUT_MS = 8_000;

/** Validates a response's status and body, and converts it to the request's result. */
export type ResponseSchema<Result> = v.GenericSchema<unknown, Result>;

/** Rejects with an ApiError unless the response matches `responseSchema`. */
export type HttpClient = <Result>(
  config: AxiosRequestConfig,
  responseSchema: ResponseSchema<Result>,
) => Promise<Result>;

export function expectBody<Body>(
  bodySchema: v.GenericSchema<unknown, Body>,
  status = 200,
): ResponseSchema<Body> {
  return v.pipe(
    v.object({ status: v.literal(status), data: v.unknown() }),
    v.transform((response) => response.data),
    bodySchema,
  );
}

export function expectNoBody(status = 204): ResponseSchema<null> {
  return v.pipe(
    v.object({ status: v.literal(status) }),
    v.transform(() => null),
  );
}

/** `onApiResponse` is called for each successful response. */
export function createHttpClient(device: DeviceServices, onApiResponse: () => void): HttpClient {
  const client = create({
    baseURL: device.config.apiOrigin,
    adapter: device.httpAdapter,
    validateStatus: () => true,
  });

  return async ({ timeout = REQUEST_TIMEOUT_MS, ...config }, responseSchema) => {
    // A signal rather than axios's `timeout`, which on iOS may limit idle time only.
    const response = await runWithTimeout(timeout, (signal) =>
      client.request({ ...config, signal }),
    ).catch((error: unknown) => {
      throw isAxiosError(error) ? new ApiError('offline') : error;
    });

    const result = v.safeParse(responseSchema, response);
    if (result.success) {
      onApiResponse();
      return result.output;
    }
    const errorBody = v.safeParse(errorBodySchema, response.data);
    if (response.status >= 400 && errorBody.success) {
      throw new ApiError(errorBody.output.code, Number(response.headers['retry-after'] ?? 0));
    }
    if (response.status < 300 && typeof response.data === 'object') {
      const issuePaths = result.issues.map((issue) => v.getDotPath(issue));
      device.logError(
        `The JSON response to url=${config.url} does not match its schema`,
        issuePaths,
      );
    }
    throw new ApiError('offline');
  };
}

export function authorizeClient(http: HttpClient, token: string): HttpClient {
  return (config, responseSchema) =>
    http({ ...config, headers: { Authorization: `Bearer ${token}` } }, responseSchema);
}
