import type { ScheduledBooking } from '@dayline/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { bookings } from '../tables/bookings';
import { matchesFilter, type BookingFilter } from './filter';

const groupColumns = {
  staffId: bookings.staffId,
  serviceId: bookings.serviceId,
  status: bookings.status,
  durationMin: bookings.durationMin,
  bufferMin: bookings.bufferMin,
  partySize: bookings.partySize,
};

/**
 * Selects only what the scheduling rules read, in no order. A month can hold
 * thousands of bookings, and decoding a row costs more than finding it, so
 * those that differ only in id and start arrive as one row.
 */
export async function selectScheduledBookings(
  database: Database,
  shopId: string,
  filter: BookingFilter,
): Promise<(ScheduledBooking & { id: string })[]> {
  const groups = await database
    .select({
      ...groupColumns,
      ids: sql<string[]>`json_agg(${bookings.id})`,
      startsMs: sql<number[]>`json_agg(
        (date_part('epoch', ${bookings.startAt}) * 1000)::bigint
      )`,
    })
    .from(bookings)
    .where(matchesFilter(shopId, filter))
    .groupBy(...Object.values(groupColumns));

  return groups.flatMap((group) =>
    group.ids.map((id, index) => ({
      id,
      startMs: Number(group.startsMs[index]),
      staffId: group.staffId,
      serviceId: group.serviceId,
      status: group.status,
      durationMin: group.durationMin,
      bufferMin: group.bufferMin,
      partySize: group.partySize,
    })),
  );
}
