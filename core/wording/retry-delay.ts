import type { ApiError } from '../errors';
import { formatDuration } from '../formats/formatter';

/** Adds how long to wait, if `error` says. */
export function appendRetryDelay(
  message: string,
  { retryAfterSeconds }: ApiError,
): string {
  if (retryAfterSeconds === undefined) return message;
  return `${message} Try again in ${formatDuration(Math.ceil(retryAfterSeconds / 60))}.`;
}
