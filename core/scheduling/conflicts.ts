import { MINUTES_PER_DAY } from '../time/calendar-date';
import {
  resolveZonedDayAt,
  toInstantMs,
  type ZonedDay,
} from '../time/timezone';
import { getOccupiedInterval, type ScheduledBooking } from './slots';
import { isWithinWorkingHours, type Schedule } from './working-hours';

/** Returns the bookings that, buffer included, lie outside their staff member's working hours, earliest first. */
export function listConflicts<Booking extends ScheduledBooking>(
  schedule: Schedule,
  bookings: Booking[],
): Booking[] {
  const sortedBookings = [...bookings].sort(
    (first, second) => first.startMs - second.startMs,
  );
  const conflicts: Booking[] = [];
  let day: ZonedDay | undefined;
  for (const booking of sortedBookings) {
    // Resolving a day costs far more than the check, so its bookings share it.
    if (!day || booking.startMs >= toInstantMs(day, MINUTES_PER_DAY)) {
      day = resolveZonedDayAt(booking.startMs, schedule.timezone);
    }
    const interval = getOccupiedInterval(booking.startMs, booking);
    if (!isWithinWorkingHours(schedule, booking.staffId, interval, day)) {
      conflicts.push(booking);
    }
  }
  return conflicts;
}
