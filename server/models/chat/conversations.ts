/** Conversations as a shop's team sees them. */
import type { Conversation } from '@dayline/core';
import {
  and,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { bookings } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { conversations, messagePhotos, messages } from '../tables/chat';
import { messageRowColumns, toMessage } from './messages';

export interface ConversationScope {
  shopId: string;
  /** Undefined stands for everyone. */
  staffIds?: string[];
}

interface ConversationPage {
  limit: number;
  /** The last conversation of the previous page. */
  after?: [lastMessageAt: string, id: string];
}

interface UnreadCount {
  shopId: string;
  staffId: string;
  conversationCount: number;
}

const conversationColumns = {
  id: conversations.id,
  shopId: conversations.shopId,
  bookingId: conversations.bookingId,
  customerId: conversations.customerId,
  booking: {
    customerName: bookings.customerName,
    serviceName: bookings.serviceName,
    staffName: staffMembers.displayName,
    startAt: bookings.startAt,
    status: bookings.status,
  },
  unreadCount: conversations.shopUnreadCount,
};

/** Selects those that have a message, the most recent first. */
export function selectConversations(
  database: Database,
  scope: ConversationScope,
  { limit, after }: ConversationPage,
): Promise<Conversation[]> {
  const { id, lastMessageAt } = conversations;
  const condition = and(
    isNotNull(lastMessageAt),
    after && sql`(${lastMessageAt}, ${id}) < ${after}`,
  );
  return selectMatchingConversations(database, scope, condition, limit);
}

export function findConversation(
  database: Database,
  scope: ConversationScope,
  conversationId: string,
): Promise<Conversation | undefined> {
  const condition = eq(conversations.id, conversationId);
  return selectMatchingConversations(database, scope, condition, 1).then(
    getOptionalRow,
  );
}

export function selectUnreadCounts(
  database: Database,
  shopIds: string[],
): Promise<UnreadCount[]> {
  return database
    .select({
      shopId: conversations.shopId,
      staffId: conversations.staffId,
      conversationCount: count(),
    })
    .from(conversations)
    .where(
      and(
        inArray(conversations.shopId, shopIds),
        sql`${conversations.shopUnreadCount} > 0`,
      ),
    )
    .groupBy(conversations.shopId, conversations.staffId);
}

async function selectMatchingConversations(
  database: Database,
  { shopId, staffIds }: ConversationScope,
  condition: SQL | undefined,
  limit: number,
): Promise<Conversation[]> {
  const rows = await database
    .select({ ...conversationColumns, ...messageRowColumns })
    .from(conversations)
    .innerJoin(bookings, eq(bookings.id, conversations.bookingId))
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.createdAt, conversations.lastMessageAt),
      ),
    )
    .leftJoin(messagePhotos, eq(messagePhotos.id, messages.photoId))
    .where(
      and(
        eq(conversations.shopId, shopId),
        staffIds && inArray(conversations.staffId, staffIds),
        condition,
      ),
    )
    .orderBy(desc(conversations.lastMessageAt), desc(conversations.id))
    .limit(limit);
  return rows.map(({ message, photo, ...conversation }) => ({
    ...conversation,
    lastMessage: message && toMessage({ message, photo }, shopId),
  }));
}
