import type { Booking, Interval } from '@dayline/core';
import { and, eq, or, sql } from 'drizzle-orm';
import { matchesFilter } from '../../bookings/filter';
import { toEpochMs } from '../../columns';
import type { Database } from '../../database';
import { bookings } from '../../tables/bookings';
import { staffMembers } from '../../tables/catalog';

export interface ExistingBooking extends Pick<
  Booking,
  | 'serviceId'
  | 'staffId'
  | 'staffName'
  | 'customerName'
  | 'isWalkIn'
  | 'customerPhone'
  | 'customerEmail'
> {
  clientId: string | null;
  startMs: number;
}

/** Selects the bookings, in any status, that start within `interval` or have one of `clientIds`. */
export function selectExistingBookings(
  database: Database,
  shopId: string,
  { interval, clientIds }: { interval: Interval; clientIds: string[] },
): Promise<ExistingBooking[]> {
  return database
    .select({
      clientId: bookings.clientId,
      serviceId: bookings.serviceId,
      staffId: bookings.staffId,
      staffName: staffMembers.displayName,
      customerName: bookings.customerName,
      isWalkIn: bookings.isWalkIn,
      customerPhone: bookings.customerPhone,
      customerEmail: bookings.customerEmail,
      startMs: toEpochMs(bookings.startAt),
    })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(
      or(
        matchesFilter(shopId, {
          startsFromMs: interval.startMs,
          startsBeforeMs: interval.endMs,
        }),
        and(
          eq(bookings.shopId, shopId),
          sql`${bookings.clientId} = any(${sql.param(clientIds)})`,
        ),
      ),
    );
}
