import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import { screen, userEvent } from '@testing-library/react-native';
import { createBookedShop, openCachedShop } from '@/test/offline';
import { findBookingRow } from '@/test/screens/open-bookings';
import { openTab, pressControl, setOnline } from '@/test/render-app';

async function openBookingsOffline() {
  const { device } = await openCachedShop(createBookedShop());
  await setOnline(device, false);
  await openTab('Bookings');
}

/** The first page ends one booking before the end of Tuesday, Jun 8. */
function createShopWithTwoPages() {
  const shop = createBookedShop();
  for (let index = 0; index < DEFAULT_PAGE_SIZE; index++) {
    shop.addBooking({ startAt: '2027-06-08T12:00:00-04:00' });
  }
  return shop;
}

async function searchBookings(searchText) {
  await pressControl('Search');
  await userEvent.paste(
    screen.getByPlaceholderText('Name or phone'),
    searchText,
  );
}

it('names the searched dates when an offline search finds nothing', async () => {
  await openBookingsOffline();

  await searchBookings('Omar');

  expect(
    await screen.findByText('Nothing found for Jun 7 – Jun 14'),
  ).toBeOnTheScreen();
});

it('says that dates outside the cache cannot load offline', async () => {
  await openBookingsOffline();

  await pressControl('From today');
  await pressControl(/^Past/, 'radio');

  expect(
    await screen.findByText("Couldn't load your bookings"),
  ).toBeOnTheScreen();
});

it('keeps a loaded booking that the cached days lack when the phone goes offline', async () => {
  const shop = createShopWithTwoPages();
  const { device } = await openCachedShop(shop);
  shop.addBooking({
    startAt: '2027-06-08T09:00:00-04:00',
    customerName: 'Eli Brooks',
  });
  await openTab('Bookings');
  await findBookingRow('Eli Brooks');

  await setOnline(device, false);

  expect(screen.getByText('Eli Brooks')).toBeOnTheScreen();
});

it('extends a first page to the cached days when the phone goes offline', async () => {
  const { device } = await openCachedShop(createShopWithTwoPages());
  await openTab('Bookings');
  await screen.findByText(`${DEFAULT_PAGE_SIZE - 1}+ bookings`);

  await setOnline(device, false);

  expect(
    await screen.findByText(`${DEFAULT_PAGE_SIZE} bookings`),
  ).toBeOnTheScreen();
});

it('opens a listed booking after the cached days while offline', async () => {
  const { device } = await openCachedShop(createBookedShop());
  await openTab('Bookings');
  await searchBookings('Omar');
  const row = await findBookingRow('Omar Haddad');
  await setOnline(device, false);

  await userEvent.press(row);

  expect(await screen.findByText(/^Booked by Maya/)).toBeOnTheScreen();
});

it('refetches none of the later days after a save', async () => {
  const { server } = await openCachedShop(createBookedShop());
  await pressControl('1 Request');
  server.requests = [];

  await pressControl('Confirm Clara Voss');
  await screen.findByText("You're all caught up");

  const requestedDates = server.requests
    .filter(({ route }) => route === 'GET /shops/:id/bookings')
    .flatMap(({ query }) => query.to ?? []);
  expect(requestedDates).toEqual(['2027-06-07']);
});
