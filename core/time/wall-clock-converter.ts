import { getUtcDate, MS_PER_DAY } from './calendar-date';
import { resolveZonedDay, type ZonedDay } from './timezone';

/** Returns the instant at which a clock in UTC shows the wall-clock time of `instantMs`. */
export type WallClockConverter = (instantMs: number) => number;

/** For thousands of instants: it calls `Intl` once per date, where `toWallClock` does for each instant. */
export function createWallClockConverter(timezone: string): WallClockConverter {
  const dayByNumber = new Map<number, ZonedDay>();
  return (instantMs) => {
    const dayNumber = Math.floor(instantMs / MS_PER_DAY);
    const day =
      dayByNumber.get(dayNumber) ??
      resolveZonedDay(getUtcDate(instantMs), timezone);
    dayByNumber.set(dayNumber, day);
    const offsetMs =
      instantMs < day.transitionMs ? day.offsetBeforeMs : day.offsetAfterMs;
    return instantMs + offsetMs;
  };
}
