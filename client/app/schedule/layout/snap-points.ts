import {
  getShopRanges,
  isInGap,
  MINUTES_PER_DAY,
  toInstantMs,
  type Interval,
} from '@dayline/core';
import type { Axis } from './axis';
import type { ColumnContent } from './column-content';
import { getOffset, type TimeScale } from './time-scale';

/** An hourly grid is too coarse for a finger. */
const MAX_SNAP_STEP_MIN = 30;

/** A start that a tap or a drop can choose. */
export interface SnapPoint {
  top: number;
  startMs: number;
}

interface SnapGrid {
  axis: Axis;
  scale: TimeScale;
  /** What `scale` covers. */
  range: Interval;
  slotStepMin: number;
}

/** Lists the starts of the shop's grid, continued through the closed time of the date. */
export function listSnapPoints(
  { day, zonedDay }: ColumnContent,
  { axis, scale, range, slotStepMin }: SnapGrid,
): SnapPoint[] {
  const stepMin = Math.min(slotStepMin, MAX_SNAP_STEP_MIN);
  const [firstOpenMin = 0, ...laterOpenMins] = getShopRanges(
    day.schedule,
    day.date,
  ).map(({ openMin }) => openMin);
  // The grid starts anew at each opening.
  const gridStarts = [firstOpenMin % stepMin, ...laterOpenMins];

  const points: SnapPoint[] = [];
  for (const [index, gridStartMin] of gridStarts.entries()) {
    const endMin = gridStarts[index + 1] ?? MINUTES_PER_DAY;
    for (let minute = gridStartMin; minute < endMin; minute += stepMin) {
      const axisMs = toInstantMs(axis.day, minute);
      const isInRange = range.startMs <= axisMs && axisMs < range.endMs;
      if (!isInRange || isInGap(zonedDay, minute)) continue;
      points.push({
        top: getOffset(scale, axisMs),
        startMs: toInstantMs(zonedDay, minute),
      });
    }
  }
  return points;
}

/** Finds the last of `points` at or above `y`, or else the first. */
export function findPointAbove(
  points: SnapPoint[],
  y: number,
): SnapPoint | undefined {
  return points.filter(({ top }) => top <= y).at(-1) ?? points[0];
}
