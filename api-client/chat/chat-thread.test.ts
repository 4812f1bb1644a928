import { ApiError } from '@dayline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { NetworkError } from '../http-client';
import {
  createFakeChat,
  createMessage,
  flushPromises,
} from '../test/fake-chat';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function createMessages(...indexes) {
  return indexes.map((index) => createMessage(index));
}

async function openThread(storedMessages) {
  const fake = createFakeChat(storedMessages);
  const stopViewing = fake.thread.startViewing();
  await flushPromises();
  return { ...fake, stopViewing };
}

it('starts with the latest page', async () => {
  const { listTexts } = await openThread(createMessages(1, 2, 3));

  expect(listTexts()).toEqual(['2', '3']);
});

it('prepends an older page', async () => {
  const { thread, listTexts } = await openThread(createMessages(1, 2, 3));

  await thread.loadOlderPage();

  expect(listTexts()).toEqual(['1', '2', '3']);
});

it('holds a message once that both a page and a frame deliver', async () => {
  const { receiveFrame, listTexts } = await openThread(createMessages(1));

  receiveFrame('message.new', createMessage(1));

  expect(listTexts()).toEqual(['1']);
});

it('ignores a message of another conversation', async () => {
  const { receiveFrame, listTexts } = await openThread([]);

  receiveFrame('message.new', createMessage(1, { conversationId: 'other' }));

  expect(listTexts()).toEqual([]);
});

it('loads every missed page after a reconnect', async () => {
  const storedMessages = createMessages(1);
  const { reopenSocket, listTexts } = await openThread(storedMessages);
  storedMessages.push(...createMessages(2, 3, 4, 5));

  reopenSocket();
  await flushPromises();

  expect(listTexts()).toEqual(['1', '2', '3', '4', '5']);
});

it('loads a missed message although a later one arrived first', async () => {
  const storedMessages = createMessages(1);
  const fake = await openThread(storedMessages);
  storedMessages.push(...createMessages(2, 3));

  fake.reopenSocket();
  fake.receiveFrame('message.new', createMessage(3));
  await flushPromises();

  expect(fake.listTexts()).toEqual(['1', '2', '3']);
});

it('keeps the messages of a thread that started empty after a reconnect', async () => {
  const storedMessages = [];
  const fake = await openThread(storedMessages);
  for (const message of createMessages(1, 2, 3)) {
    storedMessages.push(message);
    fake.receiveFrame('message.new', message);
  }

  fake.reopenSocket();
  await flushPromises();

  expect(fake.listTexts()).toEqual(['1', '2', '3']);
});

it('leaves no gap between an early frame and the first page', async () => {
  const fake = createFakeChat(createMessages(1, 2, 3, 4));
  fake.receiveFrame('message.new', createMessage(1));

  await fake.thread.loadNewMessages();
  await fake.thread.loadOlderPage();

  expect(fake.listTexts()).toEqual(['1', '2', '3', '4']);
});

it('loads nothing after a reconnect while nobody views the thread', async () => {
  const { api, stopViewing, reopenSocket } = await openThread([]);
  stopViewing();

  reopenSocket();
  await flushPromises();

  expect(api.listMessages).toHaveBeenCalledOnce();
});

it('keeps its messages when a catch-up fails', async () => {
  const { api, thread, listTexts } = await openThread(createMessages(1));
  api.listMessages.mockRejectedValue(new NetworkError());

  await thread.loadNewMessages();

  expect(listTexts()).toEqual(['1']);
});

it('retries a failed load after 10 seconds', async () => {
  const { api, thread, listTexts } = createFakeChat(createMessages(1));
  api.listMessages.mockRejectedValueOnce(new NetworkError());

  thread.startViewing();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(listTexts()).toEqual(['1']);
});

it('retries at most twice a minute in a long outage', async () => {
  const { api, thread } = createFakeChat(createMessages(1));
  api.listMessages.mockRejectedValue(new NetworkError());
  thread.startViewing();
  await vi.advanceTimersByTimeAsync(120_000);
  api.listMessages.mockClear();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(api.listMessages.mock.calls.length).toBeOneOf([1, 2]);
});

it('retries a failed older page after a reconnect', async () => {
  const fake = await openThread(createMessages(1, 2, 3));
  fake.api.listMessages.mockRejectedValueOnce(new NetworkError());
  await fake.thread.loadOlderPage();

  fake.reopenSocket();
  await flushPromises();

  expect(fake.listTexts()).toEqual(['1', '2', '3']);
});

it('erases its messages when the user may no longer see them', async () => {
  const { api, thread, listTexts } = await openThread(createMessages(1));
  api.listMessages.mockRejectedValue(new ApiError('not_found', ''));

  await thread.loadNewMessages();

  expect(listTexts()).toEqual([]);
});

it("reports the other side's last message as read", async () => {
  const storedMessages = [
    createMessage(1),
    createMessage(2, { senderSide: 'shop' }),
  ];
  const { thread, sentFrames } = await openThread(storedMessages);

  thread.startReading();

  expect(sentFrames).toMatchObject([
    {
      type: 'message.read',
      data: { side: 'shop', readAt: storedMessages[0].createdAt },
    },
  ]);
});

it('reports an unconfirmed read position again after a reconnect', async () => {
  const fake = await openThread(createMessages(1));
  fake.thread.startReading();

  fake.reopenSocket();

  expect(fake.sentFrames).toHaveLength(2);
});

it('reports new messages only until reading stops', async () => {
  const { thread, receiveFrame, sentFrames } = await openThread([]);
  const stopReading = thread.startReading();

  receiveFrame('message.new', createMessage(1));
  stopReading();
  receiveFrame('message.new', createMessage(2));

  expect(sentFrames).toMatchObject([
    { data: { readAt: createMessage(1).createdAt } },
  ]);
});

it('reports nothing that is already read', async () => {
  const { thread, receiveFrame, sentFrames } = await openThread(
    createMessages(1),
  );
  const { conversationId, createdAt: readAt } = createMessage(1);
  receiveFrame('message.read', { conversationId, side: 'shop', readAt });
  // This response has an older read position.
  await thread.loadNewMessages();

  thread.startReading();

  expect(sentFrames).toEqual([]);
});

it('ignores a read position that is earlier than the known one', async () => {
  const messages = createMessages(1, 2);
  const { thread, receiveFrame } = await openThread(messages);

  for (const { conversationId, createdAt: readAt } of [
    messages[1],
    messages[0],
  ]) {
    receiveFrame('message.read', { conversationId, side: 'shop', readAt });
  }

  expect(thread.store.getState().readAtBySide.shop).toBe(messages[1].createdAt);
});

it('holds no messages after unloadThreads', async () => {
  const { chat, listTexts } = await openThread(createMessages(1));

  chat.unloadThreads();

  expect(listTexts()).toEqual([]);
});

it.each([
  ['shop-1', []],
  ['shop-2', ['1']],
])('after eraseThreads(%s) holds %j', async (shopId, expectedTexts) => {
  const { chat, listTexts } = await openThread(createMessages(1));

  chat.eraseThreads(shopId);

  expect(listTexts()).toEqual(expectedTexts);
});
