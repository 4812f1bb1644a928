import type { ScheduledBooking } from '../scheduling/capacity';
import type { Insights } from '../schemas/customers/insights';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../time/calendar-date';
import type { WallClockConverter } from '../time/wall-clock-converter';

const HOURS_PER_DAY = 24;
const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;

/** Counts each booking in every wall-clock hour that it overlaps. The result starts on Sunday. */
export function countBusyHours(
  bookings: ScheduledBooking[],
  toWallClockMs: WallClockConverter,
): Insights['busyHours'] {
  const countByHourOfWeek = new Map<number, number>();
  for (const booking of bookings) {
    for (const hour of listHoursOfWeek(booking, toWallClockMs)) {
      countByHourOfWeek.set(hour, (countByHourOfWeek.get(hour) ?? 0) + 1);
    }
  }
  return [...countByHourOfWeek]
    .sort(([first], [second]) => first - second)
    .map(([hourOfWeek, bookingCount]) => ({
      weekday: Math.floor(hourOfWeek / HOURS_PER_DAY),
      hour: hourOfWeek % HOURS_PER_DAY,
      bookingCount,
    }));
}

/** Steps through elapsed time, so a skipped hour is left out and a repeated one listed once. */
function listHoursOfWeek(
  { startMs, durationMin }: ScheduledBooking,
  toWallClockMs: WallClockConverter,
): Set<number> {
  const endMs = startMs + durationMin * MS_PER_MINUTE;
  const hours = new Set<number>();
  let instantMs = startMs;
  while (instantMs < endMs) {
    const wallClock = new Date(toWallClockMs(instantMs));
    hours.add(wallClock.getUTCDay() * HOURS_PER_DAY + wallClock.getUTCHours());
    instantMs += MS_PER_HOUR - (wallClock.getTime() % MS_PER_HOUR);
  }
  return hours;
}
