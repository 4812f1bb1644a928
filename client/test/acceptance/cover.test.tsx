import { screen } from '@testing-library/react-native';
import { createCoverShop, openCover } from '../screens/open-cover';
import { pressControl } from '../render-app';

it('reassigns what a colleague can take, and keeps the rest listed with Reschedule and Cancel', async () => {
  const { shop, maya, theo, imani, booking, addBooking } = createCoverShop();
  const uncovered = addBooking(theo, '14:00', { customerName: 'Leo Park' });
  addBooking(maya, '10:00');
  addBooking(maya, '14:00');
  addBooking(imani, '14:00');
  await openCover(shop);
  expect(screen.getByText('1 customer gets an email.')).toBeOnTheScreen();

  await pressControl('Reassign 1 booking');

  expect(await screen.findByText('1 booking reassigned')).toBeOnTheScreen();
  expect([booking.staffId, uncovered.staffId]).toEqual([imani.id, theo.id]);
  expect(screen.queryByText('Goes to Imani')).not.toBeOnTheScreen();
  for (const name of ['Reschedule Leo Park', 'Cancel Leo Park']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
