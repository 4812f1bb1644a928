import { screen } from '@testing-library/react-native';
import { getSlotNames, openNewBooking } from '../screens/booking-form';
import { FakeServer } from '../fake-server/fake-server';

it('lists only 9:00 and 11:00 around a booking at 10:00', async () => {
  const shop = new FakeServer().addShop();
  shop.addService({ durationMin: 60, capacity: 1, bufferMin: 0 });
  shop.addHours({ openMin: 9 * 60, closeMin: 12 * 60 });
  shop.settings.slotStepMin = 60;
  shop.addBooking({ startAt: '2027-06-07T10:00:00-04:00' });

  await openNewBooking(shop);
  await screen.findByText('Morning');

  expect(getSlotNames()).toEqual(['9:00 AM', '11:00 AM']);
});
