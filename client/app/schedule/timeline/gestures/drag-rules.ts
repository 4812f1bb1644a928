import { isActiveStatus } from '@dayline/core';
import type { ScheduleEntry } from '../../entries';

/** How long a finger rests on a block before it lifts. */
export const LIFT_DELAY_MS = 350;

/** Returns why `entry` cannot be dragged, in the user's words, or null if it can. */
export function getDragRefusal(
  { booking, seats, isContinuation }: ScheduleEntry,
  isOnline: boolean,
): string | null {
  if (!isActiveStatus(booking.status)) {
    return 'Only pending and confirmed bookings can be moved.';
  }
  if (seats && seats.bookedCount > booking.partySize) {
    return 'Several people are booked on this class. Open it to reschedule each of them.';
  }
  if (isContinuation) {
    return 'This booking starts the day before. Move it from there.';
  }
  return isOnline ? null : "You're offline. Reconnect to move a booking.";
}
