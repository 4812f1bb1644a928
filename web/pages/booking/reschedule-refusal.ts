import {
  ApiError,
  formatCount,
  getRescheduleRefusal,
  type CustomerBooking,
} from '@dayline/core';

/** What only the request for slots reveals. */
interface SlotsOutcome {
  /** Is `booking_not_allowed` for a suspended shop or a blocked customer. */
  error: Error | null;
  /** Whether no bookable date has a slot, as for a deactivated service or staff member. */
  isEmpty: boolean;
}

/** Says why the customer may not move `booking`, or returns null if they may. */
export function describeRescheduleRefusal(
  booking: CustomerBooking,
  nowMs: number,
  slots: SlotsOutcome,
): string | null {
  const shopName = booking.shop.name;
  const { cancelCutoffHours } = booking.bookingSettings;
  const refusal = getRescheduleRefusal(booking, nowMs);
  const serverRefusal =
    slots.error instanceof ApiError ? slots.error.code : null;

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
        : `Please contact ${shopName} for another time.`;
    default:
      return slots.isEmpty
        ? `${shopName} has no other time for this service with ${booking.staffName}.`
        : null;
  }
}
