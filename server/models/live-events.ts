/** Events between server processes. They hold no content, and each process decides who may see one. */
import { on } from 'node:events';
import type { ChatSide } from '@dayline/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';

const LIVE_EVENT_CHANNEL = 'live_events';
const RESPONSE_TIMEOUT_MS = 5000;

export interface BookingUpdatedEvent {
  type: 'booking.updated';
  shopId: string;
  bookingId: string;
  /** Before and after the change, as are `customerIds`. */
  staffIds: string[];
  customerIds: string[];
}

/** Hours, a day off, a time block or a service has changed. */
export interface ScheduleUpdatedEvent {
  type: 'schedule.updated';
  shopId: string;
  /** Whose time block changed. Null for a change that the whole team may see. */
  staffIds: string[] | null;
}

interface NewMessageEvent {
  type: 'message.new';
  conversationId: string;
  messageId: string;
  /** The message was sent again, so the event is for its sender alone. */
  isRepeat: boolean;
}

/** The user has read the conversation for `side`, up to the message. */
interface MessageReadEvent {
  type: 'message.read';
  conversationId: string;
  messageId: string;
  userId: string;
  side: ChatSide;
}

export type ChatEvent = NewMessageEvent | MessageReadEvent;

/** Some sessions of the user have been deleted. */
interface SessionEndedEvent {
  type: 'session.ended';
  userId: string;
}

export type LiveEvent =
  BookingUpdatedEvent | ScheduleUpdatedEvent | ChatEvent | SessionEndedEvent;

interface EventConnection {
  database: Database;
  /** In commit order. It throws once the connection is lost or its signal aborts. */
  events: AsyncIterable<LiveEvent>;
  close(): Promise<void>;
}

/** `payload` is a `LiveEvent` as JSON. */
export function toNotifyCall(payload: SQLWrapper): SQL {
  return sql`pg_notify(${LIVE_EVENT_CHANNEL}, ${payload})`;
}

const getNotifyQuery = definePreparedQuery((database) =>
  database
    .select({ result: toNotifyCall(sql`payload`) })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`)
    .prepare('publish_live_events'),
);

/** PostgreSQL delivers `events`, in order, when the transaction of `database` commits. */
export async function publishLiveEvents(
  database: Database,
  events: LiveEvent[],
): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await getNotifyQuery(database).execute({ payloads });
}

export function publishLiveEvent(
  database: Database,
  event: LiveEvent,
): Promise<void> {
  return publishLiveEvents(database, [event]);
}

/** Opens a connection outside `pool`, under the same monitor, that listens for the events of every process. */
export async function openEventConnection(
  pool: pg.Pool,
  signal: AbortSignal,
): Promise<EventConnection> {
  const client = new pg.Client({
    ...pool.options,
    application_name: LIVE_EVENT_CHANNEL,
    connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
  });
  // `notifications` throws the first error. A second one without a listener would end the process.
  client.on('error', () => undefined);
  const notifications = on(client, 'notification', { signal });

  async function close(): Promise<void> {
    await notifications.return?.();
    await client.end();
  }

  async function* readEvents(): AsyncIterable<LiveEvent> {
    for await (const [{ payload }] of notifications) yield JSON.parse(payload);
  }

  try {
    await client.connect();
    await client.query(`listen ${LIVE_EVENT_CHANNEL}`);
  } catch (error) {
    await close();
    throw error;
  }
  const database = drizzle({ client, casing: 'snake_case' });
  return { database, events: readEvents(), close };
}
