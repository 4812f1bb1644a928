import { getUtcDate, getWeekday } from '../time/calendar-date';
import type { Interval } from '../time/interval';
import { toInstantMs, type ZonedDay } from '../time/timezone';

/** Wall-clock minutes since midnight. `closeMin` 1440 is the next midnight. */
export interface MinuteRange {
  openMin: number;
  closeMin: number;
}

/** A shop's hours and days off. A row whose `staffId` is null is the shop's own. */
export interface Schedule {
  timezone: string;
  hours: (MinuteRange & { staffId: string | null; weekday: number })[];
  daysOff: { staffId: string | null; startDate: string; endDate: string }[];
}

/** Finds the day off of `staffId`, or of the shop for null, that covers `date`. */
export function findDayOff<DayOff extends Schedule['daysOff'][number]>(
  daysOff: DayOff[],
  staffId: string | null,
  date: string,
): DayOff | undefined {
  return daysOff.find(
    (dayOff) =>
      dayOff.staffId === staffId &&
      dayOff.startDate <= date &&
      date <= dayOff.endDate,
  );
}

/** Returns the ranges in which the shop is open on `date`, earliest first. */
export function getShopRanges(schedule: Schedule, date: string): MinuteRange[] {
  if (findDayOff(schedule.daysOff, null, date)) return [];
  return getWeeklyRanges(schedule, null, getWeekday(date));
}

/** Returns the ranges in which the shop is open and `staffId` works, earliest first. */
export function getWorkingRanges(
  schedule: Schedule,
  staffId: string,
  date: string,
): MinuteRange[] {
  if (findDayOff(schedule.daysOff, staffId, date)) return [];
  const shopRanges = getShopRanges(schedule, date);
  const hasPersonalHours = schedule.hours.some(
    (range) => range.staffId === staffId,
  );
  if (!hasPersonalHours) return shopRanges;
  const personalRanges = getWeeklyRanges(schedule, staffId, getWeekday(date));
  return intersectRanges(shopRanges, personalRanges);
}

export function toInterval(day: ZonedDay, range: MinuteRange): Interval {
  return {
    startMs: toInstantMs(day, range.openMin),
    endMs: toInstantMs(day, range.closeMin),
  };
}

/** Returns the working ranges of `staffId` on `day` as instants. */
export function getWorkingIntervals(
  schedule: Schedule,
  staffId: string,
  day: ZonedDay,
): Interval[] {
  const date = getUtcDate(day.utcMidnightMs);
  return getWorkingRanges(schedule, staffId, date).map((range) =>
    toInterval(day, range),
  );
}

function getWeeklyRanges(
  schedule: Schedule,
  staffId: string | null,
  weekday: number,
): MinuteRange[] {
  return schedule.hours
    .filter((range) => range.staffId === staffId && range.weekday === weekday)
    .map(({ openMin, closeMin }) => ({ openMin, closeMin }))
    .sort((first, second) => first.openMin - second.openMin);
}

export function intersectRanges(
  firstRanges: MinuteRange[],
  secondRanges: MinuteRange[],
): MinuteRange[] {
  return firstRanges
    .flatMap((first) =>
      secondRanges.map((second) => ({
        openMin: Math.max(first.openMin, second.openMin),
        closeMin: Math.min(first.closeMin, second.closeMin),
      })),
    )
    .filter((range) => range.openMin < range.closeMin);
}
