import { screen, userEvent } from '@testing-library/react-native';
import { openShop, openTab } from '../render-app';

export async function openBookings(shop) {
  const app = await openShop(shop);
  await openTab('Bookings');
  return app;
}

/** Waits for the row of `customerName` in a list of bookings. */
export function findBookingRow(customerName) {
  return screen.findByLabelText(new RegExp(`^${customerName},`));
}

/** Opens Booking detail from the Bookings tab, and waits until it has loaded. */
export async function openBookingDetail(shop, booking) {
  const app = await openBookings(shop);
  await userEvent.press(await findBookingRow(booking.customerName));
  await screen.findByText('History');
  return app;
}
