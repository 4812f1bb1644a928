import { act, screen, userEvent, within } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { fillField, openShop, openTab, pressControl } from '../render-app';

/** Adds a confirmed booking for 3:00 PM today, by default Nora Whitfield's, and returns its conversation. */
export function addConversation(shop, bookingFields = {}) {
  return shop.getConversation(
    shop.addBooking({
      startAt: '2027-06-07T15:00:00-04:00',
      customerEmail: 'nora@mail.example',
      ...bookingFields,
    }),
  );
}

/** Creates a shop whose one conversation has the unread message "On my way!". */
export function createShopWithConversation(bookingFields = {}) {
  const shop = createOpenShop();
  const conversation = addConversation(shop, bookingFields);
  conversation.addMessage({ text: 'On my way!' });
  return { shop, conversation };
}

export async function openMessages(shop) {
  const app = await openShop(shop);
  await openTab('Messages');
  return app;
}

export async function findConversationRow(customerName = 'Nora Whitfield') {
  const list = await screen.findByTestId('conversation-list');
  return within(list).findByLabelText(new RegExp(`^${customerName},`));
}

/** Opens Nora Whitfield's thread from Messages, and waits until it has loaded. */
export async function openThread(shop) {
  const app = await openMessages(shop);
  await userEvent.press(await findConversationRow());
  await screen.findByTestId('message-list');
  return app;
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

/** Delivers a message from the customer to the running app. */
export async function receiveText(conversation, text) {
  await act(async () => conversation.addMessage({ text }));
}
