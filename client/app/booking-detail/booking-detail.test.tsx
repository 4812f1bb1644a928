import { screen, userEvent } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addEvent } from '@/test/fake-server/bookings';
import {
  findBookingRow,
  openBookingDetail,
  openBookings,
} from '@/test/screens/open-bookings';
import { pressControl, pressMenuAction, setOnline } from '@/test/render-app';

const startAt = '2027-06-07T11:00:00-04:00';

it('shows the time, clean-up, service, price, staff member and party', async () => {
  const shop = createOpenShop({ durationMin: 120, bufferMin: 15, capacity: 4 });

  await openBookingDetail(shop, shop.addBooking({ startAt, partySize: 2 }));

  expect(screen.getByText('Today, 11:00 AM – 1:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('2 h, then 15 min to clean up')).toBeOnTheScreen();
  expect(screen.getByText('Cut and finish · $110')).toBeOnTheScreen();
  expect(screen.getByText('with Maya')).toBeOnTheScreen();
  expect(screen.getByText('2 people')).toBeOnTheScreen();
});

it('lists the history newest first', async () => {
  const shop = createOpenShop();
  const booking = shop.addBooking({
    startAt,
    status: 'pending',
    source: 'customer',
  });
  booking.status = 'confirmed';
  addEvent(shop, booking, { fromStatus: 'pending' });

  await openBookingDetail(shop, booking);

  const entries = screen.getAllByRole('listitem');
  expect(entries[0]).toHaveTextContent(/^Confirmed by Maya/);
  expect(entries[1]).toHaveTextContent(/^Requested online/);
});

it.each([
  ['Call', 'tel:+12125550142'],
  ['Message', 'sms:+12125550142'],
])('opens the phone’s own app on %s', async (label, expectedUrl) => {
  const shop = createOpenShop();
  const booking = shop.addBooking({ startAt, customerPhone: '212 555 0142' });
  const { device } = await openBookingDetail(shop, booking);

  await pressControl(label);

  expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('opens the customer editor for a shop-entered booking', async () => {
  const shop = createOpenShop();
  await openBookingDetail(shop, shop.addBooking({ startAt, source: 'shop' }));

  await pressControl('More actions');
  await pressMenuAction('Edit customer details');

  expect(await screen.findByText('Customer details')).toBeOnTheScreen();
});

it('offers only Decline in the menu of a customer’s request', async () => {
  const shop = createOpenShop();
  await openBookingDetail(
    shop,
    shop.addBooking({ startAt, status: 'pending', source: 'customer' }),
  );

  await pressControl('More actions');

  expect(await screen.findByText('Decline request')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel booking')).toBeNull();
  expect(screen.queryByText('Edit customer details')).toBeNull();
});

it('offers no status change or reschedule once the status is final', async () => {
  const shop = createOpenShop();

  await openBookingDetail(
    shop,
    shop.addBooking({ startAt, status: 'cancelled_by_customer' }),
  );

  expect(screen.queryByText(/Reschedule|Confirm|Mark/)).toBeNull();
});

it('disables the edits while offline', async () => {
  const shop = createOpenShop();
  const booking = shop.addBooking({ startAt, status: 'pending' });
  const { device } = await openBookingDetail(shop, booking);

  await setOnline(device, false);

  for (const name of [/^Confirm/, /^Decline/, 'Reschedule', 'More actions']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('says that the booking is not found when the server no longer returns it', async () => {
  const shop = createOpenShop();
  const booking = shop.addBooking({ startAt });
  await openBookings(shop);
  const row = await findBookingRow(booking.customerName);

  shop.bookings = [];
  await userEvent.press(row);

  expect(await screen.findByText('Booking not found')).toBeOnTheScreen();
});
