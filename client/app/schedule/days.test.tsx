import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createBookedShop,
  listOfflineKeys,
  openCachedShop,
} from '@/test/offline';
import { openTab, pressControl, setOnline } from '@/test/render-app';

const LIST_BOOKINGS = 'GET /shops/:id/bookings';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

async function goToDate(label) {
  await pressControl('Go to date');
  await pressControl(label);
}

function setClock({ server }, timestamp) {
  server.nowMs = Date.parse(timestamp);
  act(() => focusManager.onFocus());
}

it('shows the bookings of a date from the month picker', async () => {
  await openCachedShop(createBookedShop());

  await goToDate('Tuesday, Jun 15');

  expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
});

it('steps to a date by its tile, with no Next card', async () => {
  await openCachedShop(createBookedShop());
  await pressControl('Next day');

  await pressControl('Wednesday, Jun 9', 'radio');

  expect(await screen.findByText('Leo Park')).toBeOnTheScreen();
  expect(screen.queryByText(/^Next · in/)).not.toBeOnTheScreen();
});

it('shows the previous day without waiting for a request', async () => {
  const shop = createBookedShop();
  shop.addBooking({ startAt: '2027-06-06T10:00:00-04:00' });
  await openCachedShop(shop);
  shop.server.pauseRoute(LIST_BOOKINGS);

  await pressControl('Previous day');

  expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
});

it('announces the new date to a screen reader', async () => {
  await openCachedShop(createBookedShop());

  await pressControl('Next day');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/Jun 8/),
  );
});

it('starts a new booking on the date shown', async () => {
  await openCachedShop(createBookedShop());
  await goToDate('Tuesday, Jun 15');

  await pressControl('New booking');

  expect(
    await screen.findByRole('radio', { name: 'Tuesday, Jun 15' }),
  ).toBeChecked();
});

describe('returning to today', () => {
  it.each([
    ['Today button', () => pressControl('Go to today')],
    ['Today tab', () => openTab('Today')],
  ])('takes a press on the %s', async (_name, pressToday) => {
    await openCachedShop(createBookedShop());
    await pressControl('Next day');

    await pressToday();

    expect(await findHeading(/Jun 7/)).toBeOnTheScreen();
  });

  it('does not happen on the way back from another tab', async () => {
    await openCachedShop(createBookedShop());
    await pressControl('Next day');
    await openTab('Messages');

    await openTab('Today');

    expect(await findHeading(/Jun 8/)).toBeOnTheScreen();
  });

  it('does not happen at midnight', async () => {
    const shop = createBookedShop();
    await openCachedShop(shop);
    await goToDate('Tuesday, Jun 15');

    setClock(shop, '2027-06-08T00:00:00-04:00');

    expect(await findHeading(/Jun 15/)).toBeOnTheScreen();
  });
});

describe('a date that is not cached', () => {
  it("shows none of the previous date's figures while it loads", async () => {
    const { server } = await openCachedShop(createBookedShop());
    server.pauseRoute(LIST_BOOKINGS);

    await goToDate('Tuesday, Jun 22');

    expect(await screen.findByText('Loading bookings…')).toBeOnTheScreen();
  });

  it('loads with Try again after a failure', async () => {
    const { server } = await openCachedShop(createBookedShop());
    const restoreRoute = server.failRoute(LIST_BOOKINGS);
    await goToDate('Tuesday, Jun 15');
    await screen.findByText("Couldn't load this day");

    restoreRoute();
    await pressControl('Try again');

    expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
  });

  it('can be left for a stored one while offline', async () => {
    const { device } = await openCachedShop(createBookedShop());
    await setOnline(device, false);
    await goToDate('Tuesday, Jun 15');
    await screen.findByText("Couldn't load this day");

    await pressControl('Previous day');

    expect(await screen.findByText('Zoë Adler')).toBeOnTheScreen();
  });
});

describe('a browsed date', () => {
  async function browseAndReturn() {
    const shop = createBookedShop();
    await openCachedShop(shop);
    await goToDate('Tuesday, Jun 22');
    await screen.findByText('No bookings');
    await pressControl('Go to today');
    return shop;
  }

  it('is not stored', async () => {
    await browseAndReturn();

    expect((await listOfflineKeys()).join()).not.toMatch(/06-2\d/);
  });

  it('is not refetched by a live update', async () => {
    const shop = await browseAndReturn();
    const { server } = shop;
    const { shopId, id: bookingId } = shop.addBooking({
      startAt: '2027-06-07T12:00:00-04:00',
    });
    server.requests = [];

    server.sockets.sendFrame('booking.updated', { shopId, bookingId });

    await waitFor(() =>
      expect(server.requests.flatMap(({ query }) => query.to ?? [])).toEqual([
        '2027-06-07',
      ]),
    );
  });

  it('leaves memory after a minute', async () => {
    const { server } = await browseAndReturn();
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    server.pauseRoute(LIST_BOOKINGS);

    await goToDate('Tuesday, Jun 22');

    expect(await screen.findByText('Loading bookings…')).toBeOnTheScreen();
  });
});
