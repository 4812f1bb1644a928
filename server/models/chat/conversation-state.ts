/** Who a conversation belongs to, its last message and how far each side has read. */
import type { ChatSide, MessagePage } from '@dayline/core';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { conversations, messages } from '../tables/chat';

export interface ConversationState {
  id: string;
  shopId: string;
  bookingId: string;
  customerId: string | null;
  /** The staff member who has the booking now. */
  staffId: string;
  lastMessageAt: string | null;
  readAtBySide: MessagePage['readAtBySide'];
}

const getLockQuery = definePreparedQuery((database) =>
  database
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.id, sql.placeholder('conversationId')))
    .for('no key update')
    .prepare('acquire_conversation_lock'),
);

/** Locks the row of `conversationId`, if there is one, until `transaction` ends. */
export async function acquireConversationLock(
  transaction: Database,
  conversationId: string,
): Promise<void> {
  await getLockQuery(transaction).execute({ conversationId });
}

const getStateQuery = definePreparedQuery((database) =>
  database
    .select({
      id: conversations.id,
      shopId: conversations.shopId,
      bookingId: conversations.bookingId,
      customerId: conversations.customerId,
      staffId: conversations.staffId,
      lastMessageAt: conversations.lastMessageAt,
      readAtBySide: {
        customer: conversations.customerReadAt,
        shop: conversations.shopReadAt,
      },
    })
    .from(conversations)
    .where(eq(conversations.id, sql.placeholder('conversationId')))
    .prepare('find_conversation_state'),
);

/** Finds a conversation of any shop. The caller checks access against the result. */
export function findConversationState(
  database: Database,
  conversationId: string,
): Promise<ConversationState | undefined> {
  return getStateQuery(database)
    .execute({ conversationId })
    .then(getOptionalRow);
}

export async function hasConversation(
  database: Database,
  shopId: string,
  customerId: string,
): Promise<boolean> {
  const conversationCount = await database.$count(
    conversations,
    and(
      eq(conversations.shopId, shopId),
      eq(conversations.customerId, customerId),
    ),
  );
  return conversationCount > 0;
}

/** Also counts the message as unread for the side opposite `senderSide`. */
export async function updateLastMessageAt(
  database: Database,
  conversationId: string,
  senderSide: ChatSide,
  lastMessageAt: string,
): Promise<void> {
  const unreadCount =
    senderSide === 'shop'
      ? { customerUnreadCount: sql`${conversations.customerUnreadCount} + 1` }
      : { shopUnreadCount: sql`${conversations.shopUnreadCount} + 1` };
  await database
    .update(conversations)
    .set({ lastMessageAt, ...unreadCount })
    .where(eq(conversations.id, conversationId));
}

/** Also counts the messages that stay unread for `side`. */
export async function updateReadAt(
  database: Database,
  conversationId: string,
  side: ChatSide,
  readAt: string,
): Promise<void> {
  const unreadCount = database.$count(
    messages,
    and(
      eq(messages.conversationId, conversationId),
      gt(messages.createdAt, readAt),
      ne(messages.senderSide, side),
    ),
  );
  await database
    .update(conversations)
    .set(
      side === 'shop'
        ? { shopReadAt: readAt, shopUnreadCount: unreadCount }
        : { customerReadAt: readAt, customerUnreadCount: unreadCount },
    )
    .where(eq(conversations.id, conversationId));
}
