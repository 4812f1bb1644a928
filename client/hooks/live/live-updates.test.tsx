import { act, screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { createBookedShop, openCachedShop, readStorage } from '@/test/offline';
import { openTab, pressControl } from '@/test/render-app';

const TODAY_AT_NOON = '2027-06-07T12:00:00-04:00';
const THURSDAY_AT_NOON = '2027-06-10T12:00:00-04:00';

function announceBookings({ server }, ...bookings) {
  for (const { shopId, id: bookingId } of bookings) {
    server.sockets.sendFrame('booking.updated', { shopId, bookingId });
  }
}

function waitForStorage(text) {
  return waitFor(async () => expect(await readStorage()).toContain(text));
}

function waitForBadge(tabName) {
  return waitFor(() =>
    expect(screen.getByTestId(`tab-${tabName}`)).toHaveTextContent(/1/),
  );
}

describe('booking.updated', () => {
  it('adds a request to Today and to the badge', async () => {
    const shop = createOpenShop();
    await openCachedShop(shop);

    announceBookings(
      shop,
      shop.addBooking({ startAt: TODAY_AT_NOON, status: 'pending' }),
    );

    await screen.findAllByText('Nora Whitfield');
    await waitForBadge('Bookings');
  });

  it('updates an open Booking detail', async () => {
    const shop = createOpenShop();
    const booking = shop.addBooking({ startAt: THURSDAY_AT_NOON });
    await openCachedShop(shop);
    await openTab('Bookings');
    await pressControl(/Nora Whitfield/);
    await screen.findByText('History');

    booking.note = 'Bringing a photo';
    announceBookings(shop, booking);

    expect(await screen.findByText('Bringing a photo')).toBeOnTheScreen();
  });

  it("updates the figures of an open customer's profile", async () => {
    const shop = createOpenShop();
    const booking = shop.addBooking({ startAt: TODAY_AT_NOON });
    await openCachedShop(shop);
    await openTab('Customers');
    await pressControl(/^Nora Whitfield,/);
    await screen.findByLabelText('Spent: $0');

    booking.status = 'completed';
    announceBookings(shop, booking);

    expect(await screen.findByLabelText('Spent: $55')).toBeOnTheScreen();
  });

  it('stores a later booking without refetching the later days', async () => {
    const shop = createOpenShop();
    const { server } = await openCachedShop(shop);
    server.requests = [];

    announceBookings(shop, shop.addBooking({ startAt: THURSDAY_AT_NOON }));

    await waitForStorage('Nora Whitfield');
    const requestedDates = server.requests.flatMap(
      ({ query }) => query.to ?? [],
    );
    expect(requestedDates).toEqual(['2027-06-07']);
  });

  it('refetches the later days if the booking fails to load', async () => {
    const shop = createOpenShop();
    const { server } = await openCachedShop(shop);
    server.failRoute('GET /shops/:id/bookings/:id');

    announceBookings(shop, shop.addBooking({ startAt: THURSDAY_AT_NOON }));

    await waitForStorage('Nora Whitfield');
  });

  it("erases a staff member's booking that moved to a colleague", async () => {
    const shop = createBookedShop();
    shop.membership.role = 'staff';
    const booking = shop.addBooking({ startAt: THURSDAY_AT_NOON });
    await openCachedShop(shop);
    await waitForStorage(booking.id);

    booking.staffId = shop.staff[1].id;
    announceBookings(shop, booking);

    await waitFor(async () =>
      expect(await readStorage()).not.toContain(booking.id),
    );
  });

  it('makes one request per query for a burst of 50', async () => {
    const shop = createOpenShop();
    const { server } = await openCachedShop(shop);
    server.requests = [];
    const bookings = Array.from({ length: 50 }, () =>
      shop.addBooking({ startAt: THURSDAY_AT_NOON }),
    );

    announceBookings(shop, ...bookings);

    await waitForStorage(bookings.at(-1).id);
    // The memberships, the requests, yesterday and eight days.
    expect(server.requests).toHaveLength(11);
  });
});

describe('schedule.updated', () => {
  function announceSchedule({ server, profile }) {
    server.sockets.sendFrame('schedule.updated', { shopId: profile.id });
  }

  it('shows a new time block on Today', async () => {
    const shop = createOpenShop();
    await openCachedShop(shop);

    shop.addTimeBlock({
      startAt: TODAY_AT_NOON,
      endAt: '2027-06-07T13:00:00-04:00',
    });
    announceSchedule(shop);

    expect(await screen.findByText('Lunch')).toBeOnTheScreen();
  });

  it('shows the column of a new staff member', async () => {
    const shop = createOpenShop();
    await openCachedShop(shop);

    shop.addStaffMember({ displayName: 'Theo' });
    announceSchedule(shop);

    expect(
      await screen.findByRole('button', { name: 'Theo' }),
    ).toBeOnTheScreen();
  });

  it("shows today's new closing time", async () => {
    const shop = createOpenShop();
    await openCachedShop(shop);

    shop.addDateHours({
      date: '2027-06-07',
      ranges: [{ openMin: 420, closeMin: 1260 }],
    });
    announceSchedule(shop);

    expect(await screen.findByText(/^Open until 9\sPM/)).toBeOnTheScreen();
  });

  it('refetches no bookings', async () => {
    const shop = createOpenShop();
    const { server } = await openCachedShop(shop);
    server.requests = [];

    shop.addDayOff({ startDate: '2027-06-07' });
    announceSchedule(shop);

    await screen.findByText('Closed today');
    expect(server.requests.map(({ route }) => route)).not.toContain(
      'GET /shops/:id/bookings',
    );
  });
});

it('counts a new message on the Messages tab', async () => {
  const shop = createOpenShop();
  const booking = shop.addBooking({
    startAt: TODAY_AT_NOON,
    customerEmail: 'nora@example.com',
  });
  await openCachedShop(shop);

  shop.getConversation(booking).addMessage({ text: 'Running late' });

  await waitForBadge('Messages');
});

describe('after the socket closes', () => {
  it('catches up on a change that it missed', async () => {
    const shop = createOpenShop();
    const { server } = await openCachedShop(shop);

    shop.addBooking({ startAt: THURSDAY_AT_NOON });
    await act(async () => server.sockets.closeSockets());

    await waitForStorage('Nora Whitfield');
  });

  it('shows Sign in if the session has ended', async () => {
    const { server } = await openCachedShop(createOpenShop());

    server.token = null;
    server.sockets.isAccepting = false;
    await act(async () => server.sockets.closeSockets());

    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  });
});
