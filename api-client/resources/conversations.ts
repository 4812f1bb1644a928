import type {
  Conversation,
  List,
  MessagePage,
  MessageQuery,
  PageQuery,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface ConversationsApi {
  listConversations(
    shopId: string,
    query: Partial<PageQuery>,
  ): Promise<List<Conversation>>;
  getConversation(
    shopId: string,
    conversationId: string,
  ): Promise<Conversation>;
  /** For either side of the conversation. */
  listMessages(
    conversationId: string,
    query: Partial<MessageQuery>,
  ): Promise<MessagePage>;
}

export function createConversationsApi(http: HttpClient): ConversationsApi {
  return {
    listConversations: (shopId, query) =>
      http.get(`/shops/${shopId}/conversations`, query),
    getConversation: (shopId, conversationId) =>
      http.get(`/shops/${shopId}/conversations/${conversationId}`),
    listMessages: (conversationId, query) =>
      http.get(`/conversations/${conversationId}/messages`, query),
  };
}
