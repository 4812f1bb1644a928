import { addDays, MS_PER_MINUTE } from '@dayline/core';
import type { DateRange } from '@/components/calendar/date-range';

export const FUTURE_DAY_COUNT = 7;

/** Overrides the infinite `gcTime` of offline queries, which also keeps a query out of AsyncStorage. */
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
