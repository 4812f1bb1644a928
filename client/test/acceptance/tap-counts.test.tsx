/** Each test starts on Today, and makes every tap of its task. */
import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openShop, pressControl } from '../render-app';

it('confirms a request in two taps', async () => {
  const shop = createOpenShop();
  const request = shop.addBooking({
    startAt: '2027-06-10T10:00:00-04:00',
    status: 'pending',
  });
  await openShop(shop);

  await pressControl('1 Request');
  await pressControl('Confirm Nora Whitfield');

  await screen.findByText('Booking confirmed');
  expect(request.status).toBe('confirmed');
});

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

it.each(['confirmed', 'completed'])(
  'repeats a %s booking in the next week in four taps',
  async (status) => {
    const shop = createOpenShop();
    shop.settings.slotStepMin = 60;
    shop.server.nowMs = Date.parse('2027-06-07T10:55:00-04:00');
    const { customerProfileId, serviceId, staffId } = shop.addBooking({
      startAt: '2027-06-07T10:00:00-04:00',
      status,
    });
    await openShop(shop);

    await pressControl(/^Nora Whitfield, Cut and finish/);
    await pressControl('Book again');
    await pressControl('10:00 AM', 'radio');
    await pressControl('Save booking');

    await screen.findByText('Booking saved');
    expect(shop.bookings[1]).toMatchObject({
      customerProfileId,
      serviceId,
      staffId,
      startAt: '2027-06-14T14:00:00.000Z',
    });
  },
);
