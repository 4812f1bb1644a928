import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { pressControl } from '../render-app';
import {
  dragBlock,
  HOUR_HEIGHT,
  openTimeline,
  queryDraggedBlock,
  VIEWPORT_WIDTH,
} from '../screens/timeline';

/** Nora is with Maya at 10:00 AM, and Theo has the second column. */
function createShop() {
  const shop = createOpenShop();
  const theo = shop.addStaffMember({ displayName: 'Theo' });
  shop.services[0].staffIds.push(theo.id);
  shop.addBooking({ startAt: '2027-06-07T10:00:00-04:00' });
  return shop;
}

it('moves a booking to the time and person that it is dragged to', async () => {
  await openTimeline(createShop());

  await dragBlock(10, { x: VIEWPORT_WIDTH / 2, y: 4 * HOUR_HEIGHT });
  await pressControl('Move booking');

  expect(
    await screen.findByLabelText(/^Nora Whitfield, .* with Theo, 2:00\sPM/),
  ).toBeOnTheScreen();
  expect(queryDraggedBlock()).not.toBeOnTheScreen();
});

it('returns a block that is dropped on another booking, and says why', async () => {
  const shop = createShop();
  shop.addBooking({
    startAt: '2027-06-07T14:00:00-04:00',
    customerName: 'Leo',
  });
  await openTimeline(shop);

  await dragBlock(10, { y: 4 * HOUR_HEIGHT });

  expect(await screen.findByText(/^That overlaps Leo's/)).toBeOnTheScreen();
  expect(queryDraggedBlock()).not.toBeOnTheScreen();
});
