import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openBookingDetail } from '../screens/open-bookings';
import { addConversation, sendText } from '../screens/open-messages';
import { pressControl } from '../render-app';

it('sends a message from a confirmed booking to its thread and the customer', async () => {
  const shop = createOpenShop();
  const conversation = addConversation(shop, { status: 'confirmed' });
  await openBookingDetail(shop, conversation.booking);
  await pressControl('Message');
  await screen.findByText('Start the conversation');

  await sendText('See you at 3');

  expect(await screen.findByText('8:00 AM · Sent')).toBeOnTheScreen();
  expect(screen.getByText('See you at 3')).toBeOnTheScreen();
  expect(conversation.messages).toMatchObject([
    { senderSide: 'shop', text: 'See you at 3' },
  ]);
});
