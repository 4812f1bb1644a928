import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openServices } from '@/test/screens/open-services';
import { pressControl } from '@/test/render-app';

const START_AT = '2027-06-08T14:00:00Z';

function createBookedShop(bookingCount) {
  const shop = createOpenShop();
  for (let index = 1; index <= bookingCount; index++) {
    shop.addBooking({ startAt: START_AT, customerName: `Customer ${index}` });
  }
  return shop;
}

async function requestServiceDeletion(shop) {
  await openServices(shop);
  await pressControl(/^Cut and finish/);
  await pressControl('Delete service');
  await screen.findByText('Customer 1');
}

it('opens a booking that blocks the deletion', async () => {
  await requestServiceDeletion(createBookedShop(1));

  await pressControl(/Customer 1/);

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

it("omits another service's bookings", async () => {
  const shop = createBookedShop(1);
  const { id: serviceId } = shop.addService({ name: 'Balayage' });
  shop.addBooking({ startAt: START_AT, serviceId, customerName: 'Ben Ito' });

  await requestServiceDeletion(shop);

  expect(screen.queryByText('Ben Ito')).toBeNull();
});

it('lists the bookings past the first three under See all', async () => {
  await requestServiceDeletion(createBookedShop(4));

  await pressControl(/See all/);

  expect(await screen.findByText('Customer 4')).toBeOnTheScreen();
});
