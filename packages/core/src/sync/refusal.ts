import { isApiError, type ApiError } from '../api/errors';

export type Refusal = Pick<ApiError, 'code' | 'message' | 'fields'>;

/** No sign-in, a request that was cut short, and too many tries say nothing about the write. */
const PASSING_STATUSES = [401, 408, 429];

/** The server's last word on a call, by its status, so that a code from a later release counts too. */
export function isRefusal(error: unknown): error is ApiError {
  if (!isApiError(error) || PASSING_STATUSES.includes(error.status)) return false;
  return error.status >= 400 && error.status < 500;
}
