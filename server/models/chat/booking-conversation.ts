/** The one open conversation of a booking that has a customer account. */
import type { Booking } from '@dayline/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { createPlaceholders, definePreparedQuery } from '../prepared-query';
import { bookings } from '../tables/bookings';
import { conversations } from '../tables/chat';

/** A column for a query that joins `bookings` with another table. */
export const openConversationId = sql<string | null>`(
  select ${conversations.id} from ${conversations}
  where ${conversations.bookingId} = ${bookings.id}
    and ${conversations.customerId} is not null
)`;

const getInsertQuery = definePreparedQuery((database) =>
  database
    .insert(conversations)
    .values(
      createPlaceholders(['bookingId', 'shopId', 'staffId', 'customerId']),
    )
    .prepare('insert_conversation'),
);

/** Does nothing for a booking with no `customerId`. */
export async function insertConversation(
  database: Database,
  {
    id: bookingId,
    shopId,
    staffId,
    customerId,
  }: Pick<Booking, 'id' | 'shopId' | 'staffId' | 'customerId'>,
): Promise<void> {
  if (!customerId) return;
  await getInsertQuery(database).execute({
    bookingId,
    shopId,
    staffId,
    customerId,
  });
}

export async function closeConversation(
  database: Database,
  bookingId: string,
): Promise<void> {
  await database
    .update(conversations)
    .set({ customerId: null })
    .where(eq(conversations.bookingId, bookingId));
}
