/** Events between server processes. They hold no content, and each process decides who may see one. */
import { sql } from 'drizzle-orm';
import type { Database } from './database';

export const LIVE_EVENT_CHANNEL = 'live_events';

interface BookingUpdatedEvent {
  type: 'booking.updated';
  shopId: string;
  bookingId: string;
  /** Before and after the change, as are `customerIds`. */
  staffIds: string[];
  customerIds: string[];
}

/** Some sessions of the user have been deleted. */
interface SessionEndedEvent {
  type: 'session.ended';
  userId: string;
}

export type LiveEvent = BookingUpdatedEvent | SessionEndedEvent;

/** PostgreSQL delivers `event` when the transaction of `database` commits. */
export async function publishLiveEvent(
  database: Database,
  event: LiveEvent,
): Promise<void> {
  await database.execute(
    sql`select pg_notify(${LIVE_EVENT_CHANNEL}, ${JSON.stringify(event)})`,
  );
}
