import type { HourLayout } from './timeline-layout';

/** The largest part of the viewport that may lie above the current time. */
const MAX_PAST_FRACTION = 0.4;
/** The largest part of the viewport that may lie above `contentBottom`. */
const MAX_CONTENT_FRACTION = 0.9;

interface ScrollLayout {
  hours: HourLayout[];
  viewportHeight: number;
  /** Caps the offset so that what lies above it stays in view. */
  contentBottom?: number;
}

/** Returns the scroll offset that shows `nowTop` below the recent past, from an hour line if one is near. */
export function getNowScrollOffset(
  nowTop: number,
  layout: ScrollLayout,
): number {
  const nowOffset = getOffsetAbove(nowTop, MAX_PAST_FRACTION, layout);
  if (layout.contentBottom === undefined) return nowOffset;
  return Math.min(
    nowOffset,
    getOffsetAbove(layout.contentBottom, MAX_CONTENT_FRACTION, layout),
  );
}

function getOffsetAbove(
  targetTop: number,
  maxFraction: number,
  { hours, viewportHeight }: ScrollLayout,
): number {
  const minOffset = targetTop - viewportHeight * maxFraction;
  const hour = hours.find(({ top }) => minOffset <= top && top <= targetTop);
  return hour?.top ?? minOffset;
}

/** Returns the offset among `hours` of the wall-clock time that lay at `offset` among `previousHours`. */
export function convertScrollOffset(
  offset: number,
  previousHours: HourLayout[],
  hours: HourLayout[],
): number {
  const previous = previousHours.filter(({ top }) => top <= offset).at(-1);
  if (!previous) return 0;
  const current = hours.filter(({ hour }) => hour <= previous.hour).at(-1);
  if (!current) return 0;
  // Short bookings stretch an hour, so its height can differ.
  const previousHeight = getHourHeight(previous, previousHours);
  const fraction =
    previousHeight > 0 ? (offset - previous.top) / previousHeight : 0;
  return current.top + fraction * getHourHeight(current, hours);
}

/** The last of `hours` ends the axis, and has no height. */
function getHourHeight(hour: HourLayout, hours: HourLayout[]): number {
  const next = hours[hours.indexOf(hour) + 1];
  return next ? next.top - hour.top : 0;
}
