import { MINUTES_PER_DAY } from '../time/calendar-date';
import { isWithinAnyInterval, type Interval } from '../time/interval';
import {
  resolveZonedDayAt,
  toInstantMs,
  type ZonedDay,
} from '../time/timezone';
import { getOccupiedInterval, type ScheduledBooking } from './capacity';
import { getWorkingIntervals, type Schedule } from './working-hours';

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
  const intervalsByStaffId = new Map<string, Interval[]>();
  for (const booking of sortedBookings) {
    const { staffId, startMs } = booking;
    // Resolving a day and its hours costs far more than the check, so its bookings share them.
    if (!day || startMs >= toInstantMs(day, MINUTES_PER_DAY)) {
      day = resolveZonedDayAt(startMs, schedule.timezone);
      intervalsByStaffId.clear();
    }
    const workingIntervals =
      intervalsByStaffId.get(staffId) ??
      getWorkingIntervals(schedule, staffId, day);
    intervalsByStaffId.set(staffId, workingIntervals);

    const interval = getOccupiedInterval(startMs, booking);
    if (!isWithinAnyInterval(interval, workingIntervals)) {
      conflicts.push(booking);
    }
  }
  return conflicts;
}
