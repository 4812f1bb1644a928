import { describe, expect, it } from 'vitest';
import { acquireConversationLock } from '../../models/chat/conversation-state';
import { cancelBooking, postReschedule } from '../../test/fixtures/bookings';
import {
  createConversation,
  listMessages,
  patchCustomerEmail,
} from '../../test/fixtures/chat';
import { queueAtLock } from '../../test/shop-lock';
import { addMember } from '../../test/fixtures/shops';
import { dependencies } from '../../test/test-server';
import { sendMessage } from './send';

/** Like a supertest request, it starts when it is awaited. Resolves to "sent" or the error code. */
function createSendRequest({ id: conversationId, customer }) {
  const context = { ...dependencies, user: customer.user };
  const request = { conversationId, clientId: 'draft-1', text: 'Thanks' };
  return {
    then: (resolve) =>
      sendMessage(context, request).then(
        () => resolve('sent'),
        (error) => resolve(error.code),
      ),
  };
}

function queueAtConversationLock({ id }, requests) {
  const acquireLock = (transaction) => acquireConversationLock(transaction, id);
  return queueAtLock(acquireLock, requests);
}

async function createCancelledConversation() {
  const conversation = await createConversation();
  await cancelBooking(conversation.shop, conversation.booking);
  return conversation;
}

describe.each([
  [
    "the deletion of the sender's account",
    ({ customer }) => customer.delete('/me'),
    'unauthenticated',
  ],
  ['the deletion of the shop', ({ owner }) => owner.delete(''), 'not_found'],
  [
    "a change of the booking's email",
    (conversation) => patchCustomerEmail(conversation, 'noor@example.com'),
    'not_found',
  ],
])('%s', (_, createChangeRequest, expectedCode) => {
  it('waits for a message in progress', async () => {
    const conversation = await createCancelledConversation();

    const [result, response] = await queueAtConversationLock(conversation, [
      createSendRequest(conversation),
      createChangeRequest(conversation),
    ]);

    expect([result, response.ok]).toEqual(['sent', true]);
  });

  it(`makes a message that waits for it fail with ${expectedCode}`, async () => {
    const conversation = await createCancelledConversation();

    const [response, result] = await queueAtConversationLock(conversation, [
      createChangeRequest(conversation),
      createSendRequest(conversation),
    ]);

    expect([response.ok, result]).toEqual([true, expectedCode]);
  });
});

it('a reassignment waits for a message in progress', async () => {
  const conversation = await createConversation();
  const { shop, booking } = conversation;
  const { staffId } = await addMember(shop, 'staff');

  const [result, response] = await queueAtConversationLock(conversation, [
    createSendRequest(conversation),
    postReschedule(shop, booking, { startAt: booking.startAt, staffId }),
  ]);

  expect([result, response.ok]).toEqual(['sent', true]);
});

it("the team keeps a deleted account's messages, with no senderId", async () => {
  const conversation = await createConversation();
  await createSendRequest(conversation);

  await conversation.customer.delete('/me');

  expect(await listMessages(conversation)).toMatchObject([
    { text: 'Thanks', senderId: null, senderSide: 'customer' },
  ]);
});
