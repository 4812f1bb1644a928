import {
  ApiError,
  formatCount,
  getRescheduleRefusal,
  type CustomerBooking,
} from '@dayline/core';

/**
 * Says why the customer may not move `booking`, or returns null if they may.
 * `slotsError` adds what only the server knows, such as that the shop is suspended.
 */
export function describeRescheduleRefusal(
  booking: CustomerBooking,
  nowMs: number,
  slotsError: Error | null,
): string | null {
  const shopName = booking.shop.name;
  const { cancelCutoffHours } = booking.bookingSettings;
  const refusal = getRescheduleRefusal(booking, nowMs);
  const serverRefusal = slotsError instanceof ApiError ? slotsError.code : null;

  switch (refusal ?? serverRefusal) {
    case 'invalid_transition':
      return 'This booking has already ended or been called off.';
    case 'cutoff_passed':
      return cancelCutoffHours === 0
        ? 'This booking has already started.'
        : `${shopName} takes online changes until ${formatCount(cancelCutoffHours, 'hour')} before the start.`;
    case 'booking_not_allowed':
      return refusal
        ? `${shopName} has confirmed this time, so ask them for another one.`
        : `${shopName} isn't taking online bookings right now.`;
    default:
      return null;
  }
}
