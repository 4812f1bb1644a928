import type { Conversation, List } from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi, useShopPages } from './use-shop-api';

export type ConversationPages = InfiniteData<List<Conversation>>;

export function useConversationPages(): UseInfiniteQueryResult<ConversationPages> {
  const { api, shopId } = useShopApi();
  return useShopPages(['conversations', 'pages'], (cursor) =>
    api.listConversations(shopId, { cursor }),
  );
}

/** Starts with the conversation's copy in the list, so that its header shows at once. */
export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation> {
  const { api, shopId } = useShopApi();
  const listState = useQueryClient().getQueryState<ConversationPages>(
    getShopKey(shopId, 'conversations', 'pages'),
  );
  return useQuery({
    queryKey: getShopKey(shopId, 'conversations', conversationId),
    queryFn: () => api.getConversation(shopId, conversationId),
    initialData: () =>
      listState?.data?.pages
        .flatMap((page) => page.items)
        .find(({ id }) => id === conversationId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}
