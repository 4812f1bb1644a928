/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Picks a range by taps: a later date extends a single day, and any other tap starts again. */
export function extendDateRange(
  range: DateRange | null,
  date: string,
): DateRange {
  const extendsSingleDay =
    range && range.from === range.to && date > range.from;
  return { from: extendsSingleDay ? range.from : date, to: date };
}
