import {
  containsInterval,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  type Interval,
} from '@dayline/core';
import { TOUCH_TARGET } from '@/theme';

const HOUR_HEIGHT = 80;
const BASE_POINTS_PER_MS = HOUR_HEIGHT / (MINUTES_PER_HOUR * MS_PER_MINUTE);

interface ScaleSegment extends Interval {
  pointsPerMs: number;
}

/** A piecewise linear map from instants to vertical offsets, shared by all columns. */
export type TimeScale = ScaleSegment[];

export interface VerticalSpan {
  top: number;
  height: number;
}

/**
 * Creates the scale of `range`. A block that would be shorter than a touch
 * target stretches the time it covers, so it stays aligned with the axis and
 * never overlaps the next block.
 */
export function createTimeScale(
  range: Interval,
  blocks: Interval[],
): TimeScale {
  const shortBlocks = blocks.filter(
    (block) => getMinPointsPerMs(block) > BASE_POINTS_PER_MS,
  );
  const boundaries = new Set([
    ...shortBlocks.flatMap(({ startMs, endMs }) => [startMs, endMs]),
    range.endMs,
  ]);
  const segmentEnds = [...boundaries].sort((first, second) => first - second);

  return segmentEnds.map((endMs, index) => {
    const segment = { startMs: segmentEnds[index - 1] ?? range.startMs, endMs };
    const minimums = shortBlocks
      .filter((block) => containsInterval(block, segment))
      .map(getMinPointsPerMs);
    return {
      ...segment,
      pointsPerMs: Math.max(BASE_POINTS_PER_MS, ...minimums),
    };
  });
}

/** Returns the whole points from the start of `scale` to `instantMs`. */
export function getOffset(scale: TimeScale, instantMs: number): number {
  let offset = 0;
  for (const { startMs, endMs, pointsPerMs } of scale) {
    if (startMs >= instantMs) break;
    offset += (Math.min(endMs, instantMs) - startMs) * pointsPerMs;
  }
  return Math.round(offset);
}

export function getSpan(scale: TimeScale, interval: Interval): VerticalSpan {
  const top = getOffset(scale, interval.startMs);
  return { top, height: getOffset(scale, interval.endMs) - top };
}

function getMinPointsPerMs({ startMs, endMs }: Interval): number {
  return TOUCH_TARGET / (endMs - startMs);
}
