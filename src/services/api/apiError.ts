import { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.looseObject({ code: z.string(), detail: z.unknown().optional() });

/**
 * The rejection value of every API call. `code` is the server's, or one of the client's own:
 * networkError, timeout, cancelled, sessionChanged, serverError and unexpectedResponse.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** The HTTP status; null when no response arrived. */
    readonly status: number | null = null,
    /** The server's error object, for codes that carry more fields. */
    readonly body: Record<string, unknown> | null = null,
  ) {
    super(`API request failed: code=${code} status=${status}`);
    this.name = 'ApiError';
  }
}

export function createResponseError(status: number, body: unknown): ApiError {
  const parsedBody = errorBodySchema.safeParse(body);
  if (parsedBody.success) return new ApiError(parsedBody.data.code, status, parsedBody.data);
  return new ApiError(status >= 500 ? 'serverError' : 'unexpectedResponse', status);
}

export function rethrowAsApiError(error: unknown): never {
  if (isCancel(error)) throw new ApiError('cancelled');
  if (!isAxiosError(error)) throw error;
  if (error.response) throw createResponseError(error.response.status, error.response.data);
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  throw new ApiError(isTimeout ? 'timeout' : 'networkError');
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the API itself answered with one of `statuses`. A proxy's answer has no error body. */
export function hasApiStatus(error: unknown, ...statuses: number[]): error is ApiError {
  if (!(error instanceof ApiError) || error.body === null) return false;
  return statuses.some((status) => status === error.status);
}

/** True when the server could not be reached, as opposed to having refused the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'networkError', 'timeout');
}
