/** What a customer may do to their own booking. */
import type { ErrorCode } from '../errors';
import type { CustomerBooking } from '../schemas/customer-booking';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../time/calendar-date';

type ChangeableBooking = Pick<
  CustomerBooking,
  'status' | 'startAt' | 'bookingSettings'
>;

/** Returns the last instant at which a customer may change a confirmed booking. */
export function getChangeDeadlineMs(
  startAt: string,
  cancelCutoffHours: number,
): number {
  return (
    Date.parse(startAt) - cancelCutoffHours * MINUTES_PER_HOUR * MS_PER_MINUTE
  );
}

/** Returns why the customer may not cancel `booking`, or null if they may. */
export function getCancelRefusal(
  { status, startAt, bookingSettings }: ChangeableBooking,
  nowMs: number,
): ErrorCode | null {
  if (status === 'pending') return null;
  if (status !== 'confirmed') return 'invalid_transition';
  const deadlineMs = getChangeDeadlineMs(
    startAt,
    bookingSettings.cancelCutoffHours,
  );
  return nowMs > deadlineMs ? 'cutoff_passed' : null;
}

/** Returns why the customer may not reschedule `booking`, or null if they may. */
export function getRescheduleRefusal(
  booking: ChangeableBooking,
  nowMs: number,
): ErrorCode | null {
  // The shop confirmed this start, and would not be asked about another.
  const wasApproved =
    booking.status === 'confirmed' &&
    booking.bookingSettings.confirmMode === 'manual';
  return (
    getCancelRefusal(booking, nowMs) ??
    (wasApproved ? 'booking_not_allowed' : null)
  );
}
