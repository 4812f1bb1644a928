import { screen } from '@testing-library/react-native';
import {
  fillBooking,
  findBookingDetail,
  openNewBooking,
} from '../screens/booking-form';
import { createOpenShop } from '../create-shop';
import { pressControl } from '../render-app';

const START_AT = '2027-06-07T10:00:00-04:00';

function createClassWithTwoBookings() {
  const shop = createOpenShop({ capacity: 3 });
  shop.settings.slotStepMin = 60;
  shop.addBooking({ startAt: START_AT });
  shop.addBooking({ startAt: START_AT });
  return shop;
}

it('accepts a third booking when capacity is 3, and offers no fourth', async () => {
  const shop = createClassWithTwoBookings();
  await openNewBooking(shop);

  await fillBooking('10:00 AM, 1 seat left');
  await pressControl('Save booking');
  await findBookingDetail();
  await pressControl('Back');
  await pressControl('New booking');

  await screen.findByText('Morning');
  expect(shop.bookings).toHaveLength(3);
  expect(screen.queryByRole('radio', { name: /^10:00/ })).toBeNull();
});

it('refuses a fourth booking that was begun before the third was saved', async () => {
  const shop = createClassWithTwoBookings();
  await openNewBooking(shop);
  await fillBooking('10:00 AM, 1 seat left');
  shop.addBooking({ startAt: START_AT });

  await pressControl('Save booking');

  expect(await screen.findByText('That time was just taken')).toBeOnTheScreen();
  expect(shop.bookings).toHaveLength(3);
});
