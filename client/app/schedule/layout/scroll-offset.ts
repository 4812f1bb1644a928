import type { HourLayout } from './timeline-layout';

/** The largest part of the viewport that may lie above the current time. */
const MAX_PAST_FRACTION = 0.4;

/** Returns the scroll offset that shows `nowTop` below the recent past, from an hour line if one is near. */
export function getNowScrollOffset(
  hours: HourLayout[],
  nowTop: number,
  viewportHeight: number,
): number {
  const minOffset = nowTop - viewportHeight * MAX_PAST_FRACTION;
  const hour = hours.find(({ top }) => minOffset <= top && top <= nowTop);
  return hour?.top ?? minOffset;
}
