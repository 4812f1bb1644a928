import { randomUUID } from 'node:crypto';
import { signIn } from './accounts';
import { createBooking } from './bookings';
import { createClient, readBody, readItems } from './client';
import { postPhoto } from './photos';
import { createShop, createShopClient } from './shops';
import { openSocket } from './socket';

/** Books with `fields` for `customer`, by default a new account, in `shop`, by default a new one. */
export async function createConversation({ shop, customer, ...fields } = {}) {
  shop ??= await createShop({ capacity: 10 });
  customer ??= await signIn();
  const booking = await createBooking(shop, {
    staffId: shop.staffId,
    customerEmail: customer.user.email,
    ...fields,
  });
  const { owner } = shop;
  return { id: booking.conversationId, shop, owner, customer, booking };
}

export function patchCustomerEmail({ owner, booking }, customerEmail) {
  return owner.patch(`/bookings/${booking.id}`, { customerEmail });
}

export function closeConversation(conversation) {
  return readBody(patchCustomerEmail(conversation, null));
}

/** Sends on `socket`, and returns the `data` of the acknowledgement or of the error. */
export async function sendOnSocket(socket, conversation, fields = {}) {
  const request = {
    conversationId: conversation.id,
    clientId: randomUUID(),
    text: 'See you at 3',
    ...fields,
  };
  socket.sendFrame('message.send', request);
  const { data } = await socket.waitForFrame(
    (frame) => frame.data?.clientId === request.clientId,
    socket.frames.length,
  );
  return data;
}

/** Does `sendOnSocket` on a new socket of `account`. */
export async function sendMessage(account, conversation, fields) {
  const socket = await openSocket(account);
  const data = await sendOnSocket(socket, conversation, fields);
  // A parallel send with the same clientId can be acknowledged while this one still runs.
  await socket.waitForPong();
  return data;
}

export async function sendMessages(account, conversation, count) {
  const socket = await openSocket(account);
  const messages = [];
  while (messages.length < count) {
    messages.push(await sendOnSocket(socket, conversation));
  }
  return messages;
}

/** Sends `message.read` on a new socket of `account`, and returns that socket once it is handled. */
export async function markRead(account, conversation, readAt, fields = {}) {
  const socket = await openSocket(account);
  socket.sendFrame('message.read', {
    conversationId: conversation.id,
    readAt,
    ...fields,
  });
  await socket.waitForPong();
  return socket;
}

export function getMessages({ token }, conversation, query) {
  const path = `/conversations/${conversation.id}/messages`;
  return createClient({ token }).get(path, query);
}

export function listMessages(conversation) {
  return readItems(getMessages(conversation.owner, conversation));
}

export function postMessagePhoto(account, conversation, fields = {}, file) {
  return postPhoto(
    createShopClient(conversation.shop.id, account),
    { kind: 'message', targetId: conversation.id, ...fields },
    file,
  );
}

export function createMessagePhoto(conversation, fields) {
  return readBody(
    postMessagePhoto(conversation.customer, conversation, fields),
  );
}
