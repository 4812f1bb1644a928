import { MS_PER_MINUTE, toTimestamp } from '@dayline/core';
import { act, screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { moveBooking } from '@/test/fake-server/bookings';
import {
  HOUR_HEIGHT,
  liftBlock,
  moveBlock,
  openTimeline,
  queryDraggedBlock,
  releaseBlock,
} from '@/test/screens/timeline';

const STAFF_COUNT = 12;
const BOOKING_COUNT = 150;
const OPENING_MS = Date.parse('2027-06-07T09:00:00-04:00');

/** Books everyone for half an hour after another, from 9:00 AM. */
async function openBusyDay(now = '2027-06-07T08:00:00-04:00') {
  const shop = createOpenShop({ durationMin: 30 });
  shop.server.nowMs = Date.parse(now);
  while (shop.staff.length < STAFF_COUNT) {
    shop.addStaffMember({ displayName: `Stylist ${shop.staff.length}` });
  }
  for (let index = 0; index < BOOKING_COUNT; index++) {
    const rowIndex = Math.floor(index / STAFF_COUNT);
    shop.addBooking({
      customerName: `Customer ${index}`,
      staffId: shop.staff[index % STAFF_COUNT].id,
      startAt: toTimestamp(OPENING_MS + rowIndex * 30 * MS_PER_MINUTE),
    });
  }
  await openTimeline(shop);
  return shop;
}

function listBlockProps() {
  return screen
    .getAllByLabelText(/^Customer \d+, /, { includeHiddenElements: true })
    .map(({ props }) => props);
}

/** Returns a function that counts the blocks rendered since. A render gives the block's element a new props object. */
function watchRenders() {
  const initialProps = new Set(listBlockProps());
  expect(initialProps.size).toBe(BOOKING_COUNT);
  return () =>
    listBlockProps().filter((props) => !initialProps.has(props)).length;
}

it('renders only the block that a live update changes', async () => {
  const shop = await openBusyDay();
  const countRenders = watchRenders();

  // The first booking becomes the last, which shifts every other one in the list.
  const [booking] = shop.bookings;
  const startAt = '2027-06-07T17:00:00-04:00';
  moveBooking(shop, booking, {
    startAt: toTimestamp(Date.parse(startAt)),
    endAt: toTimestamp(Date.parse(startAt) + 30 * MS_PER_MINUTE),
  });
  shop.server.sockets.sendFrame('booking.updated', {
    shopId: booking.shopId,
    bookingId: booking.id,
  });
  await screen.findByLabelText(/^Customer 0, .*5:00\sPM to/);
  // The same frame also refetches the memberships and the booking itself.
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(countRenders()).toBe(1);
});

it('renders no block on the minute tick, even one that shortens the axis', async () => {
  const { server } = await openBusyDay('2027-06-07T08:59:59.500-04:00');
  const countRenders = watchRenders();

  server.nowMs = OPENING_MS;
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByLabelText(/^Current time, 9:00/)).toBeOnTheScreen();
  expect(countRenders()).toBe(0);
});

it('renders no block during a drag', async () => {
  await openBusyDay();
  const countRenders = watchRenders();

  await liftBlock(9);
  await moveBlock({ x: 200, y: HOUR_HEIGHT });
  await moveBlock({ y: 8 * HOUR_HEIGHT });
  await releaseBlock();
  await screen.findByRole('button', { name: /^Move (booking|anyway)$/ });

  expect(queryDraggedBlock()).toBeOnTheScreen();
  expect(countRenders()).toBe(0);
});
