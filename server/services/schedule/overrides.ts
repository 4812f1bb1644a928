/**
 * An override accepts the blocks and days off that a booking overlaps at that
 * moment. One that reaches the booking later revokes it, which makes a conflict.
 */
import {
  getDateRangeInterval,
  MAX_OCCUPIED_MS,
  type DayOff,
  type TimeBlock,
} from '@dayline/core';
import {
  removeOverriddenConflict,
  type ReservedTime,
} from '../../models/bookings/overrides';
import type { ShopContext } from '../context';

/** `previous` is the version of `timeBlock` before an edit. */
export function revokeTimeBlockOverrides(
  { database, shop }: ShopContext,
  timeBlock: TimeBlock,
  previous?: TimeBlock,
): Promise<void> {
  const current = getBlockTime(timeBlock);
  return removeOverriddenConflict(database, shop.id, {
    cause: 'time_block',
    current,
    previous: previous && getBlockTime(previous),
    startsFromMs: current.startMs - MAX_OCCUPIED_MS,
  });
}

/** `previous` is the version of `dayOff` before an edit. */
export function revokeDayOffOverrides(
  { database, shop }: ShopContext,
  dayOff: DayOff,
  previous?: DayOff,
): Promise<void> {
  const current = getDayOffTime(dayOff, shop.timezone);
  return removeOverriddenConflict(database, shop.id, {
    cause: 'day_off',
    current,
    previous: previous && getDayOffTime(previous, shop.timezone),
    // A day off concerns only the bookings that start on it.
    startsFromMs: current.startMs,
  });
}

function getBlockTime({ staffId, startAt, endAt }: TimeBlock): ReservedTime {
  return { staffId, startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

function getDayOffTime(
  { staffId, startDate, endDate }: DayOff,
  timezone: string,
): ReservedTime {
  return {
    staffId,
    ...getDateRangeInterval({ from: startDate, to: endDate }, timezone),
  };
}
