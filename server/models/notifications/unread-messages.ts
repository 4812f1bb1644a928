import type { ChatSide, Message } from '@dayline/core';
import { and, desc, eq, gt, isNull, lt, lte, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { conversations, messages } from '../tables/chat';
import { messageEmailCursors } from '../tables/notifications';
import type { MessagesTopic, UnreadCheckPayload } from './jobs';

const MAX_QUOTED_MESSAGES = 10;

const READ_AT_COLUMNS = {
  customer: conversations.customerReadAt,
  shop: conversations.shopReadAt,
};

export interface UnreadMessage extends Pick<
  Message,
  'senderName' | 'text' | 'createdAt'
> {
  photoId: string | null;
}

export interface UnreadMessages {
  /** The latest `MAX_QUOTED_MESSAGES`, oldest first. */
  messages: UnreadMessage[];
  lastMessage: UnreadMessage;
  totalCount: number;
}

/** Finds nothing if `side` has read all messages of the topic. */
export async function findUnreadMessages(
  database: Database,
  { conversationId, lastMessageAt }: MessagesTopic,
  side: ChatSide,
): Promise<UnreadMessages | undefined> {
  const readAt = READ_AT_COLUMNS[side];
  const rows = await database
    .select({
      senderName: messages.senderName,
      text: messages.text,
      photoId: messages.photoId,
      createdAt: messages.createdAt,
      totalCount: sql`count(*) over ()`.mapWith(Number),
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(
      and(
        eq(messages.conversationId, conversationId),
        ne(messages.senderSide, side),
        or(isNull(readAt), gt(messages.createdAt, readAt)),
        lte(messages.createdAt, lastMessageAt),
      ),
    )
    .orderBy(desc(messages.createdAt))
    .limit(MAX_QUOTED_MESSAGES);
  const [lastMessage] = rows;
  if (!lastMessage) return undefined;
  return {
    messages: rows.reverse(),
    lastMessage,
    totalCount: lastMessage.totalCount,
  };
}

/**
 * Moves the recipients' cursor to `lastMessageAt`, unless it already covers the
 * checked message. Of concurrent checks of one burst, only one returns true.
 */
export async function advanceEmailCursor(
  database: Database,
  { conversationId, recipientSide, createdAt }: UnreadCheckPayload,
  lastMessageAt: string,
): Promise<boolean> {
  const rows = await database
    .insert(messageEmailCursors)
    .values({ conversationId, side: recipientSide, lastMessageAt })
    .onConflictDoUpdate({
      target: [messageEmailCursors.conversationId, messageEmailCursors.side],
      set: { lastMessageAt },
      setWhere: lt(messageEmailCursors.lastMessageAt, createdAt),
    })
    .returning({ side: messageEmailCursors.side });
  return rows.length > 0;
}
