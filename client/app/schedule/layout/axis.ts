import { resolveZonedDay, type Interval, type ZonedDay } from '@dayline/core';

/** A day without a transition, whose instants are the milliseconds since midnight. */
const WALL_CLOCK_DAY = resolveZonedDay('1970-01-01', 'UTC');

/** The vertical coordinate that all columns share, in milliseconds. */
export interface Axis {
  /** Converts a wall-clock time to the coordinate, with `toInstantMs`. */
  day: ZonedDay;
  /** Converts an instant of the column whose date is `columnDay`. */
  toAxisMs: (columnDay: ZonedDay, instantMs: number) => number;
}

/** The axis of one date, on which heights follow elapsed time. */
export function createElapsedAxis(day: ZonedDay): Axis {
  return { day, toAxisMs: (_columnDay, instantMs) => instantMs };
}

/** The axis of several dates, on which 9:00 is level in all of them even if the clocks change. */
export const WALL_CLOCK_AXIS: Axis = {
  day: WALL_CLOCK_DAY,
  toAxisMs(columnDay, instantMs) {
    const offsetMs =
      instantMs < columnDay.transitionMs
        ? columnDay.offsetBeforeMs
        : columnDay.offsetAfterMs;
    return instantMs + offsetMs - columnDay.utcMidnightMs;
  },
};

/** An interval that would end before its start, because the clocks go back, keeps its duration. */
export function toAxisInterval(
  axis: Axis,
  columnDay: ZonedDay,
  interval: Interval,
): Interval {
  const startMs = axis.toAxisMs(columnDay, interval.startMs);
  const endMs = axis.toAxisMs(columnDay, interval.endMs);
  const durationMs = interval.endMs - interval.startMs;
  return { startMs, endMs: endMs > startMs ? endMs : startMs + durationMs };
}
