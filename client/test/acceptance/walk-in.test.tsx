import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openShop, pressControl } from '../render-app';

it('starts a walk-in with no name in three taps and shows it on Today', async () => {
  const shop = createOpenShop();
  shop.server.nowMs = Date.parse('2027-06-07T10:42:30-04:00');
  await openShop(shop);

  await pressControl('Walk-in');
  await pressControl(/^Cut and finish/, 'radio');
  await pressControl('Start now');

  expect(
    await screen.findByLabelText(/^Walk-in, Cut and finish/),
  ).toBeOnTheScreen();
  expect(shop.bookings).toMatchObject([
    { isWalkIn: true, startAt: '2027-06-07T14:42:00.000Z' },
  ]);
});
