import { ApiError } from '@dayline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { NetworkError, REQUEST_TIMEOUT_MS } from '../http-client';
import {
  createFakeChat,
  createMessage,
  flushPromises,
} from '../test/fake-chat';
import { AUTOMATIC_RETRY_WINDOW_MS } from './outbox';

const PHOTO = { previewUri: 'file:///photo.jpg', file: new Blob(['photo']) };

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function sendTexts(...texts) {
  const fake = createFakeChat();
  for (const text of texts) fake.thread.outbox.sendMessage({ text });
  await flushPromises();
  return fake;
}

function restoreUnsentMessage(queuedAtMs) {
  const fake = createFakeChat();
  fake.chat.restoreDraft({
    shopId: 'shop-1',
    conversationId: 'conversation-1',
    text: '',
    unsentMessages: [{ clientId: 'restored-1', text: 'a', queuedAtMs }],
  });
  return fake;
}

function listSentClientIds({ sentFrames }) {
  return sentFrames
    .filter(({ type }) => type === 'message.send')
    .map(({ data }) => data.clientId);
}

function listErrors({ thread }) {
  return thread.store.getState().outgoingMessages.map(({ error }) => error);
}

async function acknowledgeFirstMessage({ receiveFrame }) {
  receiveFrame('message.new', createMessage(1, { clientId: 'local-1' }));
  await flushPromises();
}

async function refuseFirstMessage({ receiveFrame }) {
  receiveFrame('error', {
    code: 'not_found',
    message: '',
    clientId: 'local-1',
  });
  await flushPromises();
}

it('removes an outgoing message on its acknowledgement', async () => {
  const fake = await sendTexts('a');

  await acknowledgeFirstMessage(fake);

  expect(fake.thread.store.getState().outgoingMessages).toEqual([]);
});

it('sends a message only after the previous one is acknowledged', async () => {
  const fake = await sendTexts('a', 'b', 'c');

  await acknowledgeFirstMessage(fake);

  expect(listSentClientIds(fake)).toEqual(['local-1', 'local-2']);
});

it('resends with the same clientId after a reconnect', async () => {
  const fake = await sendTexts('a');

  fake.reopenSocket();

  expect(listSentClientIds(fake)).toEqual(['local-1', 'local-1']);
});

it('fails every waiting message after one timeout', async () => {
  const fake = await sendTexts('a', 'b');

  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(listErrors(fake)).toEqual([
    expect.any(NetworkError),
    expect.any(NetworkError),
  ]);
});

it('resends a timed-out message after a reconnect', async () => {
  const fake = await sendTexts('a');
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  fake.reopenSocket();
  await flushPromises();

  expect(listSentClientIds(fake)).toEqual(['local-1', 'local-1']);
});

it('does not resend an old message after a reconnect', async () => {
  const fake = await sendTexts('a');
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  vi.setSystemTime(Date.now() + AUTOMATIC_RETRY_WINDOW_MS);

  fake.reopenSocket();
  await flushPromises();

  expect(listSentClientIds(fake)).toEqual(['local-1']);
});

it('sends a recent message of a restored draft with its clientId', () => {
  const fake = restoreUnsentMessage(Date.now());

  expect(listSentClientIds(fake)).toEqual(['restored-1']);
});

it('restores an old message as failed', () => {
  const fake = restoreUnsentMessage(Date.now() - AUTOMATIC_RETRY_WINDOW_MS);

  expect(listErrors(fake)).toEqual([expect.any(NetworkError)]);
});

it('fails only the message that the server refuses', async () => {
  const fake = await sendTexts('a', 'b');

  await refuseFirstMessage(fake);

  expect(listErrors(fake)).toMatchObject([{ code: 'not_found' }, null]);
});

it('does not resend a refused message after a reconnect', async () => {
  const fake = await sendTexts('a');
  await refuseFirstMessage(fake);

  fake.reopenSocket();
  await flushPromises();

  expect(listSentClientIds(fake)).toEqual(['local-1']);
});

it('resends a failed message in retryMessage', async () => {
  const fake = await sendTexts('a');
  await refuseFirstMessage(fake);

  fake.thread.outbox.retryMessage('local-1');
  await flushPromises();

  expect(listSentClientIds(fake)).toEqual(['local-1', 'local-1']);
});

it('sends the id of the uploaded photo', async () => {
  const { thread, sentFrames } = createFakeChat();

  thread.outbox.sendMessage({ text: '', photo: PHOTO });
  await flushPromises();

  expect(sentFrames).toMatchObject([{ data: { photoId: 'photo-1' } }]);
});

it('sends the text behind a photo that could not be stored', async () => {
  const { api, thread, sentFrames } = createFakeChat();
  api.uploadMessagePhoto.mockRejectedValue(
    new ApiError('storage_unavailable', ''),
  );

  thread.outbox.sendMessage({ text: '', photo: PHOTO });
  thread.outbox.sendMessage({ text: 'a' });
  await flushPromises();

  expect(sentFrames).toMatchObject([{ data: { text: 'a' } }]);
});

it("sends nothing of an erased thread on the next session's socket", async () => {
  const fake = await sendTexts('a');

  fake.chat.eraseThreads();
  await flushPromises();
  fake.reopenSocket();

  expect(listSentClientIds(fake)).toEqual(['local-1']);
});
