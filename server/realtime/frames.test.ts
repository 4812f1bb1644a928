import { describe, expect, it } from 'vitest';
import {
  createConversation,
  listMessages,
  sendMessage,
  sendOnSocket,
} from '../test/fixtures/chat';
import { createClient, readBody } from '../test/client';
import { startDatabaseProxy } from '../test/database-proxy';
import { openSocket } from '../test/socket';
import { executeSql, logLines, startSecondServer } from '../test/test-server';

describe('a bad frame', () => {
  it.each([
    ['text', 'is blank', ' \n'],
    ['text', 'has 2,001 characters', 'x'.repeat(2001)],
    ['text', 'holds NUL', 'a\0b'],
    ['conversationId', 'is not a UUID', '7'],
  ])('whose %s %s gets an error with its clientId', async (field, _, value) => {
    const conversation = await createConversation();

    const error = await sendMessage(conversation.customer, conversation, {
      clientId: 'draft-1',
      [field]: value,
    });

    expect(error).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(`data.${field}`),
      clientId: 'draft-1',
    });
  });
});

describe('a session that ends before its socket is closed', () => {
  it('can send no message', async () => {
    const conversation = await createConversation();
    const socket = await openSocket(conversation.customer);
    await socket.waitForPong();
    // Unlike a sign-out, it publishes no event that would close the socket.
    await executeSql('delete from sessions');

    const error = await sendOnSocket(socket, conversation);

    expect(error.code).toBe('unauthenticated');
  });
});

describe('RATE_LIMIT_PER_MINUTE', () => {
  it("counts a user's upgrade, frames and HTTP requests together", async () => {
    const url = await startSecondServer({ rateLimitPerMinute: 3 });
    const conversation = await createConversation();
    const { customer } = conversation;
    const socket = await openSocket(customer, { url });
    await socket.waitForPong();
    await readBody(createClient({ url, token: customer.token }).get('/me'));

    const error = await sendOnSocket(socket, conversation);

    expect(error.code).toBe('rate_limited');
  });
});

describe('a message whose database connection is lost', () => {
  async function sendDuringOutage(fields) {
    const proxy = await startDatabaseProxy();
    const url = await startSecondServer({ databaseUrl: proxy.url });
    const conversation = await createConversation();
    const socket = await openSocket(conversation.customer, { url });
    proxy.resetConnections(/insert into "messages"/);
    const error = await sendOnSocket(socket, conversation, fields);
    proxy.restore();
    return { conversation, socket, error };
  }

  it('gets unavailable, with its text in no log', async () => {
    const { error } = await sendDuringOutage({ text: 'My door code is 4711' });

    expect(error.code).toBe('unavailable');
    expect(logLines.join()).not.toContain('door code');
  });

  it('is stored once when it is sent again', async () => {
    const fields = { clientId: 'draft-1' };
    const { conversation, socket } = await sendDuringOutage(fields);

    const message = await sendOnSocket(socket, conversation, fields);

    expect(await listMessages(conversation)).toEqual([message]);
  });
});
