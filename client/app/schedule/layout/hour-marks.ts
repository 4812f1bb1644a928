import {
  isInGap,
  MINUTES_PER_HOUR,
  toInstantMs,
  type Interval,
  type ZonedDay,
} from '@dayline/core';

const HOURS_PER_DAY = 24;
/** Enough to fill the screen of a tall phone. */
const MIN_HOUR_COUNT = 8;
const DEFAULT_START_MIN = 9 * MINUTES_PER_HOUR;

interface HourMark {
  /** The wall-clock hour; 24 is the next midnight. */
  hour: number;
  instantMs: number;
}

/** Lists the consecutive hours of `day` that enclose all of `intervals`. */
export function listHourMarks(
  day: ZonedDay,
  intervals: Interval[],
): HourMark[] {
  const marks = listAllHourMarks(day);
  const instants =
    intervals.length > 0
      ? intervals.flatMap(({ startMs, endMs }) => [startMs, endMs])
      : [toInstantMs(day, DEFAULT_START_MIN)];
  const earliestIndex = findMarkIndex(marks, Math.min(...instants));
  const latestIndex = findMarkIndex(marks, Math.max(...instants));

  const lastIndex = Math.min(
    Math.max(latestIndex + 1, earliestIndex + MIN_HOUR_COUNT),
    marks.length - 1,
  );
  const firstIndex = Math.min(earliestIndex, lastIndex - MIN_HOUR_COUNT);
  return marks.slice(firstIndex, lastIndex + 1);
}

/** An hour that daylight saving skips has no mark, unless it ends the day; a repeated hour has one. */
function listAllHourMarks(day: ZonedDay): HourMark[] {
  return Array.from({ length: HOURS_PER_DAY + 1 }, (_, hour) => hour)
    .filter(
      (hour) =>
        hour === HOURS_PER_DAY || !isInGap(day, hour * MINUTES_PER_HOUR),
    )
    .map((hour) => ({
      hour,
      instantMs: toInstantMs(day, hour * MINUTES_PER_HOUR),
    }));
}

/** Finds the last of `marks` at or before `instantMs`. */
function findMarkIndex(marks: HourMark[], instantMs: number): number {
  return marks.filter((mark) => mark.instantMs <= instantMs).length - 1;
}
