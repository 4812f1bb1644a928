import { INTEGER_BOUNDS, LENGTH_BOUNDS } from '@dayline/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength, checkRange, referenceWithinShop } from '../constraints';
import { bookings } from './bookings';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    bookingId: uuid().notNull().unique('reviews_booking_unique'),
    rating: integer().notNull(),
    text: text().notNull().default(''),
    hidden: boolean().notNull().default(false),
    reply: text(),
    hasReply: boolean().generatedAlwaysAs(sql`reply is not null`),
    repliedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('reviews_group_index').on(
      table.shopId,
      table.rating,
      table.hidden,
      table.hasReply,
      table.createdAt,
      table.id,
    ),
    referenceWithinShop(table.shopId, table.bookingId, bookings).onDelete(
      'cascade',
    ),
    checkRange(table.rating, INTEGER_BOUNDS.rating),
    checkLength(table.text, LENGTH_BOUNDS.paragraph),
    checkLength(table.reply, LENGTH_BOUNDS.paragraph),
    check('replied_at_with_reply', sql`(reply is null) = (replied_at is null)`),
  ],
);

/**
 * The size of each group of a shop's reviews that share `rating`, `hidden` and
 * `hasReply`. Only the triggers of the migration `count_reviews` write it.
 */
export const reviewCounts = pgTable(
  'review_counts',
  {
    shopId: uuid().notNull(),
    rating: integer().notNull(),
    hidden: boolean().notNull(),
    hasReply: boolean().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.shopId, table.rating, table.hidden, table.hasReply],
    }),
  ],
);
