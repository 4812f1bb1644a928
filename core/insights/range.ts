import type { InsightsQuery } from '../schemas/customers/insights';
import {
  getDateInterval,
  resolveZonedDay,
  toInstantMs,
} from '../time/timezone';
import { toWallClock } from '../time/wall-clock';

export interface InsightsRange {
  /** Inclusive. */
  startsFromMs: number;
  /** Exclusive. It also ends the working time. */
  startsBeforeMs: number;
  /** A booking that ends later counts as confirmed, like one that is in progress now. */
  markedByMs?: number;
}

/** Returns the instants between which the bookings of `query` start. */
export function resolveInsightsRange(
  { from, to, untilCurrentTime }: InsightsQuery,
  timezone: string,
  nowMs: number,
): InsightsRange {
  const startsFromMs = getDateInterval(from, timezone).startMs;
  if (!untilCurrentTime) {
    return {
      startsFromMs,
      startsBeforeMs: getDateInterval(to, timezone).endMs,
    };
  }
  const { date: today, minuteOfDay } = toWallClock(nowMs, timezone);
  if (to >= today) return { startsFromMs, startsBeforeMs: nowMs + 1 };
  const cutoffMs = toInstantMs(resolveZonedDay(to, timezone), minuteOfDay);
  return { startsFromMs, startsBeforeMs: cutoffMs + 1, markedByMs: cutoffMs };
}
