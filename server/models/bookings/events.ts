import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { toNotifyCall, type BookingUpdatedEvent } from '../live-events';
import { definePreparedQuery } from '../prepared-query';
import { users } from '../tables/accounts';
import type { bookingEvents } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';

type NewBookingEvent = Required<Omit<typeof bookingEvents.$inferInsert, 'id'>>;

/** A column for a query that joins `users` with their staff member. */
export const actorName = sql<string | null>`coalesce(
  ${staffMembers.displayName}, nullif(${users.displayName}, '')
)`;

const getInsertQuery = definePreparedQuery((database) => {
  const newEvents = database.$with('new_events', {}).as(sql`
    insert into booking_events (
      booking_id, from_status, to_status, from_start_at, to_start_at,
      from_staff_id, to_staff_id, actor_id, at
    )
    select * from json_to_recordset(${sql.placeholder('events')}) as event (
      "bookingId" uuid, "fromStatus" booking_status, "toStatus" booking_status,
      "fromStartAt" timestamptz, "toStartAt" timestamptz,
      "fromStaffId" uuid, "toStaffId" uuid, "actorId" uuid, at timestamptz
    )
  `);
  return database
    .with(newEvents)
    .select({ result: toNotifyCall(sql`payload`) })
    .from(
      sql`json_array_elements_text(${sql.placeholder('liveEvents')}) as payload`,
    )
    .prepare('insert_booking_events');
});

/** Also publishes `liveEvents`, in the same round trip. */
export async function insertBookingEvents(
  database: Database,
  events: NewBookingEvent[],
  liveEvents: BookingUpdatedEvent[],
): Promise<void> {
  await getInsertQuery(database).execute({
    events: JSON.stringify(events),
    liveEvents: JSON.stringify(liveEvents),
  });
}
