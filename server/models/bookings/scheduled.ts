/**
 * Selects only what the scheduling rules read, in no order. A month can hold
 * thousands of bookings, and decoding a row costs more than finding it, so
 * those that differ only in their start arrive as one row.
 */
import {
  OCCUPYING_STATUSES,
  toTimestamp,
  type Interval,
  type ScheduledBooking,
} from '@dayline/core';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { toEpochMs } from '../columns';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { bookings } from '../tables/bookings';
import { matchesFilter, type BookingFilter } from './filter';

interface BookingGroup extends Omit<ScheduledBooking, 'startMs'> {
  startsMs: number[];
}

interface OccupancyFilter {
  staffIds: string[];
  /** Holds the start of each booking. */
  interval: Interval;
  excludedBookingId?: string;
}

export const sharedColumns = {
  staffId: bookings.staffId,
  serviceId: bookings.serviceId,
  status: bookings.status,
  durationMin: bookings.durationMin,
  bufferMin: bookings.bufferMin,
  partySize: bookings.partySize,
};

export const groupColumns = {
  ...sharedColumns,
  startsMs: sql<number[]>`json_agg(${toEpochMs(bookings.startAt)})`,
};

export function selectScheduledBookings(
  database: Database,
  shopId: string,
  filter: BookingFilter,
): Promise<ScheduledBooking[]> {
  return database
    .select(groupColumns)
    .from(bookings)
    .where(matchesFilter(shopId, filter))
    .groupBy(...Object.values(sharedColumns))
    .then(flattenGroups);
}

const getOccupyingQuery = definePreparedQuery((database) =>
  database
    .select(groupColumns)
    .from(bookings)
    .where(
      and(
        eq(bookings.shopId, sql.placeholder('shopId')),
        sql`${bookings.staffId} = any(${sql.placeholder('staffIds')})`,
        inArray(bookings.status, OCCUPYING_STATUSES).inlineParams(),
        gte(bookings.startAt, sql.placeholder('startsFrom')),
        lt(bookings.startAt, sql.placeholder('startsBefore')),
        sql`${bookings.id} is distinct from ${sql.placeholder('excludedBookingId')}`,
      ),
    )
    .groupBy(...Object.values(sharedColumns))
    .prepare('select_occupying_bookings'),
);

export function selectOccupyingBookings(
  database: Database,
  shopId: string,
  { staffIds, interval, excludedBookingId }: OccupancyFilter,
): Promise<ScheduledBooking[]> {
  return getOccupyingQuery(database)
    .execute({
      shopId,
      staffIds,
      excludedBookingId,
      startsFrom: toTimestamp(interval.startMs),
      startsBefore: toTimestamp(interval.endMs),
    })
    .then(flattenGroups);
}

function flattenGroups(groups: BookingGroup[]): ScheduledBooking[] {
  return groups.flatMap((group) =>
    group.startsMs.map((startMs) => ({
      startMs,
      staffId: group.staffId,
      serviceId: group.serviceId,
      status: group.status,
      durationMin: group.durationMin,
      bufferMin: group.bufferMin,
      partySize: group.partySize,
    })),
  );
}
