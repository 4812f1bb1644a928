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
