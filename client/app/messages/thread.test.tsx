import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { eraseCustomer } from '@/test/fake-server/routes/customer';
import { createId } from '@/test/fake-server/ids';
import { openBookingDetail } from '@/test/screens/open-bookings';
import {
  addConversation,
  createShopWithConversation,
  findConversationRow,
  openMessages,
  openThread,
} from '@/test/screens/open-messages';
import { openShop, pressControl, pressMenuAction } from '@/test/render-app';

const MESSAGES_ROUTE = 'GET /conversations/:id/messages';

describe('messages', () => {
  it('separates the days', async () => {
    const shop = createOpenShop();
    const conversation = addConversation(shop);
    conversation.addMessage({
      text: 'Hello',
      createdAt: '2027-06-06T22:04:00.000Z',
    });
    conversation.addMessage({ text: 'On my way!' });

    await openThread(shop);

    const headings = within(screen.getByTestId('message-list')).getAllByRole(
      'heading',
    );
    expect(headings.map(({ props }) => props.children)).toEqual([
      'Today',
      'Yesterday',
    ]);
  });

  it('names a colleague on their message, but not the user', async () => {
    const { shop, conversation } = createShopWithConversation();
    conversation.addShopMessage({
      text: 'Great',
      senderId: createId(),
      senderName: 'Theo',
    });
    conversation.addShopMessage({ text: 'See you' });

    await openThread(shop);

    expect(screen.getByText('Theo')).toBeOnTheScreen();
    expect(screen.queryByText('Maya')).toBeNull();
  });

  it('copies a message after a long press', async () => {
    const { device } = await openThread(createShopWithConversation().shop);

    await fireEventAsync(screen.getByText('On my way!'), 'longPress');
    await pressMenuAction('Copy');

    await screen.findByText('Message copied');
    expect(device.sharing.copyText).toHaveBeenCalledWith('On my way!');
  });

  it('opens a photo at full size with the bearer token', async () => {
    const { shop, conversation } = createShopWithConversation();
    const { photo } = conversation.addMessage({
      photo: conversation.addPhoto(),
    });
    const { server, device } = await openThread(shop);

    await pressControl('Nora Whitfield: Photo');

    const viewer = within(await screen.findByTestId('photo-pager'));
    expect(viewer.getByLabelText('Photo').props.source).toMatchObject([
      {
        uri: `${device.apiUrl}${photo.url}`,
        headers: { Authorization: `Bearer ${server.token}` },
      },
    ]);
  });

  it('loads them on Try again', async () => {
    const { shop } = createShopWithConversation();
    const restoreRoute = shop.server.failRoute(MESSAGES_ROUTE);
    await openMessages(shop);
    await userEvent.press(await findConversationRow());
    await screen.findByText("Couldn't load this conversation");
    restoreRoute();

    await pressControl('Try again');

    expect(await screen.findByText('On my way!')).toBeOnTheScreen();
  });
});

describe('an older page', () => {
  function openLongThread() {
    const { shop, conversation } = createShopWithConversation();
    for (let index = 0; index < DEFAULT_PAGE_SIZE; index++) {
      conversation.addShopMessage({ text: `Message ${index}` });
    }
    return openThread(shop);
  }

  /** The list renders only its first rows in Jest, and the last row is the day separator. */
  function getOldestText() {
    return screen.getByTestId('message-list').props.data.at(-2).message.text;
  }

  it('loads at the top of the thread', async () => {
    await openLongThread();
    expect(getOldestText()).toBe('Message 0');

    await fireEventAsync(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() => expect(getOldestText()).toBe('On my way!'));
  });

  it('loads on Try again after a failure', async () => {
    const { server } = await openLongThread();
    const restoreRoute = server.failRoute(MESSAGES_ROUTE);
    await fireEventAsync(screen.getByTestId('message-list'), 'endReached');
    await screen.findByText("Couldn't load more messages.");
    restoreRoute();

    await pressControl('Try again');

    await waitFor(() => expect(getOldestText()).toBe('On my way!'));
  });
});

describe('its booking', () => {
  it('calls the customer from the header', async () => {
    const { shop } = createShopWithConversation({
      customerPhone: '+12125550142',
    });
    const { device } = await openThread(shop);

    await pressControl('Call Nora Whitfield');

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:+12125550142');
  });

  it("opens the thread, not the SMS app, from Today's next booking", async () => {
    const { shop } = createShopWithConversation({
      customerPhone: '+12125550142',
    });
    const { device } = await openShop(shop);

    await pressControl('Message Nora Whitfield');

    expect(await screen.findByText('On my way!')).toBeOnTheScreen();
    expect(device.links.openUrl).not.toHaveBeenCalled();
  });

  it('returns to the thread that Booking detail was opened from', async () => {
    await openThread(createShopWithConversation().shop);
    await pressControl(
      'Open booking: Cut and finish with Maya, Today, 3:00 PM, Confirmed',
    );
    await screen.findByText('History');

    await pressControl('Message');
    await pressControl('Back');

    expect(await findConversationRow()).toBeOnTheScreen();
  });

  it('returns to the Booking detail that the thread was opened from', async () => {
    const { shop, conversation } = createShopWithConversation();
    await openBookingDetail(shop, conversation.booking);
    await pressControl('Message');

    await pressControl(/^Open booking/);
    await pressControl('Back');

    expect(
      await screen.findByRole('heading', { name: 'Bookings' }),
    ).toBeOnTheScreen();
  });
});

describe('its pushes', () => {
  it('are muted while the thread is focused', async () => {
    const { shop, conversation } = createShopWithConversation();

    const { device } = await openThread(shop);

    expect([...device.push.mutedConversationIds]).toEqual([conversation.id]);
  });

  it('are unmuted when another screen covers the thread', async () => {
    const { device } = await openThread(createShopWithConversation().shop);

    await pressControl(/^Open booking/);

    await screen.findByText('History');
    expect([...device.push.mutedConversationIds]).toEqual([]);
  });
});

describe('access', () => {
  it('makes a closed conversation read-only, and says why', async () => {
    const { shop, conversation } = createShopWithConversation();
    conversation.customerId = null;

    await openThread(shop);

    expect(screen.getByText('On my way!')).toBeOnTheScreen();
    expect(screen.getByText(/deleted their account/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  async function announceBooking(server, { id: bookingId, shopId }) {
    await act(async () =>
      server.sockets.sendFrame('booking.updated', { shopId, bookingId }),
    );
  }

  it("hides the messages once a staff member's booking moves to a colleague", async () => {
    const { shop, conversation } = createShopWithConversation();
    const { booking } = conversation;
    shop.membership.role = 'staff';
    const { server } = await openThread(shop);

    booking.staffId = shop.addStaffMember({ displayName: 'Theo' }).id;
    await announceBooking(server, booking);

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
    expect(screen.queryByText('On my way!')).toBeNull();
  });

  it('hides the messages and the name once a colleague erases the customer', async () => {
    const { shop, conversation } = createShopWithConversation({
      status: 'cancelled_by_customer',
    });
    const { booking } = conversation;
    const { server } = await openThread(shop);

    eraseCustomer(shop, booking.customerProfileId);
    await announceBooking(server, booking);

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(
        screen.queryAllByText(/On my way!|Nora/, {
          includeHiddenElements: true,
        }),
      ).toHaveLength(0),
    );
  });
});
