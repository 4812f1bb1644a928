import { ApiError, DEFAULT_PAGE_SIZE } from '@dayline/core';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { EVERY_ROUTE } from '@/test/fake-server/fake-server';
import {
  createBookedShop,
  openCachedShop,
  readStorage,
  relaunchApp,
  WEDNESDAY_MORNING_MS,
} from '@/test/offline';
import { findBookingRow } from '@/test/screens/open-bookings';
import { openTab, pressControl, setOnline } from '@/test/render-app';

const SLOW_REQUEST_MS = 3000;
const RECOVERY_INTERVAL_MS = 10_000;

/** Caches `shop` on Monday, Jun 7, and moves its clock to Wednesday. */
async function cacheOnMonday(shop = createBookedShop()) {
  const { server } = await openCachedShop(shop);
  server.nowMs = WEDNESDAY_MORNING_MS;
  return server;
}

async function startOffline(shop?) {
  return relaunchApp(await cacheOnMonday(shop));
}

async function findTimeline() {
  return screen.findByTestId('timeline');
}

describe('with no network, two days after the last visit', () => {
  it("shows that day's bookings on Today", async () => {
    await startOffline();

    expect(await findTimeline()).toHaveTextContent(/Leo Park/);
    expect(screen.getByRole('button', { name: 'New booking' })).toBeDisabled();
  });

  it('shows the time of the cache in the banner', async () => {
    const shop = createBookedShop();
    // The query cache dates its data by the system clock.
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(shop.server.nowMs);
    await cacheOnMonday(shop);
    clockSpy.mockRestore();

    await relaunchApp(shop.server);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /You're offline\. Showing data from Jun 7, 8:00\sAM/,
    );
  });

  it('lists the cached days from that day on, and names them', async () => {
    await startOffline();

    await openTab('Bookings');

    expect(await findBookingRow('Zoë Adler')).toBeOnTheScreen();
    expect(screen.queryByText('Ava Chen')).toBeNull();
    expect(screen.getByText(/only Jun 9 – Jun 14/)).toBeOnTheScreen();
  });

  it('lists more than one page', async () => {
    const shop = createBookedShop();
    for (let index = 0; index < DEFAULT_PAGE_SIZE; index++) {
      shop.addBooking({ startAt: '2027-06-09T12:00:00-04:00' });
    }
    await startOffline(shop);

    await openTab('Bookings');

    expect(
      await screen.findByText(`${DEFAULT_PAGE_SIZE + 1} bookings`),
    ).toBeOnTheScreen();
  });

  it('opens a booking that was never visited, with its history', async () => {
    await startOffline();
    await openTab('Bookings');

    await userEvent.press(await findBookingRow('Zoë Adler'));

    expect(await screen.findByText(/^Booked by Maya/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  });

  it('opens a request for a date after the cached days', async () => {
    await startOffline();
    await pressControl('1 Request');

    await userEvent.press(await findBookingRow('Clara Voss'));

    expect(await screen.findByText('History')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
  });

  it('shows Services read-only', async () => {
    await startOffline();
    await openTab('Shop');

    await pressControl(/^Services/);

    expect(await screen.findByText('Cut and finish')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New service' })).toBeDisabled();
  });

  it('erases the past days from AsyncStorage', async () => {
    await startOffline();

    await waitFor(async () =>
      expect(await readStorage()).not.toContain('Ava Chen'),
    );
  });

  it('refreshes the days that no screen shows on reconnect', async () => {
    const shop = createBookedShop();
    const { device } = await startOffline(shop);
    shop.addBooking({
      startAt: '2027-06-12T10:00:00-04:00',
      customerName: 'Eli Brooks',
    });

    await setOnline(device, true);

    await waitFor(async () =>
      expect(await readStorage()).toContain('Eli Brooks'),
    );
  });
});

it('shows no empty day once the cached days have passed', async () => {
  const server = await cacheOnMonday();
  server.nowMs = Date.parse('2027-06-15T08:00:00-04:00');

  await relaunchApp(server);

  expect(
    await screen.findByText("Couldn't load today's schedule"),
  ).toBeOnTheScreen();
});

describe('with the phone online', () => {
  it.each([
    ['refuses the connection', undefined],
    ['answers 503', new ApiError('unavailable', 'PostgreSQL is unreachable')],
  ])('lists the cached days when the server %s', async (_name, error) => {
    const server = await cacheOnMonday();
    server.failRoute(EVERY_ROUTE, error);

    await relaunchApp(server, { isOnline: true });
    await openTab('Bookings');

    expect(await screen.findByText("Couldn't refresh.")).toBeOnTheScreen();
    expect(await findBookingRow('Zoë Adler')).toBeOnTheScreen();
  });

  it('lists the cached days at once when the server hangs, and then adds the banner', async () => {
    const server = await cacheOnMonday();
    server.pauseRoute(EVERY_ROUTE);

    await relaunchApp(server, { isOnline: true });
    await openTab('Bookings');

    expect(screen.getByText('Zoë Adler')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS));
    expect(await screen.findByText('Still refreshing.')).toBeOnTheScreen();
  });

  it('recovers by itself when the server is back', async () => {
    const server = await cacheOnMonday();
    const restoreRoutes = server.failRoute(EVERY_ROUTE);
    await relaunchApp(server, { isOnline: true });
    await openTab('Bookings');
    await screen.findByText("Couldn't load more bookings.");

    restoreRoutes();
    await act(() => jest.advanceTimersByTimeAsync(RECOVERY_INTERVAL_MS));

    await waitFor(() =>
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen(),
    );
    expect(await findBookingRow('Omar Haddad')).toBeOnTheScreen();
  });
});
