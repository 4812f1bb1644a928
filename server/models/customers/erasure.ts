/** Removes a customer from the rows that depend on their bookings. */
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
import { bookingEvents, bookings } from '../tables/bookings';
import { conversations } from '../tables/chat';
import { reviews } from '../tables/reviews';

interface DeletedConversation {
  id: string;
  photoObjectKeys: string[];
}

function isInBookingIds(column: PgColumn): SQL {
  return sql`${column} = any(${hideFromPlanner('bookingIds', 'uuid[]')})`;
}

const getActorsQuery = definePreparedQuery((database) =>
  database
    .update(bookingEvents)
    .set({ actorId: null })
    .from(bookings)
    .where(
      sql`${isInBookingIds(bookings.id)} and booking_id = bookings.id
        and (actor_id = customer_id or not exists (
          select from memberships where shop_id = bookings.shop_id and user_id = actor_id
          union all
          select from invites where shop_id = bookings.shop_id and used_by = actor_id
        ))`,
    )
    .prepare('clear_customer_actors'),
);

/** Clears each actor who is the booking's customer or has never been in the team, such as an earlier customer. */
export async function clearCustomerActors(
  database: Database,
  bookingIds: string[],
): Promise<void> {
  await getActorsQuery(database).execute({ bookingIds });
}

const getAnonymizeQuery = definePreparedQuery((database) =>
  database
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
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(isInBookingIds(bookings.id))
    .prepare('anonymize_bookings'),
);

export async function anonymizeBookings(
  database: Database,
  bookingIds: string[],
  updatedAt: string,
): Promise<void> {
  await getAnonymizeQuery(database).execute({ bookingIds, updatedAt });
}

const getConversationsQuery = definePreparedQuery((database) =>
  database
    .delete(conversations)
    .where(
      sql`id = any(array(
        select id from conversations where ${isInBookingIds(conversations.bookingId)}
        union
        select conversation_id
        from users
        join messages on sender_id = users.id and sender_side = 'customer'
        join conversations on conversations.id = conversation_id and customer_id is null
        where email = any(${hideFromPlanner('emails', 'text[]')})
          and shop_id = ${sql.placeholder('shopId')}
      ))`,
    )
    .returning({
      id: conversations.id,
      photoObjectKeys: sql<string[]>`array(
        select object_key from message_photos where conversation_id = conversations.id
      )`,
    })
    .prepare('delete_customer_conversations'),
);

/**
 * Also deletes their messages and the rows of their photos. `emails` finds the
 * closed conversations of bookings that a correction gave to someone else.
 */
export function deleteConversations(
  database: Database,
  shopId: string,
  bookingIds: string[],
  emails: string[],
): Promise<DeletedConversation[]> {
  return getConversationsQuery(database).execute({
    shopId,
    bookingIds,
    emails,
  });
}

const getReviewsQuery = definePreparedQuery((database) =>
  database
    .update(reviews)
    .set({ text: '', reply: null, repliedAt: null })
    .where(isInBookingIds(reviews.bookingId))
    .prepare('clear_review_texts'),
);

/** The ratings stay. */
export async function clearReviewTexts(
  database: Database,
  bookingIds: string[],
): Promise<void> {
  await getReviewsQuery(database).execute({ bookingIds });
}
