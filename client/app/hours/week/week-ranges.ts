import {
  describeIssue,
  intersectRanges,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  dateHoursSchema,
  type HoursRange,
  type MinuteRange,
  type WeeklyRange,
} from '@dayline/core';

const DEFAULT_RANGE: MinuteRange = {
  openMin: 9 * MINUTES_PER_HOUR,
  closeMin: 18 * MINUTES_PER_HOUR,
};
const LUNCH_START_MIN = 13 * MINUTES_PER_HOUR;
const BREAK_DURATION_MIN = MINUTES_PER_HOUR;
const SHORTEST_PROPOSAL_MIN = MINUTES_PER_HOUR;
const LONGEST_PROPOSAL_MIN = 4 * MINUTES_PER_HOUR;

/** Monday to Saturday. */
export const SUGGESTED_WEEK: WeeklyRange[] = [1, 2, 3, 4, 5, 6].map(
  (weekday) => ({ weekday, ...DEFAULT_RANGE }),
);

/** Returns the week of `staffId`, or of the shop for null. */
export function selectWeek(
  hours: HoursRange[],
  staffId: string | null,
): WeeklyRange[] {
  return sortRanges(
    hours
      .filter((range) => range.staffId === staffId)
      .map(({ weekday, openMin, closeMin }) => ({
        weekday,
        openMin,
        closeMin,
      })),
  );
}

export function isSameWeek(
  first: WeeklyRange[],
  second: WeeklyRange[],
): boolean {
  const fields = ['weekday', 'openMin', 'closeMin'];
  return JSON.stringify(first, fields) === JSON.stringify(second, fields);
}

export function selectDay(week: WeeklyRange[], weekday: number): WeeklyRange[] {
  return week.filter((range) => range.weekday === weekday);
}

export function listOpenWeekdays(week: WeeklyRange[]): number[] {
  return [...new Set(week.map((range) => range.weekday))];
}

/** Returns `week` with `dayRanges` as the hours of each of `weekdays`. */
export function replaceDays(
  week: WeeklyRange[],
  weekdays: number[],
  dayRanges: MinuteRange[],
): WeeklyRange[] {
  return sortRanges([
    ...week.filter((range) => !weekdays.includes(range.weekday)),
    ...weekdays.flatMap((weekday) =>
      dayRanges.map((range) => ({ ...range, weekday })),
    ),
  ]);
}

/** Proposes the hours of a day that is switched on: those of the first open day. */
export function proposeDay(week: WeeklyRange[]): MinuteRange[] {
  const [firstRange] = week;
  return firstRange ? selectDay(week, firstRange.weekday) : [DEFAULT_RANGE];
}

/**
 * Proposes two valid ranges for a day that has only `range`. A range that spans
 * lunch is split; any other gets a second one after it or, failing that, before it.
 */
export function proposeTwoRanges(range: MinuteRange): MinuteRange[] {
  const lunchEndMin = LUNCH_START_MIN + BREAK_DURATION_MIN;
  const spansLunch =
    range.openMin <= LUNCH_START_MIN - SHORTEST_PROPOSAL_MIN &&
    range.closeMin >= lunchEndMin + SHORTEST_PROPOSAL_MIN;
  if (spansLunch) {
    return [
      { openMin: range.openMin, closeMin: LUNCH_START_MIN },
      { openMin: lunchEndMin, closeMin: range.closeMin },
    ];
  }

  const openMin = range.closeMin + BREAK_DURATION_MIN;
  if (openMin + SHORTEST_PROPOSAL_MIN <= MINUTES_PER_DAY) {
    const closeMin = Math.min(openMin + LONGEST_PROPOSAL_MIN, MINUTES_PER_DAY);
    return [range, { openMin, closeMin }];
  }

  const closeMin = range.openMin - BREAK_DURATION_MIN;
  return [{ openMin: closeMin - LONGEST_PROPOSAL_MIN, closeMin }, range];
}

/** Returns one range from the earliest opening to the latest closing. */
export function mergeRanges(dayRanges: MinuteRange[]): MinuteRange {
  return {
    openMin: Math.min(...dayRanges.map((range) => range.openMin)),
    closeMin: Math.max(...dayRanges.map((range) => range.closeMin)),
  };
}

/** Tells whether `outerRanges` cover every minute of `ranges`. */
export function isWithinRanges(
  ranges: MinuteRange[],
  outerRanges: MinuteRange[],
): boolean {
  return (
    countMinutes(intersectRanges(ranges, outerRanges)) === countMinutes(ranges)
  );
}

/** Words the first rule that the `ranges` of one day break, if any. */
export function findErrorMessage(ranges: MinuteRange[]): string | undefined {
  const result = dateHoursSchema.shape.ranges.safeParse(ranges, {
    error: describeIssue,
  });
  return result.error?.issues[0]?.message;
}

/** Lists the ranges of one day that are invalid by themselves, or else all of them if they overlap. */
export function listInvalidRanges(ranges: MinuteRange[]): MinuteRange[] {
  if (findErrorMessage(ranges) === undefined) return [];
  const invalidRanges = ranges.filter((range) => findErrorMessage([range]));
  return invalidRanges.length > 0 ? invalidRanges : ranges;
}

function countMinutes(ranges: MinuteRange[]): number {
  return ranges.reduce((sum, range) => sum + range.closeMin - range.openMin, 0);
}

/** A week is always kept in this order, so that equal weeks compare equal in a form. */
function sortRanges(ranges: WeeklyRange[]): WeeklyRange[] {
  return [...ranges].sort(
    (first, second) =>
      first.weekday - second.weekday || first.openMin - second.openMin,
  );
}
