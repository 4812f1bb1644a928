import { isOccupyingStatus } from '../booking-status';
import { getOccupiedInterval } from '../scheduling/capacity';
import {
  getWorkingIntervals,
  narrowSchedule,
  type Schedule,
} from '../scheduling/working-hours';
import type { Insights } from '../schemas/customers/insights';
import { listDates, MS_PER_MINUTE } from '../time/calendar-date';
import type { Interval } from '../time/interval';
import { resolveZonedDay, type ZonedDay } from '../time/timezone';
import { toWallClock } from '../time/wall-clock';
import type { BookedStaffMember, InsightsInput } from './input';

interface ResolvedDate {
  day: ZonedDay;
  daySchedule: Schedule;
}

/** Bookings that overlap, as in a class, fill their time once. */
export function measureFilledTime(
  input: InsightsInput,
): Pick<Insights, 'workingMin' | 'filledMin'> {
  const dates = listDates(input.from, input.to).map((date) => {
    const day = resolveZonedDay(date, input.schedule.timezone);
    return { day, daySchedule: narrowSchedule(input.schedule, day) };
  });
  const totals = { workingMin: 0, filledMin: 0 };
  for (const staffMember of input.staff) {
    const workingIntervals = listWorkingIntervals(input, dates, staffMember);
    const occupiedIntervals = listOccupiedIntervals(input, staffMember.id);
    const workingMin = measureUnion(workingIntervals);
    const occupiedMin = measureUnion(occupiedIntervals);
    const unionMin = measureUnion([...workingIntervals, ...occupiedIntervals]);
    totals.workingMin += workingMin;
    totals.filledMin += workingMin + occupiedMin - unionMin;
  }
  return totals;
}

/**
 * No history of hours or employment is stored. So the current hours apply, from
 * the date of the first booking and, for someone inactive, until that of the last.
 */
function listWorkingIntervals(
  { to, range, schedule }: InsightsInput,
  dates: ResolvedDate[],
  { id, active, firstStartMs, lastStartMs }: BookedStaffMember,
): Interval[] {
  const { timezone } = schedule;
  const firstDate = toWallClock(firstStartMs, timezone).date;
  const lastDate = active ? to : toWallClock(lastStartMs, timezone).date;
  return dates
    .filter(({ day }) => firstDate <= day.date && day.date <= lastDate)
    .flatMap(({ day, daySchedule }) =>
      getWorkingIntervals(daySchedule, id, day),
    )
    .filter(({ startMs }) => startMs < range.startsBeforeMs)
    .map(({ startMs, endMs }) => ({
      startMs,
      endMs: Math.min(endMs, range.startsBeforeMs),
    }));
}

function listOccupiedIntervals(
  { bookings }: InsightsInput,
  staffId: string,
): Interval[] {
  return bookings
    .filter(
      (booking) =>
        booking.staffId === staffId && isOccupyingStatus(booking.status),
    )
    .map((booking) => getOccupiedInterval(booking.startMs, booking));
}

/** Returns the minutes that at least one of `intervals` covers. */
function measureUnion(intervals: Interval[]): number {
  const sortedIntervals = [...intervals].sort(
    (first, second) => first.startMs - second.startMs,
  );
  let coveredMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { startMs, endMs } of sortedIntervals) {
    if (endMs <= coveredUntilMs) continue;
    coveredMs += endMs - Math.max(startMs, coveredUntilMs);
    coveredUntilMs = endMs;
  }
  return Math.round(coveredMs / MS_PER_MINUTE);
}
