import { toTimestamp } from '@dayline/core';
import { vi } from 'vitest';
import { ChatClient } from '../chat/chat-client';
import { createFakeConnection } from './fake-connection';

const PAGE_SIZE = 2;
const START_MS = Date.parse('2027-06-07T12:00:00.000Z');

/** The customer's message number `index`, sent `index` seconds after noon UTC. */
export function createMessage(index, fields = {}) {
  return {
    id: `id-${index}`,
    conversationId: 'conversation-1',
    clientId: `remote-${index}`,
    senderId: 'customer-1',
    senderSide: 'customer',
    senderName: null,
    text: String(index),
    photo: null,
    createdAt: toTimestamp(START_MS + index * 1000),
    ...fields,
  };
}

export function flushPromises() {
  return vi.advanceTimersByTimeAsync(0);
}

/** The shop's thread on an open socket, over `storedMessages` in pages of two. Needs fake timers. */
export function createFakeChat(storedMessages = []) {
  async function listMessages(_conversationId, { before, after }) {
    const matches = storedMessages
      .filter(({ createdAt }) => !before || createdAt < before)
      .filter(({ createdAt }) => !after || createdAt > after);
    return {
      items: after ? matches.slice(0, PAGE_SIZE) : matches.slice(-PAGE_SIZE),
      nextCursor: matches.length > PAGE_SIZE ? 'cursor' : null,
      readAtBySide: { customer: null, shop: null },
    };
  }

  const fake = createFakeConnection();
  fake.openSocket();
  const api = {
    listMessages: vi.fn(listMessages),
    uploadMessagePhoto: vi.fn().mockResolvedValue({ id: 'photo-1' }),
  };
  let clientIdCount = 0;
  const chat = new ChatClient({
    api,
    connection: fake.connection,
    side: 'shop',
    createClientId: () => `local-${++clientIdCount}`,
  });
  const thread = chat.getThread('shop-1', 'conversation-1');

  return {
    ...fake,
    api,
    chat,
    thread,
    listTexts: () => thread.store.getState().messages.map(({ text }) => text),
    reopenSocket() {
      fake.closeSocket();
      fake.connection.checkConnection();
      fake.openSocket();
    },
  };
}
