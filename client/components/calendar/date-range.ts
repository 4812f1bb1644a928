import type { DateRange } from '@dayline/core';

/** Picks a range by taps: a later date extends a single day, and any other tap starts again. */
export function extendDateRange(
  range: DateRange | null,
  date: string,
): DateRange {
  const extendsSingleDay =
    range && range.from === range.to && date > range.from;
  return { from: extendsSingleDay ? range.from : date, to: date };
}
