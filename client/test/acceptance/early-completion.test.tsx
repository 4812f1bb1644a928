import { act, screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openBookingDetail } from '../screens/open-bookings';

const START_AT = '2027-06-07T10:00:00-04:00';

it('does not offer Mark completed two hours before the start', async () => {
  const shop = createOpenShop();
  shop.server.nowMs = Date.parse('2027-06-07T08:00:00-04:00');

  await openBookingDetail(shop, shop.addBooking({ startAt: START_AT }));

  expect(screen.getByRole('button', { name: 'Mark completed' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Mark no-show' })).toBeDisabled();
  expect(
    screen.getByText('Available once the booking starts at 10:00 AM'),
  ).toBeOnTheScreen();
});

it('offers Mark completed when the start arrives with the screen open', async () => {
  const shop = createOpenShop();
  shop.server.nowMs = Date.parse('2027-06-07T09:59:00-04:00');
  await openBookingDetail(shop, shop.addBooking({ startAt: START_AT }));
  const button = screen.getByRole('button', { name: 'Mark completed' });
  expect(button).toBeDisabled();

  shop.server.nowMs = Date.parse(START_AT);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(button).toBeEnabled();
});
