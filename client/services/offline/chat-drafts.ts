/** Keeps chat drafts in the query cache, so that they are stored and erased with their shop's offline data. */
import type { ApiClient, ChatClient, ChatDraft } from '@dayline/api-client';
import { hasErrorCode } from '@dayline/core';
import type { QueryClient } from '@tanstack/react-query';
import { getKeyName, getShopKey } from '../query-keys';

/** The part of `Runtime` that this module needs. */
interface DraftState {
  api: ApiClient;
  chat: ChatClient;
  queryClient: QueryClient;
}

/** Restores the previous launch's drafts from the query cache, and caches each later change. */
export function persistChatDrafts(state: DraftState): void {
  const { chat, queryClient } = state;
  for (const draft of listDrafts(queryClient)) chat.restoreDraft(draft);
  chat.subscribeToDrafts((draft) => cacheDraft(queryClient, draft));
  eraseOrphanedDrafts(state);
}

/** Erases each draft whose conversation the server no longer returns, such as an erased customer's. */
export function eraseOrphanedDrafts({
  api,
  chat,
  queryClient,
}: DraftState): void {
  for (const { shopId, conversationId } of listDrafts(queryClient)) {
    const thread = chat.getThread(shopId, conversationId);
    api.getConversation(shopId, conversationId).catch((error: unknown) => {
      if (hasErrorCode(error, 'not_found')) thread.eraseMessages();
    });
  }
}

function cacheDraft(queryClient: QueryClient, draft: ChatDraft): void {
  const queryKey = getShopKey(draft.shopId, 'chat-draft', draft.conversationId);
  const isEmpty = draft.text === '' && draft.unsentMessages.length === 0;
  if (isEmpty) queryClient.removeQueries({ queryKey });
  else queryClient.setQueryData(queryKey, draft);
}

function listDrafts(queryClient: QueryClient): ChatDraft[] {
  return queryClient
    .getQueriesData<ChatDraft>({
      predicate: ({ queryKey }) => getKeyName(queryKey) === 'chat-draft',
    })
    .flatMap(([, draft]) => draft ?? []);
}
