/** The half-open interval `[startMs, endMs)` in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function overlapsInterval(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.startMs <= inner.startMs && inner.endMs <= outer.endMs;
}

export function isWithinAnyInterval(
  inner: Interval,
  intervals: Interval[],
): boolean {
  return intervals.some((outer) => containsInterval(outer, inner));
}

/** Returns the parts of `intervals` that none of `gaps` covers, in their order. */
export function subtractIntervals(
  intervals: Interval[],
  gaps: Interval[],
): Interval[] {
  let remainders = intervals;
  for (const gap of gaps) {
    remainders = remainders.flatMap((part) => subtractInterval(part, gap));
  }
  return remainders;
}

function subtractInterval(interval: Interval, gap: Interval): Interval[] {
  if (!overlapsInterval(interval, gap)) return [interval];
  return [
    { startMs: interval.startMs, endMs: gap.startMs },
    { startMs: gap.endMs, endMs: interval.endMs },
  ].filter(({ startMs, endMs }) => startMs < endMs);
}
