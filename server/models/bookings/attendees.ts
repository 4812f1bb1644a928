import { SCHEDULED_STATUSES, type Booking, type ClassKey } from '@dayline/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { bookings } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { bookingColumns } from './bookings';

const getAttendeesQuery = definePreparedQuery((database) =>
  database
    .select(bookingColumns)
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(
      and(
        eq(bookings.shopId, sql.placeholder('shopId')),
        eq(bookings.serviceId, sql.placeholder('serviceId')),
        eq(bookings.staffId, sql.placeholder('staffId')),
        eq(bookings.startAt, sql.placeholder('startAt')),
        inArray(bookings.status, SCHEDULED_STATUSES).inlineParams(),
      ),
    )
    .orderBy(bookings.id)
    .prepare('select_attendees'),
);

/** Selects the bookings of a class that were not declined or cancelled. */
export function selectAttendees(
  database: Database,
  shopId: string,
  { serviceId, staffId, startAt }: ClassKey,
): Promise<Booking[]> {
  return getAttendeesQuery(database).execute({
    shopId,
    serviceId,
    staffId,
    startAt,
  });
}
