import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { FakeServer } from '@/test/fake-server/fake-server';
import { openServices } from '@/test/screens/open-services';
import { pressControl, setOnline, toggleSwitch } from '@/test/render-app';

const UPDATE_ROUTE = 'PATCH /shops/:id/services/:id';

async function turnOffService() {
  await toggleSwitch('Offer Cut and finish');
}

it('shows the price, duration and capacity of a class', async () => {
  await openServices(createOpenShop({ priceMinor: 3000, capacity: 6 }));

  expect(
    await screen.findByText('$30 · 1 h · up to 6 people'),
  ).toBeOnTheScreen();
});

it('warns when only an inactive person performs a service', async () => {
  const shop = new FakeServer().addShop();
  const theo = shop.addStaffMember({ displayName: 'Theo', active: false });
  shop.addService({ staffIds: [theo.id] });

  await openServices(shop);

  expect(await screen.findByText(/Can't be booked/)).toBeOnTheScreen();
});

it('opens the editor from the empty state', async () => {
  await openServices(new FakeServer().addShop());
  await screen.findByText('No services yet — add your first service');

  await pressControl('Add service');

  expect(
    await screen.findByRole('heading', { name: 'New service' }),
  ).toBeOnTheScreen();
});

it('deactivates a service with its switch', async () => {
  const shop = createOpenShop();
  await openServices(shop);

  await turnOffService();

  await waitFor(() => expect(shop.services[0].active).toBe(false));
});

it('moves the switch before the server answers', async () => {
  const { server } = await openServices(createOpenShop());
  server.pauseRoute(UPDATE_ROUTE);

  await turnOffService();

  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('moves the switch back when the save fails', async () => {
  const { server } = await openServices(createOpenShop());
  server.failRoute(UPDATE_ROUTE);

  await turnOffService();

  await screen.findByText("Couldn't turn off Cut and finish.");
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

it('disables New service while offline', async () => {
  const { device } = await openServices(createOpenShop());
  await screen.findByRole('switch');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'New service' })).toBeDisabled();
});
