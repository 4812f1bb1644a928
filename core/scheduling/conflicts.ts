import { MINUTES_PER_DAY } from '../time/calendar-date';
import { isWithinAnyInterval, type Interval } from '../time/interval';
import {
  resolveZonedDayAt,
  toInstantMs,
  type ZonedDay,
} from '../time/timezone';
import { getOccupiedInterval, type ScheduledBooking } from './capacity';
import {
  getWorkingIntervals,
  hasDayOff,
  listTimeBlocks,
  narrowSchedule,
  type Schedule,
} from './working-hours';

export const CONFLICT_CAUSES = [
  'day_off',
  'outside_hours',
  'time_block',
] as const;
export type ConflictCause = (typeof CONFLICT_CAUSES)[number];

interface PlacedBooking extends ScheduledBooking {
  overriddenConflicts?: ConflictCause[];
}

/** Lists why `staffId` does not work throughout `interval`. Each cause is judged as if the others were absent. */
export function listConflictCauses(
  schedule: Schedule,
  staffId: string,
  interval: Interval,
): ConflictCause[] {
  const day = resolveZonedDayAt(interval.startMs, schedule.timezone);
  const hoursOnly = { ...schedule, daysOff: [], timeBlocks: [] };
  const hours = getWorkingIntervals(hoursOnly, staffId, day);
  const isPresentByCause: Record<ConflictCause, boolean> = {
    day_off: hasDayOff(schedule, staffId, day.date),
    outside_hours: !isWithinAnyInterval(interval, hours),
    time_block:
      listTimeBlocks(schedule.timeBlocks, staffId, interval).length > 0,
  };
  return CONFLICT_CAUSES.filter((cause) => isPresentByCause[cause]);
}

/** Lists the causes of a conflict of `booking` that the team did not accept when they placed it. */
export function listUnacceptedCauses(
  schedule: Schedule,
  booking: PlacedBooking,
): ConflictCause[] {
  const interval = getOccupiedInterval(booking.startMs, booking);
  return listConflictCauses(schedule, booking.staffId, interval).filter(
    (cause) => !booking.overriddenConflicts?.includes(cause),
  );
}

/** Returns the bookings that, buffer included, lie outside their staff member's working time and were not put there on purpose, earliest first. */
export function listConflicts<Booking extends PlacedBooking>(
  schedule: Schedule,
  bookings: Booking[],
): Booking[] {
  const sortedBookings = [...bookings].sort(
    (first, second) => first.startMs - second.startMs,
  );
  const conflicts: Booking[] = [];
  let day: ZonedDay | undefined;
  let daySchedule = schedule;
  const intervalsByStaffId = new Map<string, Interval[]>();
  for (const booking of sortedBookings) {
    const { staffId, startMs } = booking;
    // Resolving a day and its hours costs far more than the check, so its bookings share them.
    if (!day || startMs >= toInstantMs(day, MINUTES_PER_DAY)) {
      day = resolveZonedDayAt(startMs, schedule.timezone);
      daySchedule = narrowSchedule(schedule, day);
      intervalsByStaffId.clear();
    }
    const workingIntervals =
      intervalsByStaffId.get(staffId) ??
      getWorkingIntervals(daySchedule, staffId, day);
    intervalsByStaffId.set(staffId, workingIntervals);

    const interval = getOccupiedInterval(startMs, booking);
    if (isWithinAnyInterval(interval, workingIntervals)) continue;
    if (listUnacceptedCauses(schedule, booking).length > 0) {
      conflicts.push(booking);
    }
  }
  return conflicts;
}
