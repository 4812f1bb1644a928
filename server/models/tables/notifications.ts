import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { chatSide, conversations } from './chat';

/** Emails to `side` cover the conversation's messages up to `lastMessageAt`. */
export const messageEmailCursors = pgTable(
  'message_email_cursors',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    side: chatSide().notNull(),
    lastMessageAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.side] })],
);
