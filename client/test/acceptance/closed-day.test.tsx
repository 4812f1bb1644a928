import { screen } from '@testing-library/react-native';
import { getSlotNames, openNewBooking } from '../screens/booking-form';
import { createOpenShop } from '../create-shop';
import { pressControl } from '../render-app';

it('shows no slots and "Closed" for a day off tomorrow', async () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: '2027-06-08', label: 'Team training' });
  await openNewBooking(shop);

  await pressControl('Tuesday, Jun 8, closed', 'radio');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.getByText(/Team training/)).toBeOnTheScreen();
  expect(getSlotNames()).toEqual([]);
});
