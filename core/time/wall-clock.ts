/**
 * The only conversion from an instant to a timezone's wall clock. It needs
 * only `Intl`, which keeps date-fns out of the booking site's first download.
 */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './calendar-date';
import { memoizeByInstant } from './instant-cache';
import { toIntlTimezone } from './intl-timezone';

const formatByTimezone = new Map<string, Intl.DateTimeFormat>();

export interface WallClock {
  readonly date: string;
  readonly minuteOfDay: number;
}

export const toWallClock = memoizeByInstant(computeWallClock);

function computeWallClock(instantMs: number, timezone: string): WallClock {
  const parts = getFormat(timezone).formatToParts(new Date(instantMs));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  const minuteCount = Number(hour) * MINUTES_PER_HOUR + Number(minute);
  return {
    date: `${year}-${month}-${day}`,
    // With `hour12: false`, Hermes can write hour 0 as 24 of the same date.
    minuteOfDay: minuteCount % MINUTES_PER_DAY,
  };
}

/** Memoized, since constructing a format is slow. */
function getFormat(timezone: string): Intl.DateTimeFormat {
  const format =
    formatByTimezone.get(timezone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: toIntlTimezone(timezone),
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatByTimezone.set(timezone, format);
  return format;
}
