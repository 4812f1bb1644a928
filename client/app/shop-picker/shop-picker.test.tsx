import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { pressControl, renderApp, setOnline } from '@/test/render-app';

function openShopPicker({ server }) {
  return renderApp(server, { token: server.createSession() });
}

it('lists a shop with the role and the number of requests', async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: '2027-06-07T10:00:00-04:00', status: 'pending' });

  await openShopPicker(shop);

  const row = await screen.findByRole('button', { name: /Juniper Studio/ });
  expect(row).toHaveTextContent(/Owner.*1 request/);
});

it('counts the unread conversations of a shop', async () => {
  const shop = createOpenShop();
  const booking = shop.addBooking({
    startAt: '2027-06-07T10:00:00-04:00',
    customerEmail: 'nora@example.com',
  });
  shop.getConversation(booking).addMessage({ text: 'Running late' });

  await openShopPicker(shop);

  expect(await screen.findByText('Owner · 1 unread')).toBeOnTheScreen();
});

it('marks a suspended shop', async () => {
  const shop = createOpenShop();
  shop.profile.status = 'suspended';

  await openShopPicker(shop);

  expect(await screen.findByText('Owner · Suspended')).toBeOnTheScreen();
});

it('loads the shops on Try again after a failure', async () => {
  const shop = createOpenShop();
  const restoreRoute = shop.server.failRoute('GET /memberships');
  await openShopPicker(shop);
  await screen.findByText("Couldn't load your shops");

  restoreRoute();
  await pressControl('Try again');

  expect(await screen.findByText('Juniper Studio')).toBeOnTheScreen();
});

it('disables Create shop while offline', async () => {
  const { device } = await openShopPicker(createOpenShop());
  await screen.findByText('Juniper Studio');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Create shop' })).toBeDisabled();
});

it('opens My profile', async () => {
  await openShopPicker(createOpenShop());

  await pressControl('My profile');

  expect(await screen.findByText('Delete account')).toBeOnTheScreen();
});
