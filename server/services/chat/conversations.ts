import type { Conversation, List, PageQuery } from '@dayline/core';
import {
  findConversation,
  selectConversations,
  type ConversationScope,
} from '../../models/chat/conversations';
import { getVisibleStaffIds } from '../bookings/visibility';
import type { ShopContext } from '../context';
import { createNotFoundError } from '../lookups';
import { loadPage, timeSortKeySchema } from '../paging';

export function listConversations(
  context: ShopContext,
  query: PageQuery,
): Promise<List<Conversation>> {
  return loadPage(query, {
    sortKeySchema: timeSortKeySchema,
    selectItems: (page) =>
      selectConversations(context.database, getScope(context), page),
    getSortKey: ({ lastMessage, id }) => [lastMessage?.createdAt ?? '', id],
  });
}

export async function getConversation(
  context: ShopContext,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await findConversation(
    context.database,
    getScope(context),
    conversationId,
  );
  if (!conversation) throw createNotFoundError('Conversation', conversationId);
  return conversation;
}

function getScope({ shop, membership }: ShopContext): ConversationScope {
  return { shopId: shop.id, staffIds: getVisibleStaffIds(membership) };
}
