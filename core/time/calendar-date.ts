/**
 * Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so no result depends on
 * the timezone of the process.
 */

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** The dates from `from` to `to`, both included. */
export interface DateRange {
  from: string;
  to: string;
}

export function getUtcMidnightMs(date: string): number {
  return Date.parse(`${date}T00:00:00.000Z`);
}

export function getUtcDate(instantMs: number): string {
  return toTimestamp(instantMs).slice(0, 10);
}

/** Returns the API's timestamp format: ISO 8601 in UTC with milliseconds. */
export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * MS_PER_DAY);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay();
}

/** Counts the dates from `from` to `to`, both included. */
export function countDates(from: string, to: string): number {
  return (getUtcMidnightMs(to) - getUtcMidnightMs(from)) / MS_PER_DAY + 1;
}

/** Lists the dates from `from` to `to`, both included. */
export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDates(from, to) }, (_, index) =>
    addDays(from, index),
  );
}

/** Lists the seven weekdays in the order of a week that starts on `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}
