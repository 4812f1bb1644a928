import { CHAT_SIDES, LENGTH_BOUNDS } from '@dayline/core';
import { isNotNull, sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { checkLength } from '../constraints';
import { users } from './accounts';
import { bookings } from './bookings';

export const chatSide = pgEnum('chat_side', CHAT_SIDES);

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    bookingId: uuid().notNull(),
    /** A copy of the booking's, for `conversations_staff_index`. Its foreign key keeps it current. */
    staffId: uuid().notNull(),
    /** Null for a closed conversation, which only the team can read. */
    customerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    lastMessageAt: isoTimestamp(),
    customerReadAt: isoTimestamp(),
    shopReadAt: isoTimestamp(),
    customerUnreadCount: integer().notNull().default(0),
    shopUnreadCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('conversations_open_unique')
      .on(table.bookingId)
      .where(isNotNull(table.customerId)),
    index('conversations_booking_index').on(table.bookingId),
    index('conversations_customer_index').on(table.customerId),
    index('conversations_recent_index')
      .on(table.shopId, table.lastMessageAt, table.id)
      .where(isNotNull(table.lastMessageAt)),
    index('conversations_staff_index')
      .on(table.shopId, table.staffId, table.lastMessageAt, table.id)
      .where(isNotNull(table.lastMessageAt)),
    index('conversations_unread_index')
      .on(table.shopId)
      .where(sql`shop_unread_count > 0`),
    foreignKey({
      name: 'shop_and_staff_match_booking',
      columns: [table.shopId, table.bookingId, table.staffId],
      foreignColumns: [bookings.shopId, bookings.id, bookings.staffId],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
  ],
);

/** Apart from `photos`, so that no query of the gallery or the public page can return one. */
export const messagePhotos = pgTable(
  'message_photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    clientId: text(),
    objectKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('message_photos_conversation_key').on(
      table.conversationId,
      table.id,
    ),
    unique('message_photos_client_id_unique').on(
      table.conversationId,
      table.clientId,
    ),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    clientId: text().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    senderSide: chatSide().notNull(),
    senderName: text(),
    text: text().notNull().default(''),
    photoId: uuid(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('messages_created_at_unique').on(
      table.conversationId,
      table.createdAt,
    ),
    uniqueIndex('messages_client_id_unique')
      .on(table.senderId, table.conversationId, table.clientId)
      .where(isNotNull(table.senderId)),
    foreignKey({
      name: 'photo_id_within_conversation',
      columns: [table.conversationId, table.photoId],
      foreignColumns: [messagePhotos.conversationId, messagePhotos.id],
    }),
    checkLength(table.text, LENGTH_BOUNDS.paragraph),
    check('text_or_photo_id', sql`text <> '' or photo_id is not null`),
  ],
);
