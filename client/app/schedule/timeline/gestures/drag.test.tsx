import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { createOpenShop } from '@/test/create-shop';
import { pressControl, setOnline } from '@/test/render-app';
import {
  dragBlock,
  HOUR_HEIGHT,
  isDragPossibleAt,
  liftBlock,
  moveBlock,
  openTimeline,
  queryDraggedBlock,
  releaseBlock,
  VIEWPORT_WIDTH,
} from '@/test/screens/timeline';

jest.mock('expo-haptics');

const TEN_AM = '2027-06-07T10:00:00-04:00';
const NORA_BLOCK = /^Nora Whitfield, Cut and finish with Maya/;

async function openWithBooking(fields = {}) {
  const shop = createOpenShop();
  const booking = shop.addBooking({ startAt: TEN_AM, ...fields });
  return { ...(await openTimeline(shop)), shop, booking };
}

function announceBooking(server, { shopId, id: bookingId }) {
  server.sockets.sendFrame('booking.updated', { shopId, bookingId });
}

it('leaves a finger that rests beside a block free to scroll', async () => {
  await openWithBooking();

  expect(isDragPossibleAt(10)).toBe(true);
  expect(isDragPossibleAt(14)).toBe(false);
});

it('shows the snapped time during a drag', async () => {
  await openWithBooking();

  await liftBlock(10);
  await moveBlock({ y: HOUR_HEIGHT + 20 });

  expect(screen.getByLabelText(/^Chosen time, 11:15\sAM/)).toBeOnTheScreen();
});

it('plays a haptic on the lift and on each new time', async () => {
  await openWithBooking();

  await liftBlock(10);
  for (const y of [3, 20, 24, 45]) await moveBlock({ y });

  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it('keeps the block at the drop until the move is confirmed', async () => {
  await openWithBooking();

  await dragBlock(10, { y: HOUR_HEIGHT });
  await screen.findByRole('button', { name: 'Move booking' });

  expect(queryDraggedBlock()).toHaveTextContent(/11:00 – 12:00/);
});

it('returns the block when the move is dismissed', async () => {
  await openWithBooking();
  await dragBlock(10, { y: HOUR_HEIGHT });

  await pressControl('Keep it');

  await waitFor(() => expect(queryDraggedBlock()).not.toBeOnTheScreen());
});

it('asks nothing when a start off the grid is dropped where it was', async () => {
  await openWithBooking({ startAt: '2027-06-07T10:07:00-04:00' });

  await dragBlock(10.5, { y: 2 });

  expect(queryDraggedBlock()).not.toBeOnTheScreen();
});

it('returns the block when the system cancels the gesture', async () => {
  await openWithBooking();
  await liftBlock(10);
  await moveBlock({ y: HOUR_HEIGHT });

  await releaseBlock(State.CANCELLED);

  expect(queryDraggedBlock()).not.toBeOnTheScreen();
});

it('returns the block and says why when the server refuses the move', async () => {
  const { shop } = await openWithBooking();
  await dragBlock(10, { y: HOUR_HEIGHT });
  await screen.findByRole('button', { name: 'Move booking' });
  shop.addBooking({ startAt: '2027-06-07T11:00:00-04:00' });

  await pressControl('Move booking');

  expect(await screen.findByText(/taken/)).toBeOnTheScreen();
  await waitFor(() => expect(queryDraggedBlock()).not.toBeOnTheScreen());
});

describe('during a drag', () => {
  it.each(['cancelled', 'completed'])(
    'a booking that becomes %s is no longer lifted',
    async (status) => {
      const { server, booking } = await openWithBooking();
      await liftBlock(10);

      booking.status = status;
      announceBooking(server, booking);

      await waitFor(() => expect(queryDraggedBlock()).not.toBeOnTheScreen());
    },
  );

  it('a change of date leaves no lifted block', async () => {
    await openWithBooking();
    await liftBlock(10);

    await pressControl('Next day');
    await screen.findByText('No bookings');

    expect(queryDraggedBlock()).not.toBeOnTheScreen();
  });

  it('a live update that extends the axis changes the snapped time', async () => {
    const { server, shop } = await openWithBooking();
    await liftBlock(10);
    const startAt = '2027-06-07T07:00:00-04:00';
    announceBooking(server, shop.addBooking({ startAt, customerName: 'Leo' }));
    await screen.findByLabelText(/^Leo, /);

    // An hour was added above, so the lifted block is now level with 9:00.
    await moveBlock({ y: 1 });

    expect(screen.getByLabelText(/^Chosen time, 9:00\sAM/)).toBeOnTheScreen();
  });
});

it('moves a booking to another date of the week', async () => {
  const { booking } = await openWithBooking();
  await pressControl('Week view');
  await screen.findByRole('button', { name: 'Tuesday, Jun 8' });
  const dayWidth = VIEWPORT_WIDTH / 7;

  await liftBlock(10, 1.5 * dayWidth);
  await moveBlock({ x: dayWidth });
  await releaseBlock();
  await pressControl('Move booking');

  await screen.findByText('Booking moved');
  expect(Date.parse(booking.startAt)).toBe(
    Date.parse('2027-06-08T10:00:00-04:00'),
  );
});

it('does not lift a completed booking', async () => {
  await openWithBooking({ status: 'completed' });

  await liftBlock(10);

  expect(queryDraggedBlock()).not.toBeOnTheScreen();
});

it('does not lift a booking while offline', async () => {
  const { device } = await openWithBooking();
  await setOnline(device, false);

  await liftBlock(10);

  expect(queryDraggedBlock()).not.toBeOnTheScreen();
});

it('says why a class with several attendees does not lift', async () => {
  const shop = createOpenShop({ name: 'Braiding', capacity: 6 });
  shop.addBooking({ startAt: TEN_AM });
  shop.addBooking({ startAt: TEN_AM, customerName: 'Leo Park' });
  await openTimeline(shop);

  fireEvent(screen.getByLabelText(/^Braiding, 2 of 6/), 'longPress');

  expect(screen.getByText(/^Several people are booked/)).toBeOnTheScreen();
});

it('offers Reschedule to a screen reader', async () => {
  await openWithBooking();

  fireEvent(screen.getByLabelText(NORA_BLOCK), 'accessibilityAction', {
    nativeEvent: { actionName: 'reschedule' },
  });

  expect(
    await screen.findByRole('heading', { name: 'Reschedule' }),
  ).toBeOnTheScreen();
});
