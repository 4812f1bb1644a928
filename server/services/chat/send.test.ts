import { messageSchema } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import {
  closeConversation,
  createConversation,
  listMessages,
  sendMessage,
  sendMessages,
} from '../../test/fixtures/chat';
import { readBody, sendInParallel } from '../../test/client';
import { createShop, suspendShop } from '../../test/fixtures/shops';
import { listReceivedData, openSocket } from '../../test/socket';
import { advanceClock, dumpDatabase } from '../../test/test-server';
import { NOW } from '../../test/time';

function getOffsetMs({ createdAt }) {
  return Date.parse(createdAt) - Date.parse(NOW);
}

describe('message.send', () => {
  it('is acknowledged with the stored message', async () => {
    const conversation = await createConversation();
    const { customer } = conversation;

    const message = await sendMessage(customer, conversation, {
      clientId: 'draft-1',
    });

    expect(message).toEqual({
      id: expect.any(String),
      conversationId: conversation.id,
      clientId: 'draft-1',
      senderId: customer.user.id,
      senderSide: 'customer',
      senderName: null,
      text: 'See you at 3',
      photo: null,
      createdAt: NOW,
    });
    expect(await listMessages(conversation)).toEqual([
      messageSchema.parse(message),
    ]);
  });

  it('reaches the other side once', async () => {
    const conversation = await createConversation();
    const socket = await openSocket(conversation.customer);

    const message = await sendMessage(conversation.owner, conversation);

    expect(await listReceivedData(socket, 'message.new')).toEqual([message]);
  });

  it("names a team member by their staff member's name", async () => {
    const conversation = await createConversation();
    const { owner } = conversation;
    await readBody(
      owner.patch(`/staff/${owner.staffId}`, { displayName: 'Mia' }),
    );

    const message = await sendMessage(owner, conversation);

    expect(message).toMatchObject({ senderSide: 'shop', senderName: 'Mia' });
  });

  it.each([
    ['markup, quotes and line breaks', `<b>"Hi"</b>\r\n'; --\\`],
    ['2,000 emoji, more than a NOTIFY payload holds', '💇'.repeat(2000)],
  ])('keeps a text of %s', async (_, text) => {
    const conversation = await createConversation();

    const message = await sendMessage(conversation.customer, conversation, {
      text,
    });

    expect(message.text).toBe(text);
  });

  it('works in a suspended shop', async () => {
    const conversation = await createConversation();
    await suspendShop(conversation.shop);

    await sendMessage(conversation.owner, conversation);

    expect(await listMessages(conversation)).toHaveLength(1);
  });

  it('is refused in a closed conversation', async () => {
    const conversation = await createConversation();
    await closeConversation(conversation);

    const error = await sendMessage(conversation.owner, conversation);

    expect(error.code).toBe('booking_not_allowed');
  });
});

describe('createdAt', () => {
  it('increases by 1 ms while the clock is frozen', async () => {
    const conversation = await createConversation();

    const messages = await sendMessages(conversation.customer, conversation, 3);

    expect(messages.map(getOffsetMs)).toEqual([0, 1, 2]);
  });

  it.each([
    [5000, 5000],
    [1, -5000],
  ])(
    'increases by %i ms when the clock moves by %i ms',
    async (expected, durationMs) => {
      const conversation = await createConversation();
      await sendMessage(conversation.customer, conversation);
      advanceClock(durationMs);

      const message = await sendMessage(conversation.owner, conversation);

      expect(getOffsetMs(message)).toBe(expected);
    },
  );
});

describe('a repeated clientId', () => {
  const FIELDS = { clientId: 'draft-1' };

  it('is acknowledged again and stores nothing', async () => {
    const conversation = await createConversation();
    const message = await sendMessage(conversation.owner, conversation, FIELDS);
    const dumpBefore = await dumpDatabase();

    const repeat = await sendMessage(conversation.owner, conversation, FIELDS);

    expect(repeat).toEqual(message);
    expect(await dumpDatabase()).toEqual(dumpBefore);
  });

  it('does not reach the other side again', async () => {
    const conversation = await createConversation();
    const socket = await openSocket(conversation.customer);
    await sendMessage(conversation.owner, conversation, FIELDS);

    await sendMessage(conversation.owner, conversation, FIELDS);

    expect(await listReceivedData(socket, 'message.new')).toHaveLength(1);
  });

  it('stores one message for parallel sockets', async () => {
    const conversation = await createConversation();

    await sendInParallel(8, () =>
      sendMessage(conversation.owner, conversation, FIELDS),
    );

    expect(await listMessages(conversation)).toHaveLength(1);
  });

  it('is acknowledged after the conversation has closed', async () => {
    const conversation = await createConversation();
    const message = await sendMessage(conversation.owner, conversation, FIELDS);
    await closeConversation(conversation);

    const repeat = await sendMessage(conversation.owner, conversation, FIELDS);

    expect(repeat).toEqual(message);
  });

  it('in another conversation is a new message', async () => {
    const conversation = await createConversation();
    const { shop, owner } = conversation;
    await sendMessage(owner, await createConversation({ shop }), FIELDS);

    await sendMessage(owner, conversation, FIELDS);

    expect(await listMessages(conversation)).toHaveLength(1);
  });

  it('from another sender is a new message', async () => {
    const conversation = await createConversation();
    await sendMessage(conversation.owner, conversation, FIELDS);

    await sendMessage(conversation.customer, conversation, FIELDS);

    expect(await listMessages(conversation)).toHaveLength(2);
  });
});

describe('an owner who books at their own shop', () => {
  async function createOwnConversation() {
    const shop = await createShop();
    return createConversation({ shop, customer: shop.owner.account });
  }

  it.each([
    ['customer', undefined],
    ['customer', 'customer'],
    ['shop', 'shop'],
  ])('writes as the %s with side %s', async (expected, side) => {
    const conversation = await createOwnConversation();

    const message = await sendMessage(conversation.owner, conversation, {
      side,
    });

    expect(message.senderSide).toBe(expected);
  });

  it('receives each message once', async () => {
    const conversation = await createOwnConversation();
    const socket = await openSocket(conversation.owner);

    await sendMessage(conversation.owner, conversation);

    expect(await listReceivedData(socket, 'message.new')).toHaveLength(1);
  });
});
