import {
  formatCount,
  type Booking,
  type CreateBookingRequest,
} from '@dayline/core';
import type { Toast } from '@/stores/toast-store';

/** Reports a new `booking`, or that an earlier attempt stored it with another party size than `request` has. */
export function createBookingToast(
  booking: Booking,
  request: CreateBookingRequest,
): Toast {
  if (booking.partySize === request.partySize) {
    return { kind: 'success', message: 'Booking saved' };
  }
  const party = formatCount(booking.partySize, 'person', 'people');
  return {
    kind: 'error',
    message: `This was already booked for ${party}. To change the party size, cancel it and book again.`,
  };
}
