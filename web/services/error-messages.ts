import { NetworkError } from '@dayline/api-client';
import { ApiError, appendRetryDelay, type ErrorCode } from '@dayline/core';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const MESSAGE_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_request:
    "Some of these details can't be used. Check them and try again.",
  unauthenticated: "You've been signed out. Sign in again to continue.",
  access_code_required:
    'Your access code no longer works. Ask the shop for a new one.',
  not_found: 'This is no longer available.',
  slot_taken: 'That time was just taken',
  outside_window: 'That time can no longer be booked online.',
  invalid_transition: 'The shop has just changed this booking.',
  cutoff_passed:
    "It's too late to change this booking online. Message the shop instead.",
  booking_not_allowed: "This can't be done online. Please contact the shop.",
  review_not_allowed: "This visit can't be reviewed.",
  last_owner:
    "You're the only owner of a shop. In the Dayline app, transfer or delete that shop first.",
  invalid_code: "That code isn't right, or it has expired.",
  payload_too_large: 'That photo is too large. Choose a smaller one.',
  invalid_file: "That file isn't a photo we can use. Choose another one.",
  rate_limited: 'Too many tries.',
  daily_photo_limit_reached: "You've reached the daily limit for photos.",
  unavailable: "Dayline isn't available right now. Try again in a few minutes.",
  storage_unavailable: "Dayline can't save photos right now. Try again later.",
};

/** Words any failure for a customer. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return "We couldn't reach Dayline. Check your connection and try again.";
  }
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  return appendRetryDelay(
    MESSAGE_BY_CODE[error.code] ?? DEFAULT_MESSAGE,
    error,
  );
}
