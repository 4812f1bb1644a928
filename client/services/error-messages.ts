import { NetworkError } from '@dayline/api-client';
import {
  ApiError,
  appendRetryDelay,
  PHOTO_LIMITS,
  type ErrorCode,
} from '@dayline/core';

const MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  invalid_request:
    "Some of these details can't be saved. Check them and try again.",
  unauthenticated: "You've been signed out. Sign in again to continue.",
  forbidden: 'Your access to this shop has changed.',
  access_code_required: 'This shop is private. Enter its access code.',
  not_found: 'This is no longer available. It may have been deleted.',
  slot_taken: 'That time was just taken',
  invalid_transition: 'This booking has just been changed by someone else.',
  setup_incomplete: 'Finish every setup step before you publish.',
  has_future_bookings: 'Move or cancel the upcoming bookings first.',
  has_bookings: "This can't change once the shop has bookings.",
  last_owner: 'A shop needs an owner. Make someone else an owner first.',
  already_member: "You're already on this shop's team.",
  code_taken: 'You already have this code. Choose another.',
  email_taken: 'Another customer already has this email address.',
  payload_too_large: 'That file is too large. Choose a smaller one.',
  invalid_code: "That code isn't right, or it has expired.",
  outside_window: 'That time is outside your booking window.',
  cutoff_passed: "It's too late to change this booking.",
  booking_not_allowed: "This shop can't take new bookings right now.",
  review_not_allowed: "This booking can't be reviewed.",
  photo_limit_reached: `You've reached the limit of ${PHOTO_LIMITS.maxCountPerKind} photos. Delete one to add another.`,
  invalid_file: "That file isn't a photo we can use. Choose another one.",
  rate_limited: 'Too many tries.',
  daily_photo_limit_reached: "You've reached the daily limit for photos.",
  internal_error: 'Something went wrong on our side.',
  unavailable: "Dayline isn't available right now.",
  storage_unavailable: "Dayline can't save photos right now. Try again later.",
};

/** Words any failure for the app's users. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError)
    return "We couldn't reach Dayline. Check your connection and try again.";
  if (!(error instanceof ApiError)) return 'Something went wrong.';
  return appendRetryDelay(MESSAGE_BY_CODE[error.code], error);
}
