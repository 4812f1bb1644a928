/** The customer's steps on the site's chat page, and the shop's side of that conversation. */
import { once } from 'node:events';
import { SOCKET_PATH, type CustomerBooking } from '@dayline/core';
import type { Locator, Page } from '@playwright/test';
import { WebSocket } from 'ws';
import { fillField, pressControl } from '../app';
import type { Backend } from '../backend';
import { findConversation, sendMessages } from '../features/chat';
import { renderSamplePhotos } from '../features/photo-library';
import type { ShopAccount } from '../shops';

export function getConversation(page: Page): Locator {
  return page.getByRole('region', { name: 'Conversation' });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await fillField(page, 'Message', text);
  await pressControl(page, 'Send');
}

/** Chooses a file of `content`, or else a drawing of the seed. */
export async function choosePhoto(page: Page, content?: Buffer): Promise<void> {
  const buffer = content ?? (await renderSamplePhotos())[0];
  if (!buffer) throw new Error('renderSamplePhotos returned no photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Add a photo');
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  await (await fileChooser).setFiles(file);
}

export async function sendAsShop(
  backend: Backend,
  shop: ShopAccount,
  { id, conversationId }: CustomerBooking,
  texts: string[],
): Promise<void> {
  if (!conversationId) throw new Error(`Booking ${id} has no conversation`);
  await sendMessages(backend, shop, conversationId, texts);
}

export async function readAsShop(
  backend: Backend,
  shop: ShopAccount,
  { customerName }: CustomerBooking,
): Promise<void> {
  const { id, lastMessage } = await findConversation(shop, customerName);
  const data = { conversationId: id, readAt: lastMessage?.createdAt };
  const socket = new WebSocket(
    `${backend.url}${SOCKET_PATH}?token=${shop.token}`,
  );
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'message.read', data }));
  await once(socket, 'message');
  socket.close();
}
