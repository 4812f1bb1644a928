import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openBookingDetail } from '../screens/open-bookings';
import { fillField, pressControl } from '../render-app';

async function openDeclineSheet() {
  const shop = createOpenShop();
  const booking = shop.addBooking({
    startAt: '2027-06-07T10:00:00-04:00',
    customerName: 'Leo Park',
    status: 'pending',
    source: 'customer',
  });
  await openBookingDetail(shop, booking);
  await pressControl('Decline Leo Park');
  return booking;
}

it('keeps the Decline button disabled while the reason is blank', async () => {
  await openDeclineSheet();
  const button = screen.getByRole('button', { name: 'Decline request' });
  expect(button).toBeDisabled();

  await fillField('Reason', '   ');

  expect(button).toBeDisabled();
});

it('declines the booking and logs the event once there is a reason', async () => {
  const booking = await openDeclineSheet();

  await fillField('Reason', 'Maya is away that morning');
  await pressControl('Decline request');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(screen.getByText('Maya is away that morning')).toBeOnTheScreen();
  expect(screen.getByText('Declined by Maya')).toBeOnTheScreen();
  expect(booking.status).toBe('declined');
  expect(booking.events.at(-1)).toMatchObject({
    fromStatus: 'pending',
    toStatus: 'declined',
  });
});
