/** Who a conversation belongs to, its last message and how far each side has read. */
import type { ChatSide, MessagePage } from '@dayline/core';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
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

const stateColumns = {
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
};

const isListedConversation = sql`${conversations.id} = any(${hideFromPlanner('conversationIds', 'uuid[]')})`;

const getLocksQuery = definePreparedQuery((database) =>
  database
    .select(stateColumns)
    .from(conversations)
    .where(isListedConversation)
    .for('no key update')
    .prepare('acquire_conversation_locks'),
);

/**
 * Locks `conversationIds` until `transaction` ends, and returns them as they are under the lock.
 * The caller holds their shop's lock, so no two transactions wait for each other's rows.
 */
export function acquireConversationLocks(
  transaction: Database,
  conversationIds: string[],
): Promise<ConversationState[]> {
  return getLocksQuery(transaction).execute({ conversationIds });
}

const getStateQuery = definePreparedQuery((database) =>
  database
    .select(stateColumns)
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

const getLastMessageUpdateQuery = definePreparedQuery((database) =>
  database
    .update(conversations)
    .set({
      lastMessageAt: sql`${messages.createdAt}`,
      customerUnreadCount: sql`${conversations.customerUnreadCount} + (${messages.senderSide} = 'shop')::int`,
      shopUnreadCount: sql`${conversations.shopUnreadCount} + (${messages.senderSide} = 'customer')::int`,
    })
    .from(messages)
    .where(
      and(
        sql`${messages.id} = any(${hideFromPlanner('messageIds', 'uuid[]')})`,
        eq(conversations.id, messages.conversationId),
      ),
    )
    .prepare('update_last_messages'),
);

/** Makes each of `messageIds`, one per conversation, the last message, and counts it as unread for the other side. */
export async function updateLastMessages(
  database: Database,
  messageIds: string[],
): Promise<void> {
  await getLastMessageUpdateQuery(database).execute({ messageIds });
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
