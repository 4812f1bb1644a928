import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { createBookedShop, openCachedShop } from '@/test/offline';
import { pressControl, setOnline } from '@/test/render-app';

async function openWeek(shop = createBookedShop()) {
  const app = await openCachedShop(shop);
  app.server.requests = [];
  await pressControl('Calendar actions');
  await pressControl('Week view');
  await screen.findByLabelText(/^Leo Park/);
  return app;
}

it("opens on the user's own bookings", async () => {
  await openWeek();

  expect(screen.queryByLabelText(/^Ava Chen/)).not.toBeOnTheScreen();
});

it('takes one request for the week and one for each neighbour', async () => {
  const { server } = await openWeek();

  const requests = server.requests.filter(
    ({ route }) => route === 'GET /shops/:id/bookings',
  );
  expect(requests.map(({ query }) => query.from).sort()).toEqual([
    '2027-05-30',
    '2027-06-06',
    '2027-06-13',
  ]);
});

it('switches to a colleague', async () => {
  await openWeek();

  await pressControl('Theo', 'radio');

  expect(await screen.findByLabelText(/^Ava Chen/)).toBeOnTheScreen();
});

it('offers the staff role no colleague', async () => {
  const shop = createBookedShop();
  shop.membership.role = 'staff';

  await openWeek(shop);

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

it('steps to the next week', async () => {
  await openWeek();

  await pressControl('Next week');

  expect(await screen.findByLabelText(/^Omar Haddad/)).toBeOnTheScreen();
});

it('opens a day from its date', async () => {
  await openWeek();

  await pressControl(/^Wednesday, Jun 9/);

  expect(
    await screen.findByRole('heading', { name: /^Wed.*Jun 9/ }),
  ).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it("returns to the day on Android's back", async () => {
    await openWeek();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByLabelText(/^Ava Chen/)).toBeOnTheScreen();
  });
}

describe('in a 320 pt window', () => {
  const window = Dimensions.get('window');
  beforeEach(() =>
    Dimensions.set({ window: { ...window, width: 320, fontScale: 1 } }),
  );
  afterEach(() => act(() => Dimensions.set({ window })));

  it('keeps Walk-in', async () => {
    await openWeek();

    expect(screen.getByRole('button', { name: 'Walk-in' })).toBeOnTheScreen();
  });
});

it("totals the person's bookings", async () => {
  await openWeek();

  expect(screen.getByText(/^1 booking · \$\d+ booked$/)).toBeOnTheScreen();
});

it('drops a booking that moves to a colleague', async () => {
  const shop = createBookedShop();
  const { server } = await openWeek(shop);
  const booking = shop.bookings.find(
    ({ customerName }) => customerName === 'Leo Park',
  );

  booking.staffId = shop.staff[1].id;
  server.sockets.sendFrame('booking.updated', {
    shopId: booking.shopId,
    bookingId: booking.id,
  });

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Leo Park/)).not.toBeOnTheScreen(),
  );
});

it('shows the stored days of the week while offline', async () => {
  const { device } = await openCachedShop(createBookedShop());
  await setOnline(device, false);
  await pressControl('Calendar actions');

  await pressControl('Week view');

  expect(await screen.findByLabelText(/^Leo Park/)).toBeOnTheScreen();
});
