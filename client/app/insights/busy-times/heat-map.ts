import {
  formatCount,
  MINUTES_PER_HOUR,
  type Formatter,
  type Insights,
} from '@dayline/core';
import { preventLineBreaks } from '@/services/prevent-line-breaks';

export type BusyHour = Insights['busyHours'][number];

const HOURS_PER_DAY = 24;
const MIN_COLUMN_COUNT = 8;

/** Lists the hours from the earliest to the latest of `busyHours`, padded to `MIN_COLUMN_COUNT`. */
export function listColumnHours(busyHours: BusyHour[]): number[] {
  const hours = busyHours.map(({ hour }) => hour);
  const firstHour = Math.min(...hours, HOURS_PER_DAY - MIN_COLUMN_COUNT);
  const lastHour = Math.max(...hours, firstHour + MIN_COLUMN_COUNT - 1);
  return Array.from(
    { length: lastHour - firstHour + 1 },
    (_, index) => firstHour + index,
  );
}

export function getMaxBookingCount(busyHours: BusyHour[]): number {
  return Math.max(...busyHours.map(({ bookingCount }) => bookingCount));
}

/** Names the first hour with the most bookings, and counts those that tie with it. */
export function describeBusiestHour(
  busyHours: BusyHour[],
  formatter: Formatter,
): string {
  const maxCount = getMaxBookingCount(busyHours);
  const [busiest, ...ties] = busyHours.filter(
    ({ bookingCount }) => bookingCount === maxCount,
  );
  if (!busiest) throw new Error('busyHours is empty');
  const count = preventLineBreaks(
    formatter.formatLargeCount(maxCount, 'booking'),
  );
  if (ties.length > 0 && ties.length === busyHours.length - 1) {
    return `No time stands out. Each booked hour has ${count}.`;
  }

  const weekday = formatter.formatWeekday(busiest.weekday, 'weekday');
  const start = formatter.formatHour(busiest.hour);
  const end = formatter.formatShortTime((busiest.hour + 1) * MINUTES_PER_HOUR);
  const sentence = `Busiest on ${weekday} from ${start} to ${end}, with ${count}.`;
  if (ties.length === 0) return sentence;
  return `${sentence} Tied with ${formatCount(ties.length, 'other hour')}.`;
}

/** The text alternative of the row of `weekday`, whose hours are `rowHours`. */
export function describeRow(
  weekday: number,
  rowHours: BusyHour[],
  formatter: Formatter,
): string {
  const counts = rowHours.map(
    ({ hour, bookingCount }) =>
      `${formatCount(bookingCount, 'booking')} at ${formatter.formatHour(hour)}`,
  );
  return `${formatter.formatWeekday(weekday, 'weekday')}: ${counts.join(', ') || 'no bookings'}`;
}
