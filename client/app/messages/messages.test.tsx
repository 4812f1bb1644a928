import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  addConversation,
  createShopWithConversation,
  findConversationRow,
  openMessages,
  receiveText,
} from '@/test/screens/open-messages';
import { openShop, pressControl } from '@/test/render-app';

const LIST_ROUTE = 'GET /shops/:id/conversations';

it('says how a chat starts while no conversation has a message', async () => {
  const shop = createOpenShop();
  addConversation(shop);

  await openMessages(shop);

  expect(
    await screen.findByText(/open a booking .* tap Message/),
  ).toBeOnTheScreen();
});

it('lists a conversation with its unread count, last message and booking', async () => {
  const { shop } = createShopWithConversation();

  await openMessages(shop);

  expect(await findConversationRow()).toHaveAccessibleName(
    'Nora Whitfield, 1 unread message, On my way!, 8:00 AM, about Cut and finish, Today',
  );
});

it('shows a new message without a refresh', async () => {
  const { shop, conversation } = createShopWithConversation();
  await openMessages(shop);
  await findConversationRow();

  await receiveText(conversation, 'Parking now');

  expect(await screen.findByText('Parking now')).toBeOnTheScreen();
});

it.each(['owner', 'staff'])(
  'counts unread conversations on the tab of the %s role',
  async (role) => {
    const { shop, conversation } = createShopWithConversation();
    conversation.addMessage({ text: 'Parking now' });
    shop.membership.role = role;

    await openShop(shop);

    expect(
      within(screen.getByTestId('tab-Messages')).getByText('1'),
    ).toBeOnTheScreen();
  },
);

it('refreshes on a pull', async () => {
  const { shop, conversation } = createShopWithConversation();
  await openMessages(shop);
  const list = await screen.findByTestId('conversation-list');
  conversation.booking.customerName = 'Nora Park';

  await act(async () => list.props.refreshControl.props.onRefresh());

  expect(await findConversationRow('Nora Park')).toBeOnTheScreen();
});

it('requests the next page at the end of the list', async () => {
  const shop = createOpenShop();
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index++) {
    addConversation(shop, { startAt: '2027-07-07T15:00:00-04:00' }).addMessage({
      text: 'Hello',
    });
  }
  const { server } = await openMessages(shop);

  await fireEventAsync(
    await screen.findByTestId('conversation-list'),
    'endReached',
  );

  await waitFor(() =>
    expect(screen.queryByLabelText('Loading more conversations')).toBeNull(),
  );
  expect(server.requests).toContainEqual(
    expect.objectContaining({
      route: LIST_ROUTE,
      query: { cursor: String(DEFAULT_PAGE_SIZE) },
    }),
  );
});

it('loads the list on Try again', async () => {
  const { shop } = createShopWithConversation();
  const restoreRoute = shop.server.failRoute(LIST_ROUTE);
  await openMessages(shop);
  await screen.findByText("Couldn't load your messages");
  restoreRoute();

  await pressControl('Try again');

  expect(await findConversationRow()).toBeOnTheScreen();
});
