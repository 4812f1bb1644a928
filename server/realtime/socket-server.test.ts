import { describe, expect, it } from 'vitest';
import {
  createConversation,
  getMessages,
  sendMessage,
} from '../test/fixtures/chat';
import { readItems } from '../test/client';
import { openSocket } from '../test/socket';
import { startSecondServer } from '../test/test-server';

const MESSAGE_COUNT_PER_SIDE = 100;
const BATCH_SIZE = 12;

/** A client that keeps messages in their order of arrival, and never sorts them. */
function createChatClient(conversation, name) {
  const account = conversation[name];
  const messageByClientId = new Map();
  const clientIds = Array.from(
    { length: MESSAGE_COUNT_PER_SIDE },
    (_, index) => `${name}-${index}`,
  );
  const listMessages = () => [...messageByClientId.values()];
  const listUnacknowledgedIds = () =>
    clientIds.filter((clientId) => !messageByClientId.has(clientId));

  async function fetchMissedMessages() {
    const query = { after: listMessages().at(-1)?.createdAt, limit: 200 };
    for (const message of await readItems(
      getMessages(account, conversation, query),
    )) {
      messageByClientId.set(message.clientId, message);
    }
  }

  /** Drops the connection at the middle acknowledgement, so that the next batch resends the rest. */
  async function sendBatch(url) {
    const batch = listUnacknowledgedIds().slice(0, BATCH_SIZE);
    const socket = await openSocket(account, { url });
    await fetchMissedMessages();
    for (const clientId of batch) {
      socket.sendFrame('message.send', {
        conversationId: conversation.id,
        clientId,
        text: clientId,
      });
    }
    const middleId = batch[Math.floor(batch.length / 2)];
    await socket.waitForFrame(({ data }) => data.clientId === middleId);
    socket.webSocket.terminate();
    for (const { type, data } of socket.frames) {
      expect(type).not.toBe('error');
      if (type === 'message.new') messageByClientId.set(data.clientId, data);
    }
  }

  async function sendAllMessages(urls) {
    for (let index = 0; listUnacknowledgedIds().length > 0; index += 1) {
      await sendBatch(urls[index % urls.length]);
    }
  }

  return { listMessages, fetchMissedMessages, sendAllMessages };
}

describe('two servers on one database', () => {
  it('deliver a message that is sent to one to a socket on the other', async () => {
    const url = await startSecondServer();
    const conversation = await createConversation();
    const socket = await openSocket(conversation.customer, { url });

    const message = await sendMessage(conversation.owner, conversation);

    expect(await socket.waitForData('message.new')).toEqual(message);
  });

  it('give both sides 200 concurrent messages once and in one order, despite disconnects and resends', async () => {
    const urls = [await startSecondServer(), await startSecondServer()];
    const conversation = await createConversation();
    const owner = createChatClient(conversation, 'owner');
    const customer = createChatClient(conversation, 'customer');

    await Promise.all([
      owner.sendAllMessages(urls),
      customer.sendAllMessages(urls.toReversed()),
    ]);
    await owner.fetchMissedMessages();
    await customer.fetchMissedMessages();

    const { body: page } = await getMessages(conversation.owner, conversation, {
      limit: 200,
    });
    expect([page.items.length, page.nextCursor]).toEqual([200, null]);
    expect(owner.listMessages()).toEqual(page.items);
    expect(customer.listMessages()).toEqual(page.items);
  });
});
