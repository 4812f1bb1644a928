import type { Booking } from '@dayline/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { bookings } from '../tables/bookings';

/** Stores the `staffId` of each of `reassignedBookings`. What was overridden applied to the previous person, so it is cleared. */
export async function updateBookingStaff(
  database: Database,
  shopId: string,
  reassignedBookings: Pick<Booking, 'id' | 'staffId'>[],
  updatedAt: string,
): Promise<void> {
  const ids = sql.param(reassignedBookings.map(({ id }) => id));
  const staffIds = sql.param(reassignedBookings.map(({ staffId }) => staffId));
  await database
    .update(bookings)
    .set({
      staffId: sql`assignment.staff_id`,
      overriddenConflicts: [],
      updatedAt,
    })
    .from(
      sql`unnest(${ids}::uuid[], ${staffIds}::uuid[]) as assignment(id, staff_id)`,
    )
    .where(
      and(eq(bookings.shopId, shopId), eq(bookings.id, sql`assignment.id`)),
    );
}
