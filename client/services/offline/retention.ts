import { addDays, MS_PER_MINUTE, type DateRange } from '@dayline/core';

export const FUTURE_DAY_COUNT = 7;

/**
 * The options of a query for dates that are only browsed, which is not stored.
 * A query keeps the longest `gcTime` of its observers, so it is stored once its
 * date becomes one of the offline dates.
 */
export const SHORT_RETENTION = { gcTime: MS_PER_MINUTE };

/** Returns the dates whose data is stored for offline reading. */
export function getOfflineDates(today: string): DateRange {
  return { from: today, to: addDays(today, FUTURE_DAY_COUNT) };
}

export function hasOfflineDate(
  { from, to }: DateRange,
  today: string,
): boolean {
  const offlineDates = getOfflineDates(today);
  return from <= offlineDates.to && offlineDates.from <= to;
}
