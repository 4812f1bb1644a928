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
  /** The wall-clock hour; 24 is the next midnight, and 25 is 1:00 of the next date. */
  hour: number;
  instantMs: number;
}

/** Lists the consecutive hours of `day` that enclose all of `intervals`. */
export function listHourMarks(
  day: ZonedDay,
  intervals: Interval[],
): HourMark[] {
  const instants =
    intervals.length > 0
      ? intervals.flatMap(({ startMs, endMs }) => [startMs, endMs])
      : [toInstantMs(day, DEFAULT_START_MIN)];
  const latestMs = Math.max(...instants);
  const marks = listAllHourMarks(day, latestMs);
  const earliestIndex = findMarkIndex(marks, Math.min(...instants));
  const latestIndex = findMarkIndex(marks, latestMs);

  const lastIndex = Math.min(
    Math.max(latestIndex + 1, earliestIndex + MIN_HOUR_COUNT),
    marks.length - 1,
  );
  const firstIndex = Math.min(earliestIndex, lastIndex - MIN_HOUR_COUNT);
  return marks.slice(firstIndex, lastIndex + 1);
}

/**
 * Lists the hours until midnight, or until `untilMs` if that is later. An hour that
 * daylight saving skips has no mark, unless it is the last; a repeated hour has one.
 */
function listAllHourMarks(day: ZonedDay, untilMs: number): HourMark[] {
  let lastHour = HOURS_PER_DAY;
  while (toInstantMs(day, lastHour * MINUTES_PER_HOUR) < untilMs) lastHour++;
  return Array.from({ length: lastHour + 1 }, (_, hour) => hour)
    .filter(
      (hour) => hour === lastHour || !isInGap(day, hour * MINUTES_PER_HOUR),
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
