import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  findBookingRow,
  openBookingDetail,
  openBookings,
} from '@/test/screens/open-bookings';
import { pressControl, setOnline } from '@/test/render-app';

const LIST_ROUTE = 'GET /shops/:id/bookings';

function createShopWithRequest(startAt = '2027-06-07T10:00:00-04:00') {
  const shop = createOpenShop();
  shop.addBooking({ startAt, customerName: 'Leo Park', status: 'pending' });
  return shop;
}

it('shows Confirmed on the row before the list has refetched', async () => {
  const { server } = await openBookings(createShopWithRequest());
  await findBookingRow('Leo Park');
  server.pauseRoute(LIST_ROUTE);

  await pressControl('Confirm Leo Park');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm')).toBeNull();
});

it('shows a change made on Booking detail before the list has refetched', async () => {
  const shop = createShopWithRequest();
  const { server } = await openBookingDetail(shop, shop.bookings[0]);
  server.pauseRoute(LIST_ROUTE);
  await pressControl('Confirm Leo Park');
  await screen.findByText('Confirmed by Maya');

  await pressControl('Back');

  expect(await findBookingRow('Leo Park')).toHaveTextContent(/Confirmed/);
});

it('declines a request from its row with a suggested reason', async () => {
  const shop = createShopWithRequest();
  await openBookings(shop);

  await pressControl('Decline Leo Park');
  await pressControl('Fully booked', 'radio');
  await pressControl('Decline request');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(shop.bookings[0].statusReason).toBe('Fully booked');
});

it('shows a request whose start has passed as Overdue', async () => {
  await openBookings(createShopWithRequest('2027-06-07T07:00:00-04:00'));

  expect(await findBookingRow('Leo Park')).toHaveTextContent(/Overdue/);
});

it('keeps the rows and disables the edits while offline', async () => {
  const { device } = await openBookings(createShopWithRequest());
  await findBookingRow('Leo Park');

  await setOnline(device, false);

  for (const name of ['Confirm Leo Park', 'Decline Leo Park', 'New booking']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('offers New booking when nothing is booked', async () => {
  await openBookings(createOpenShop());

  expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
  expect(screen.getByText('New booking')).toBeOnTheScreen();
});
