import {
  conversationSchema,
  createListSchema,
  messagePageSchema,
  messageQuerySchema,
  pageQuerySchema,
} from '@dayline/core';
import { defineShopRoute, defineUserRoute, type Route } from '../http/route';
import {
  getConversation,
  listConversations,
} from '../services/chat/conversations';
import { listMessages } from '../services/chat/messages';

export const conversationRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/conversations',
    summary: 'List the conversations that have a message, newest first',
    query: pageQuerySchema,
    response: createListSchema(conversationSchema),
    handle: (context, { query }) => listConversations(context, query),
  }),
  defineShopRoute('staff', {
    method: 'get',
    path: '/conversations/:id',
    summary: 'Get a conversation',
    response: conversationSchema,
    handle: (context, { id }) => getConversation(context, id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'List a page of messages as a participant, oldest first',
    query: messageQuerySchema,
    response: messagePageSchema,
    handle: (context, { id, query }) => listMessages(context, id, query),
  }),
];
