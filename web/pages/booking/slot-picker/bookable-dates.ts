import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  toWallClock,
  type BookingWindow,
  type SlotDay,
} from '@dayline/core';

/** A booking window as dates in the shop's timezone. */
export interface BookableDates {
  today: string;
  /** The date on which the lead time ends. */
  firstDate: string;
  lastDate: string;
}

export type DayStatus =
  'free' | 'no_class' | 'closed' | 'full' | 'too_soon' | 'too_far';

export function getBookableDates(
  { nowMs, leadTimeMin, advanceDays }: BookingWindow,
  timezone: string,
): BookableDates {
  return {
    today: toWallClock(nowMs, timezone).date,
    firstDate: toWallClock(nowMs + leadTimeMin * MS_PER_MINUTE, timezone).date,
    lastDate: toWallClock(nowMs + advanceDays * MS_PER_DAY, timezone).date,
  };
}

export function isSelectableDate(
  date: string,
  { today, lastDate }: BookableDates,
): boolean {
  return today <= date && date <= lastDate;
}

/** Only a day that lies wholly inside the window counts as full. */
export function getDayStatus(
  { date, closed, hasClass, slots }: SlotDay,
  { firstDate, lastDate }: BookableDates,
): DayStatus {
  if (slots.length > 0) return 'free';
  if (hasClass === false) return 'no_class';
  if (closed) return 'closed';
  if (date <= firstDate) return 'too_soon';
  return date >= lastDate ? 'too_far' : 'full';
}
