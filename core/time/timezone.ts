/**
 * The only conversion from a timezone's wall clock to instants.
 *
 * Near a daylight-saving transition, date-fns-tz's `fromZonedTime` and
 * `getTimezoneOffset` return wrong values, and its formatted time is wrong
 * while the process's own timezone is in a gap. Its formatted offset is
 * correct, so the conversion is built on that alone.
 */
import { formatInTimeZone } from 'date-fns-tz';
import {
  getUtcMidnightMs,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type DateRange,
} from './calendar-date';
import { memoizeByInstant } from './instant-cache';
import type { Interval } from './interval';
import { toIntlTimezone } from './intl-timezone';
import { toWallClock } from './wall-clock';

/** One date's UTC offsets, resolved once so that each conversion is arithmetic. */
export interface ZonedDay {
  date: string;
  utcMidnightMs: number;
  offsetBeforeMs: number;
  offsetAfterMs: number;
  /** The first instant of `offsetAfterMs`; Infinity when no transition is near. */
  transitionMs: number;
}

export function isValidTimezone(timezone: string): boolean {
  // `Intl` also accepts "+01:00" and abbreviations, such as "BST" for Bangladesh.
  if (timezone !== 'UTC' && !timezone.includes('/')) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: toIntlTimezone(timezone) });
    return true;
  } catch {
    return false;
  }
}

export const getUtcOffsetMs = memoizeByInstant(computeUtcOffsetMs);

function computeUtcOffsetMs(instantMs: number, timezone: string): number {
  const offset = formatInTimeZone(instantMs, toIntlTimezone(timezone), 'xxx'); // "-05:00"
  const sign = offset.startsWith('-') ? -1 : 1;
  const hours = Number(offset.slice(1, 3));
  const minutes = Number(offset.slice(4, 6));
  return sign * (hours * MINUTES_PER_HOUR + minutes) * MS_PER_MINUTE;
}

export function resolveZonedDay(date: string, timezone: string): ZonedDay {
  const utcMidnightMs = getUtcMidnightMs(date);
  // These two instants enclose `date` in every timezone.
  const earliestMs = utcMidnightMs - MS_PER_DAY;
  const latestMs = utcMidnightMs + 2 * MS_PER_DAY;
  const offsetBeforeMs = getUtcOffsetMs(earliestMs, timezone);
  const offsetAfterMs = getUtcOffsetMs(latestMs, timezone);
  const transitionMs =
    offsetBeforeMs === offsetAfterMs
      ? Infinity
      : findTransitionMs(earliestMs, latestMs, timezone);
  return { date, utcMidnightMs, offsetBeforeMs, offsetAfterMs, transitionMs };
}

/** Resolves the date on which `instantMs` falls in `timezone`. */
export function resolveZonedDayAt(
  instantMs: number,
  timezone: string,
): ZonedDay {
  return resolveZonedDay(toWallClock(instantMs, timezone).date, timezone);
}

/**
 * Converts a wall-clock time to an instant. A repeated time gives its first
 * occurrence, and a time inside a gap gives the end of the gap.
 */
export function toInstantMs(day: ZonedDay, minuteOfDay: number): number {
  const wallClockMs = day.utcMidnightMs + minuteOfDay * MS_PER_MINUTE;
  const beforeTransitionMs = wallClockMs - day.offsetBeforeMs;
  if (beforeTransitionMs < day.transitionMs) return beforeTransitionMs;
  return Math.max(wallClockMs - day.offsetAfterMs, day.transitionMs);
}

/** Tells whether daylight saving skips this wall-clock time. */
export function isInGap(day: ZonedDay, minuteOfDay: number): boolean {
  const wallClockMs = day.utcMidnightMs + minuteOfDay * MS_PER_MINUTE;
  return (
    wallClockMs >= day.transitionMs + day.offsetBeforeMs &&
    wallClockMs < day.transitionMs + day.offsetAfterMs
  );
}

/** Returns the instants that `date` covers in `timezone`. */
export function getDateInterval(date: string, timezone: string): Interval {
  return getDayInterval(resolveZonedDay(date, timezone));
}

/** Returns the instants that the dates of a range cover in `timezone`. */
export function getDateRangeInterval(
  { from, to }: DateRange,
  timezone: string,
): Interval {
  return {
    startMs: getDateInterval(from, timezone).startMs,
    endMs: getDateInterval(to, timezone).endMs,
  };
}

export function getDayInterval(day: ZonedDay): Interval {
  return {
    startMs: toInstantMs(day, 0),
    endMs: toInstantMs(day, MINUTES_PER_DAY),
  };
}

/** Finds by binary search the first minute whose offset differs from `earliestMs`'s. */
function findTransitionMs(
  earliestMs: number,
  latestMs: number,
  timezone: string,
): number {
  const initialOffsetMs = getUtcOffsetMs(earliestMs, timezone);
  let lowMinute = earliestMs / MS_PER_MINUTE;
  let highMinute = latestMs / MS_PER_MINUTE;
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    const offsetMs = getUtcOffsetMs(middleMinute * MS_PER_MINUTE, timezone);
    if (offsetMs === initialOffsetMs) {
      lowMinute = middleMinute;
    } else {
      highMinute = middleMinute;
    }
  }
  return highMinute * MS_PER_MINUTE;
}
