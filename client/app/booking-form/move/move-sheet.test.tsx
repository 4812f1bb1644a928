import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { toTodayInstant } from '@/test/screens/placement';
import { pressControl } from '@/test/render-app';
import { dragBlock, HOUR_HEIGHT, openTimeline } from '@/test/screens/timeline';

/** Drags a booking from 10:00 to 11:00 AM. */
async function dragBooking(shop) {
  const booking = shop.addBooking({ startAt: toTodayInstant('10:00') });
  await openTimeline(shop);
  await dragBlock(10, { y: HOUR_HEIGHT });
  await screen.findByRole('button', { name: 'Keep it' });
  return booking;
}

it('saves a move over a time block after its warning', async () => {
  const shop = createOpenShop();
  shop.addTimeBlock({
    startAt: toTodayInstant('11:30'),
    endAt: toTodayInstant('12:00'),
  });
  const booking = await dragBooking(shop);
  await screen.findByText('This overlaps “Lunch”');

  await pressControl('Move anyway');

  await screen.findByText('Booking moved');
  expect(booking.overriddenConflicts).toEqual(['time_block']);
});

it('closes and says so when the time was just taken', async () => {
  const shop = createOpenShop();
  await dragBooking(shop);
  shop.addBooking({ startAt: toTodayInstant('11:00'), customerName: 'Omar' });

  await pressControl('Move booking');

  await screen.findByText('That time was just taken');
  expect(screen.queryByText('Move this booking?')).toBeNull();
});

it("warns when only the server's booking window refuses the time", async () => {
  const shop = createOpenShop();
  const booking = await dragBooking(shop);
  shop.settings.leadTimeMin = 24 * 60;

  await pressControl('Move booking');
  await pressControl('Move anyway');

  await screen.findByText('Booking moved');
  expect(booking.startAt).toBe(toTodayInstant('11:00'));
});
