/** Arranges conversations through the server's own routes and socket. */
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import {
  SOCKET_PATH,
  type ClientFrame,
  type Conversation,
  type Message,
  type SendMessageRequest,
  type ServerFrame,
} from '@dayline/core';
import { expect, type Locator, type Page } from '@playwright/test';
import { WebSocket } from 'ws';
import { launchAppOnTab } from '../app';
import { signIn, type Account, type Backend } from '../backend';
import { createCrowdedShop, createLongName, type ShopAccount } from '../shops';

const SCROLL_STEP_TIMEOUT_MS = 1000;

/** Finds a conversation that has a message, such as those of the seed. */
export async function findConversation(
  { api, shopId }: ShopAccount,
  customerName: string,
): Promise<Conversation> {
  const { items } = await api.listConversations(shopId, {});
  const conversation = items.find(
    ({ booking }) => booking.customerName === customerName,
  );
  if (!conversation) throw new Error(`${customerName} has no conversation`);
  return conversation;
}

/** Gives the first upcoming booking that the shop entered `customerEmail`, and returns its new conversation. */
export async function startConversation(
  { api, shopId }: ShopAccount,
  customerEmail: string,
): Promise<Conversation> {
  const { items } = await api.listBookings(shopId, { upcoming: true });
  const booking = items.find(({ source }) => source === 'shop');
  if (!booking) throw new Error(`Shop ${shopId} entered no upcoming booking`);
  const { conversationId } = await api.updateBooking(shopId, booking.id, {
    customerEmail,
  });
  if (!conversationId)
    throw new Error(`Booking ${booking.id} has no conversationId`);
  return api.getConversation(shopId, conversationId);
}

/** Creates the crowded shop with one conversation of long unread messages from Alexandria. */
export async function createCrowdedConversation(
  backend: Backend,
): Promise<ShopAccount> {
  const email = 'alexandria@mail.example';
  const account = await createCrowdedShop(backend);
  const { id } = await startConversation(account, email);
  await sendMessages(backend, await signIn(backend, email), id, [
    ...Array<string>(11).fill(createLongName('Please ask')),
    `https://photos.example/${'a1b2c3'.repeat(6)}`,
  ]);
  return account;
}

/** Sends `texts` in order as `sender`, who can be on either side. Resolves once all are stored. */
export async function sendMessages(
  backend: Backend,
  sender: Account,
  conversationId: string,
  texts: string[],
): Promise<Message[]> {
  const socket = new WebSocket(
    `${backend.url}${SOCKET_PATH}?token=${sender.token}`,
  );
  await once(socket, 'open');
  try {
    const messages: Message[] = [];
    for (const text of texts) {
      const request = { text, conversationId, clientId: randomUUID() };
      messages.push(await sendMessage(socket, request));
    }
    return messages;
  } finally {
    socket.close();
  }
}

async function sendMessage(
  socket: WebSocket,
  request: SendMessageRequest,
): Promise<Message> {
  const sendFrame: ClientFrame = { type: 'message.send', data: request };
  socket.send(JSON.stringify(sendFrame));
  for await (const [data] of on(socket, 'message', { close: ['close'] })) {
    const frame: ServerFrame = JSON.parse(String(data));
    if (frame.type === 'error') throw new Error(frame.data.message);
    if (
      frame.type === 'message.new' &&
      frame.data.clientId === request.clientId
    ) {
      return frame.data;
    }
  }
  throw new Error(
    `Socket closed before message ${request.clientId} was stored`,
  );
}

export async function openMessages(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  await launchAppOnTab(page, account, 'Messages');
}

/** Launches the app and opens the listed conversation whose customer's name starts with `namePrefix`. */
export async function openThread(
  page: Page,
  account: ShopAccount,
  namePrefix: string,
): Promise<void> {
  await openMessages(page, account);
  await page
    .getByTestId('conversation-list')
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .first()
    .click();
}

/** Scrolls the app's thread towards its start until `target` shows. The list adds rows as it scrolls. */
export async function scrollThreadTo(
  page: Page,
  target: Locator,
): Promise<void> {
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(target).toBeInViewport({ timeout: SCROLL_STEP_TIMEOUT_MS });
  }).toPass();
}
