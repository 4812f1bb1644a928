import type { DateHours } from '../schemas/calendar/date-hours';
import type { MinuteRange } from '../schemas/calendar/hours';
import { getWeekday } from '../time/calendar-date';
import {
  overlapsInterval,
  subtractIntervals,
  type Interval,
} from '../time/interval';
import { getDayInterval, toInstantMs, type ZonedDay } from '../time/timezone';

/** A shop's hours and days off. A row whose `staffId` is null is the shop's own. */
export interface HoursSchedule {
  timezone: string;
  hours: (MinuteRange & { staffId: string | null; weekday: number })[];
  daysOff: { staffId: string | null; startDate: string; endDate: string }[];
  dateHours: DateHours[];
}

/** All that decides when a staff member can be booked, apart from other bookings. */
export interface Schedule extends HoursSchedule {
  timeBlocks: (Interval & { staffId: string })[];
}

/** Drops the date hours and time blocks of other dates, so that each staff member's lookup on `day` does not scan them. */
export function narrowSchedule(schedule: Schedule, day: ZonedDay): Schedule {
  const interval = getDayInterval(day);
  return {
    ...schedule,
    dateHours: schedule.dateHours.filter(({ date }) => date === day.date),
    timeBlocks: schedule.timeBlocks.filter((block) =>
      overlapsInterval(block, interval),
    ),
  };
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

/** Finds the hours that `staffId`, or the shop for null, has for `date` alone. */
export function findDateHours(
  dateHours: DateHours[],
  staffId: string | null,
  date: string,
): DateHours | undefined {
  return dateHours.find((row) => row.date === date && row.staffId === staffId);
}

/** Tells whether the shop or `staffId` has a day off on `date`. */
export function hasDayOff(
  { daysOff }: HoursSchedule,
  staffId: string,
  date: string,
): boolean {
  return Boolean(
    findDayOff(daysOff, null, date) ?? findDayOff(daysOff, staffId, date),
  );
}

/** Returns the ranges in which the shop is open on `date`, earliest first. */
export function getShopRanges(
  schedule: HoursSchedule,
  date: string,
): MinuteRange[] {
  if (findDayOff(schedule.daysOff, null, date)) return [];
  const dateHours = findDateHours(schedule.dateHours, null, date);
  return dateHours
    ? sortRanges(dateHours.ranges)
    : getWeeklyRanges(schedule, null, date);
}

/** Returns the ranges in which the shop is open and `staffId` works, earliest first. */
export function getWorkingRanges(
  schedule: HoursSchedule,
  staffId: string,
  date: string,
): MinuteRange[] {
  if (findDayOff(schedule.daysOff, staffId, date)) return [];
  const shopRanges = getShopRanges(schedule, date);
  const ownDateHours = findDateHours(schedule.dateHours, staffId, date);
  if (ownDateHours) {
    return intersectRanges(shopRanges, sortRanges(ownDateHours.ranges));
  }

  const { workingStaffIds } =
    findDateHours(schedule.dateHours, null, date) ?? {};
  if (workingStaffIds?.includes(staffId)) return shopRanges;
  const openRanges = workingStaffIds
    ? intersectRanges(shopRanges, getWeeklyRanges(schedule, null, date))
    : shopRanges;
  const hasPersonalHours = schedule.hours.some(
    (range) => range.staffId === staffId,
  );
  if (!hasPersonalHours) return openRanges;
  return intersectRanges(openRanges, getWeeklyRanges(schedule, staffId, date));
}

export function toInterval(day: ZonedDay, range: MinuteRange): Interval {
  return {
    startMs: toInstantMs(day, range.openMin),
    endMs: toInstantMs(day, range.closeMin),
  };
}

/** Returns the working ranges of `staffId` on `day` as instants, without their time blocks. */
export function getWorkingIntervals(
  schedule: Schedule,
  staffId: string,
  day: ZonedDay,
): Interval[] {
  return getWorkingRanges(schedule, staffId, day.date).flatMap((range) => {
    const interval = toInterval(day, range);
    return subtractIntervals(
      [interval],
      listTimeBlocks(schedule.timeBlocks, staffId, interval),
    );
  });
}

/** Lists the blocks of `staffId` that overlap `interval`. */
export function listTimeBlocks<Block extends Schedule['timeBlocks'][number]>(
  timeBlocks: Block[],
  staffId: string,
  interval: Interval,
): Block[] {
  return timeBlocks.filter(
    (block) => overlapsInterval(block, interval) && block.staffId === staffId,
  );
}

function getWeeklyRanges(
  schedule: HoursSchedule,
  staffId: string | null,
  date: string,
): MinuteRange[] {
  const weekday = getWeekday(date);
  return sortRanges(
    schedule.hours.filter(
      (range) => range.staffId === staffId && range.weekday === weekday,
    ),
  );
}

export function sortRanges(ranges: MinuteRange[]): MinuteRange[] {
  return ranges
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
