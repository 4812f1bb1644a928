import type { BookingEvent } from '@dayline/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { createPlaceholders, definePreparedQuery } from '../prepared-query';
import { users } from '../tables/accounts';
import { bookingEvents } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { memberships } from '../tables/memberships';

/** A column for a query that joins `users` with their staff member. */
export const actorName = sql<string | null>`coalesce(
  ${staffMembers.displayName}, nullif(${users.displayName}, '')
)`;

const getInsertQuery = definePreparedQuery((database) =>
  database
    .insert(bookingEvents)
    .values(
      createPlaceholders([
        'bookingId',
        'fromStatus',
        'toStatus',
        'fromStartAt',
        'toStartAt',
        'actorId',
        'at',
      ]),
    )
    .prepare('insert_booking_event'),
);

export async function insertBookingEvent(
  database: Database,
  event: Omit<BookingEvent, 'id' | 'actorName'>,
): Promise<void> {
  await getInsertQuery(database).execute(event);
}

const getEventsQuery = definePreparedQuery((database) =>
  database
    .select({
      id: bookingEvents.id,
      bookingId: bookingEvents.bookingId,
      fromStatus: bookingEvents.fromStatus,
      toStatus: bookingEvents.toStatus,
      fromStartAt: bookingEvents.fromStartAt,
      toStartAt: bookingEvents.toStartAt,
      actorId: bookingEvents.actorId,
      actorName,
      at: bookingEvents.at,
    })
    .from(bookingEvents)
    .leftJoin(users, eq(users.id, bookingEvents.actorId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, users.id),
        eq(memberships.shopId, sql.placeholder('shopId')),
      ),
    )
    .leftJoin(staffMembers, eq(staffMembers.id, memberships.staffId))
    .where(
      sql`${bookingEvents.bookingId} = any(${sql.placeholder('bookingIds')})`,
    )
    .orderBy(bookingEvents.creationOrder)
    .prepare('select_booking_events'),
);

export function selectBookingEvents(
  database: Database,
  shopId: string,
  bookingIds: string[],
): Promise<BookingEvent[]> {
  return getEventsQuery(database).execute({ shopId, bookingIds });
}
