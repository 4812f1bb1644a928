import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openShop, pressControl, pressMenuAction } from '../render-app';

export const CLASS_START_AT = '2027-06-07T10:00:00-04:00';

/** Creates a shop whose class of 6 seats starts in two hours, with a booking for each of `attendees`. */
export function createClassShop(...attendees) {
  const shop = createOpenShop({ name: 'Braiding class', capacity: 6 });
  for (const fields of attendees) {
    shop.addBooking({ startAt: CLASS_START_AT, ...fields });
  }
  return shop;
}

export async function openClass(shop) {
  const app = await openShop(shop);
  await pressControl(/^Braiding class, \d of 6 booked.*10:00/);
  await screen.findByRole('button', { name: 'Add a person' });
  return app;
}

export async function openCancelSheet() {
  await pressControl('More actions');
  await pressMenuAction('Cancel class');
  await screen.findByText('Cancel this class?');
}
