import { ApiError } from '@dayline/core';
import type { Logger } from 'pino';
import {
  isConnectionError,
  isReadOnlyError,
  unwrapQueryError,
} from '../models/database/errors';

/** Any other type can quote a value: PostgreSQL's errors, JSON.parse's SyntaxError, a TypeError. */
const LOGGABLE_ERROR_NAMES = ['Error', 'ApiError'];

/** The properties that identify an error of Node or PostgreSQL, and hold no value. */
const LOGGABLE_PROPERTIES = [
  'code',
  'table',
  'column',
  'constraint',
  'routine',
];

/** Returns the answer to `thrownError`, and logs it with `logFields` unless the caller is at fault. */
export function reportError(
  logger: Logger,
  thrownError: Error,
  logFields: Record<string, string | null>,
): ApiError {
  const apiError = toApiError(unwrapQueryError(thrownError));
  if (apiError.status >= 500) {
    const { stack } = redactError(thrownError);
    logger.error({ ...logFields, stack }, 'request failed');
  }
  return apiError;
}

/** Returns a message for `error` that quotes no value. */
export function describeError(error: Error): string {
  return redactError(error).message;
}

/** Returns an error for a log: the stack frames of `thrownValue`, under a message that quotes no value. */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) {
    return new Error(`A value of type ${typeof thrownValue} was thrown`);
  }
  const error = unwrapQueryError(thrownValue);
  const redactedError = new Error(getLoggableMessage(error));
  redactedError.stack = [redactedError.message, ...listFrames(error)].join(
    '\n',
  );
  return redactedError;
}

function getLoggableMessage(error: Error): string {
  const isLoggable =
    LOGGABLE_ERROR_NAMES.includes(error.name) || isConnectionError(error);
  if (isLoggable && error.message) return error.message;

  const properties = Object.entries(error)
    .filter(([name, value]) => LOGGABLE_PROPERTIES.includes(name) && value)
    .map(([name, value]) => `${name}=${value}`);
  return [error.constructor.name, ...properties].join(' ');
}

function listFrames({ stack = '', message }: Error): string[] {
  // A line of the message can look like a frame.
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => line.startsWith('    at '));
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError('unavailable', 'PostgreSQL is unreachable');
  }
  if (isReadOnlyError(error)) {
    return new ApiError('unavailable', 'PostgreSQL is read-only');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}
