import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createShopWithConversation,
  openThread,
  receiveText,
} from '@/test/screens/open-messages';
import { pressControl, setOnline } from '@/test/render-app';

function waitUntilRead(conversation) {
  return waitFor(() => expect(conversation.countUnreadMessages()).toBe(0));
}

async function openReadThread() {
  const { shop, conversation } = createShopWithConversation();
  const app = await openThread(shop);
  await waitUntilRead(conversation);
  return { ...app, conversation };
}

async function setForeground(isForeground) {
  await act(async () => focusManager.setFocused(isForeground));
}

it('marks a message as read when it arrives in the open thread', async () => {
  const { conversation } = await openReadThread();

  await receiveText(conversation, 'Parking now');

  expect(screen.getByText('Parking now')).toBeOnTheScreen();
  await waitUntilRead(conversation);
});

it('leaves a message unread until the thread is focused again', async () => {
  const { conversation } = await openReadThread();
  await pressControl(/^Open booking/);
  await screen.findByText('History');

  await receiveText(conversation, 'Parking now');
  expect(conversation.countUnreadMessages()).toBe(1);

  await pressControl('Back');
  await waitUntilRead(conversation);
});

it('leaves a message unread until the app returns to the foreground', async () => {
  const { conversation } = await openReadThread();
  await setForeground(false);

  await receiveText(conversation, 'Parking now');
  const backgroundUnreadCount = conversation.countUnreadMessages();
  await setForeground(true);

  expect(backgroundUnreadCount).toBe(1);
  await waitUntilRead(conversation);
});

it('shows and marks as read a message that arrived while offline', async () => {
  const { conversation, device } = await openReadThread();
  await setOnline(device, false);
  await receiveText(conversation, 'Parking now');

  await setOnline(device, true);

  expect(await screen.findByText('Parking now')).toBeOnTheScreen();
  await waitUntilRead(conversation);
});

it('shows a message that a dead socket missed on returning to the foreground', async () => {
  const { conversation, server } = await openReadThread();
  await setForeground(false);
  server.sockets.isAccepting = false;
  server.sockets.openSockets.clear();
  await receiveText(conversation, 'Parking now');

  await setForeground(true);

  expect(await screen.findByText('Parking now')).toBeOnTheScreen();
});

it('shows Read once the customer has read the last message', async () => {
  const { shop, conversation } = createShopWithConversation();
  conversation.addShopMessage({ text: 'See you' });
  await openThread(shop);
  expect(screen.getByText('8:00 AM · Sent')).toBeOnTheScreen();

  await act(async () => conversation.markRead('customer'));

  expect(await screen.findByText('8:00 AM · Read')).toBeOnTheScreen();
});
