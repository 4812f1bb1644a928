/** A block is stored as two instants and edited as a date and wall-clock times. */
import {
  MS_PER_MINUTE,
  MINUTES_PER_DAY,
  resolveZonedDay,
  toInstantMs,
  toTimestamp,
  toWallClock,
  type MinuteRange,
  type TimeBlock,
  type WallClock,
} from '@dayline/core';

export type BlockTimes = Pick<TimeBlock, 'startAt' | 'endAt'>;

export function getLengthMin({ startAt, endAt }: BlockTimes): number {
  return (Date.parse(endAt) - Date.parse(startAt)) / MS_PER_MINUTE;
}

export function createTimes(startAt: string, lengthMin: number): BlockTimes {
  const endAt = toTimestamp(Date.parse(startAt) + lengthMin * MS_PER_MINUTE);
  return { startAt, endAt };
}

export function toZonedTimestamp(
  { date, minuteOfDay }: WallClock,
  timezone: string,
): string {
  return toTimestamp(toInstantMs(resolveZonedDay(date, timezone), minuteOfDay));
}

/** Returns the date of the start and both wall-clock times. An end at midnight is the end of the day. */
export function toWallClockTimes(
  { startAt, endAt }: BlockTimes,
  timezone: string,
): MinuteRange & { date: string; endsOnLaterDate: boolean } {
  const start = toWallClock(Date.parse(startAt), timezone);
  const end = toWallClock(Date.parse(endAt), timezone);
  return {
    date: start.date,
    openMin: start.minuteOfDay,
    closeMin: end.minuteOfDay || MINUTES_PER_DAY,
    endsOnLaterDate: end.date > start.date && end.minuteOfDay > 0,
  };
}

/** Moves the block to `start` with its length. A block whose end is not after its start is being corrected, so that end keeps its time. */
export function moveStart(
  times: BlockTimes,
  start: WallClock,
  timezone: string,
): BlockTimes {
  const startAt = toZonedTimestamp(start, timezone);
  const lengthMin = getLengthMin(times);
  if (lengthMin > 0) return createTimes(startAt, lengthMin);
  const { closeMin } = toWallClockTimes(times, timezone);
  const endAt = toZonedTimestamp({ ...start, minuteOfDay: closeMin }, timezone);
  return { startAt, endAt };
}
