import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import {
  findBookingRow,
  openBookingDetail,
  openBookings,
} from '../screens/open-bookings';
import {
  fillField,
  pressControl,
  pressMenuAction,
  setOnline,
} from '../render-app';

const startAt = '2027-06-07T10:00:00-04:00';

it('shows the cached bookings under the banner in airplane mode', async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt, customerName: 'Leo Park' });
  const { device } = await openBookings(shop);
  await findBookingRow('Leo Park');

  await setOnline(device, false);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /You're offline\. Showing data from/,
  );
  expect(await findBookingRow('Leo Park')).toBeOnTheScreen();
});

it('disables Save in airplane mode, and enables it again afterwards', async () => {
  const shop = createOpenShop();
  const { device } = await openBookingDetail(
    shop,
    shop.addBooking({ startAt }),
  );
  await pressControl('More actions');
  await pressMenuAction('Edit customer details');
  await fillField('Customer name', 'Nora Park');

  await setOnline(device, false);
  expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();

  await setOnline(device, true);
  expect(screen.getByRole('button', { name: /^Save/ })).toBeEnabled();
});
