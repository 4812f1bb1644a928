import {
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  toTimestamp,
  toWallClock,
  type Booking,
  type CreateTimeBlockRequest,
} from '@dayline/core';
import { createTimes, toZonedTimestamp } from './block-times';

const START_STEP_MS = 15 * MS_PER_MINUTE;
const NOON_MIN = 12 * MINUTES_PER_HOUR;
const LUNCH_STARTS = {
  fromMin: 11 * MINUTES_PER_HOUR,
  beforeMin: 15 * MINUTES_PER_HOUR,
};
const LUNCH = { label: 'Lunch', lengthMin: 60 };
const BREAK = { label: 'Break', lengthMin: 30 };

/** Proposes the next quarter hour for today or no `date`, and noon for any other. */
export function proposeStartAt(
  date: string | undefined,
  nowMs: number,
  timezone: string,
): string {
  if (date && date !== toWallClock(nowMs, timezone).date) {
    return toZonedTimestamp({ date, minuteOfDay: NOON_MIN }, timezone);
  }
  return toTimestamp(Math.ceil(nowMs / START_STEP_MS) * START_STEP_MS);
}

/** Proposes lunch around midday and otherwise a break. It ends no later than the start of that person's next booking. */
export function proposeBlock(
  { staffId, startAt }: Pick<CreateTimeBlockRequest, 'staffId' | 'startAt'>,
  bookings: Pick<Booking, 'staffId' | 'startAt'>[],
  timezone: string,
): CreateTimeBlockRequest {
  const startMs = Date.parse(startAt);
  const { minuteOfDay } = toWallClock(startMs, timezone);
  const isLunchTime =
    LUNCH_STARTS.fromMin <= minuteOfDay && minuteOfDay < LUNCH_STARTS.beforeMin;
  const { label, lengthMin } = isLunchTime ? LUNCH : BREAK;
  const minutesToBookings = bookings
    .filter((booking) => booking.staffId === staffId)
    .map((booking) => (Date.parse(booking.startAt) - startMs) / MS_PER_MINUTE)
    .filter((minuteCount) => minuteCount > 0);
  return {
    staffId,
    label,
    ...createTimes(startAt, Math.min(lengthMin, ...minutesToBookings)),
  };
}
