import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { toNotifyCall, type BookingUpdatedEvent } from '../live-events';
import { createPlaceholders, definePreparedQuery } from '../prepared-query';
import { users } from '../tables/accounts';
import { bookingEvents } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';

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
        'fromStaffId',
        'toStaffId',
        'actorId',
        'at',
      ]),
    )
    .returning({ result: toNotifyCall(sql.placeholder('payload')) })
    .prepare('insert_booking_event'),
);

/** Also publishes `liveEvent`, in the same round trip. */
export async function insertBookingEvent(
  database: Database,
  event: Required<Omit<typeof bookingEvents.$inferInsert, 'id'>>,
  liveEvent: BookingUpdatedEvent,
): Promise<void> {
  const payload = JSON.stringify(liveEvent);
  await getInsertQuery(database).execute({ ...event, payload });
}
