/** Removes a customer from the rows that depend on their bookings. */
import type { Review } from '@dayline/core';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../database';
import { bookingEvents, bookings } from '../tables/bookings';
import { conversations } from '../tables/chat';
import { reviews } from '../tables/reviews';

interface DeletedConversation {
  id: string;
  photoObjectKeys: string[];
}

/** One parameter, however many `ids` there are. */
function isAnyOf(column: PgColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

/** Clears each actor who is the booking's customer or has never been in the team, such as an earlier customer. */
export async function clearCustomerActors(
  database: Database,
  bookingIds: string[],
): Promise<void> {
  await database.execute(sql`
    update ${bookingEvents} set actor_id = null
    from ${bookings}
    where ${isAnyOf(bookings.id, bookingIds)} and booking_id = bookings.id
      and (actor_id = customer_id or not exists (
        select from memberships where shop_id = bookings.shop_id and user_id = actor_id
        union all
        select from invites where shop_id = bookings.shop_id and used_by = actor_id
      ))
  `);
}

export async function anonymizeBookings(
  database: Database,
  bookingIds: string[],
  updatedAt: string,
): Promise<void> {
  await database
    .update(bookings)
    .set({
      // That of an imported booking is a hash of the customer's details.
      clientId: null,
      customerId: null,
      customerProfileId: null,
      suppliedProfileFields: [],
      customerName: '',
      customerPhone: null,
      customerEmail: null,
      note: '',
      statusReason: null,
      updatedAt,
    })
    .where(isAnyOf(bookings.id, bookingIds));
}

/** Also deletes their messages and the rows of their photos. */
export function deleteConversations(
  database: Database,
  bookingIds: string[],
): Promise<DeletedConversation[]> {
  return database
    .delete(conversations)
    .where(isAnyOf(conversations.bookingId, bookingIds))
    .returning({
      id: conversations.id,
      photoObjectKeys: sql<string[]>`array(
        select object_key from message_photos where conversation_id = conversations.id
      )`,
    });
}

export function selectReviewTexts(
  database: Database,
  bookingIds: string[],
): Promise<Pick<Review, 'id' | 'text' | 'reply'>[]> {
  return database
    .select({ id: reviews.id, text: reviews.text, reply: reviews.reply })
    .from(reviews)
    .where(isAnyOf(reviews.bookingId, bookingIds));
}

export async function clearReviewField(
  database: Database,
  reviewIds: string[],
  field: 'text' | 'reply',
): Promise<void> {
  await database
    .update(reviews)
    .set(field === 'text' ? { text: '' } : { reply: null, repliedAt: null })
    .where(isAnyOf(reviews.id, reviewIds));
}
