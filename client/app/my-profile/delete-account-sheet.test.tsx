import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openMyProfile } from '@/test/screens/open-staff-profile';
import { pressControl } from '@/test/render-app';

async function openSheet(shop) {
  const app = await openMyProfile(shop);
  await pressControl('Delete account');
  return app;
}

it('deletes the account and forgets its token', async () => {
  const shop = createOpenShop();
  shop.addMembership({ role: 'owner' });
  const { server, device } = await openSheet(shop);

  await pressControl('Delete account');

  await screen.findByText('Your account was deleted');
  expect(server.shops).toEqual([]);
  expect(await device.tokenStorage.readToken()).toBeNull();
});

it('lists only the shops with no other owner, instead of the delete button', async () => {
  const shop = createOpenShop();
  shop.addMembership({ role: 'owner' });
  shop.server.addShop({ name: 'Fern Spa' });

  await openSheet(shop);

  await screen.findByRole('button', { name: /^Fern Spa/ });
  expect(screen.queryByRole('button', { name: /^Juniper/ })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});

it('lists a shop whose other owner left while the sheet was open', async () => {
  const shop = createOpenShop();
  shop.addMembership({ role: 'owner' });
  await openSheet(shop);
  await screen.findByRole('button', { name: 'Delete account' });
  shop.memberships.pop();

  await pressControl('Delete account');

  expect(await screen.findByText(/the only owner/)).toBeOnTheScreen();
});

it('does not request the team with the staff role', async () => {
  const shop = createOpenShop();
  shop.membership.role = 'staff';

  const { server } = await openSheet(shop);

  await screen.findByRole('button', { name: 'Delete account' });
  expect(server.requests).not.toContainEqual(
    expect.objectContaining({ route: 'GET /shops/:id/memberships' }),
  );
});
