import {
  ApiError,
  canActForStaff,
  clientFrameSchema,
  messageQuerySchema,
  pageQuerySchema,
  parseRequest,
} from '@dayline/core';
import { slicePage } from '../pages';
import { getRow } from '../rows';

function listVisibleConversations(shop) {
  return shop.conversations.filter(({ booking }) =>
    canActForStaff(shop.membership, booking.staffId),
  );
}

function getVisibleConversation(server, conversationId) {
  return getRow(server.shops.flatMap(listVisibleConversations), conversationId);
}

export function countUnreadConversations(shop) {
  return listVisibleConversations(shop).filter(
    (conversation) => conversation.countUnreadMessages() > 0,
  ).length;
}

export const chatRoutes = {
  'GET /shops/:id/conversations': ({ shop, query }) => {
    const conversations = listVisibleConversations(shop)
      .map((conversation) => conversation.toResponse())
      .filter(({ lastMessage }) => lastMessage !== null)
      .sort((first, second) =>
        second.lastMessage.createdAt.localeCompare(first.lastMessage.createdAt),
      );
    return slicePage(conversations, parseRequest(pageQuerySchema, query));
  },

  'GET /shops/:id/conversations/:id': ({ shop, id }) =>
    getRow(listVisibleConversations(shop), id).toResponse(),

  'GET /conversations/:id/messages': ({ server, id, query }) => {
    const { before, after, limit } = parseRequest(messageQuerySchema, query);
    const { messages, readAtBySide } = getVisibleConversation(server, id);
    const matches = messages.filter(
      ({ createdAt }) =>
        (!before || createdAt < before) && (!after || createdAt > after),
    );
    return {
      items: after ? matches.slice(0, limit) : matches.slice(-limit),
      // The app continues by `before` or `after`, and never sends this back.
      nextCursor: matches.length > limit ? 'more' : null,
      readAtBySide,
    };
  },
};

/** Answers the app's chat frames. */
export function listenForChatFrames(server) {
  function handleFrames(type, handleRequest) {
    server.sockets.on(type, (data) => {
      try {
        const request = parseRequest(clientFrameSchema, { type, data }).data;
        handleRequest(
          getVisibleConversation(server, request.conversationId),
          request,
        );
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { clientId } = data;
        server.sockets.sendFrame('error', { ...error.toResponse(), clientId });
      }
    });
  }

  handleFrames('message.send', (conversation, request) =>
    conversation.receiveMessage(request),
  );
  handleFrames('message.read', (conversation, { readAt }) =>
    conversation.markRead('shop', readAt),
  );
}
