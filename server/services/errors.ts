import { ApiError } from '@dayline/core';
import type { Logger } from 'pino';
import { isConnectionError, unwrapQueryError } from '../models/database-errors';

/** Returns the answer to `thrownError`, and logs it with `logFields` unless the caller is at fault. */
export function reportError(
  logger: Logger,
  thrownError: Error,
  logFields: Record<string, string>,
): ApiError {
  const error = unwrapQueryError(thrownError);
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    logger.error({ ...logFields, stack: error.stack }, 'request failed');
  }
  return apiError;
}

/** Returns the message of `error` without the parameters of its query. */
export function describeError(error: Error): string {
  return unwrapQueryError(error).message;
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  return isConnectionError(error)
    ? new ApiError('unavailable', 'PostgreSQL is unreachable')
    : new ApiError('internal_error', 'Unexpected server error');
}
