import { beforeEach, describe, expect, it } from 'vitest';
import {
  closeConversation,
  createConversation,
  getMessages,
  markRead,
  sendMessage,
  sendMessages,
} from '../../test/fixtures/chat';
import { readBody } from '../../test/client';
import { addMember } from '../../test/fixtures/shops';
import { openSocket } from '../../test/socket';
import { executeSql } from '../../test/test-server';
import { NOW, toInstant } from '../../test/time';

async function getReadAtBySide(conversation) {
  const page = await readBody(getMessages(conversation.owner, conversation));
  return page.readAtBySide;
}

async function getUnreadCounts({ id }) {
  const [counts] = await executeSql(
    `select customer_unread_count as customer, shop_unread_count as shop
     from conversations where id = $1`,
    [id],
  );
  return counts;
}

describe('message.read', () => {
  it.each(['owner', 'customer'])('reaches the %s', async (recipient) => {
    const conversation = await createConversation();
    const { owner, customer } = conversation;
    await sendMessage(owner, conversation);
    const socket = await openSocket(conversation[recipient]);

    await markRead(customer, conversation, NOW);

    expect(await socket.waitForData('message.read')).toEqual({
      conversationId: conversation.id,
      readAt: NOW,
      userId: customer.user.id,
      side: 'customer',
    });
  });

  it("moves the position of the reader's whole side, and not the other", async () => {
    const conversation = await createConversation();
    const manager = await addMember(conversation.shop, 'manager');
    await sendMessage(conversation.customer, conversation);

    await markRead(manager, conversation, NOW);

    expect(await getReadAtBySide(conversation)).toEqual({
      customer: null,
      shop: NOW,
    });
  });

  it('never moves the position back', async () => {
    const conversation = await createConversation();
    const { owner, customer } = conversation;
    const [first, second] = await sendMessages(customer, conversation, 2);
    await markRead(owner, conversation, second.createdAt);

    await markRead(owner, conversation, first.createdAt);

    expect((await getReadAtBySide(conversation)).shop).toBe(second.createdAt);
  });

  it.each([toInstant('10:00'), '2030-06-09T00:00:00+23:00'])(
    'clamps readAt %s to the last message',
    async (readAt) => {
      const conversation = await createConversation();
      await sendMessage(conversation.customer, conversation);

      await markRead(conversation.owner, conversation, readAt);

      expect((await getReadAtBySide(conversation)).shop).toBe(NOW);
    },
  );

  it('does nothing before the first message', async () => {
    const conversation = await createConversation();

    await markRead(conversation.owner, conversation, NOW);

    expect((await getReadAtBySide(conversation)).shop).toBeNull();
  });
});

describe('message.read while another conversation has unread messages', () => {
  let conversation;
  let otherConversation;

  beforeEach(async () => {
    conversation = await createConversation();
    const { shop, owner, customer } = conversation;
    otherConversation = await createConversation({ shop });
    await sendMessage(customer, conversation);
    await sendMessages(otherConversation.customer, otherConversation, 2);
    await markRead(owner, conversation, toInstant('10:00'));
  });

  it('stops at the last message of its own', async () => {
    expect((await getReadAtBySide(conversation)).shop).toBe(NOW);
  });

  it('counts none of them as its own', async () => {
    expect((await getUnreadCounts(conversation)).shop).toBe(0);
  });

  it('leaves them unread', async () => {
    expect((await getUnreadCounts(otherConversation)).shop).toBe(2);
  });
});

describe('the unread count of a side', () => {
  it("counts the other side's messages", async () => {
    const conversation = await createConversation();

    await sendMessages(conversation.customer, conversation, 3);
    await sendMessages(conversation.owner, conversation, 2);

    expect(await getUnreadCounts(conversation)).toEqual({
      customer: 2,
      shop: 3,
    });
  });

  it.each([
    ['owner', 'customer', { customer: 1, shop: 2 }],
    ['customer', 'owner', { customer: 2, shop: 1 }],
  ])(
    'keeps the messages after those that the %s has read',
    async (reader, sender, expected) => {
      const conversation = await createConversation();
      const [first] = await sendMessages(conversation[sender], conversation, 3);
      await sendMessage(conversation[reader], conversation);

      await markRead(conversation[reader], conversation, first.createdAt);

      expect(await getUnreadCounts(conversation)).toEqual(expected);
    },
  );

  it('can be cleared in a closed conversation', async () => {
    const conversation = await createConversation();
    await sendMessage(conversation.customer, conversation);
    await closeConversation(conversation);

    await markRead(conversation.owner, conversation, NOW);

    expect((await getUnreadCounts(conversation)).shop).toBe(0);
  });
});
