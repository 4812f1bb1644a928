import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addInvite, addTeamMember } from '@/test/fake-server/routes/team';
import { openStaff } from '@/test/screens/open-team';
import { pressControl, setOnline } from '@/test/render-app';

function findPersonRow(name) {
  return screen.findByRole('button', { name: new RegExp(`^${name}`) });
}

it("shows each person's title and role, and marks the user", async () => {
  const shop = createOpenShop();
  addTeamMember(shop, {
    displayName: 'Theo',
    title: 'Barber',
    role: 'manager',
  });

  await openStaff(shop);

  expect(await findPersonRow('Maya')).toHaveTextContent(/OwnerYou/);
  expect(await findPersonRow('Theo')).toHaveTextContent(/ManagerBarber/);
});

it('tells an invited person from one with no account', async () => {
  const shop = createOpenShop();
  shop.addStaffMember({ displayName: 'Priya' });
  addInvite(shop, { staffId: shop.addStaffMember({ displayName: 'Theo' }).id });

  await openStaff(shop);

  expect(await findPersonRow('Priya')).toHaveTextContent(/No account/);
  expect(await findPersonRow('Theo')).toHaveTextContent(/Invited/);
});

it('replaces an invite with the person who joins while it is open', async () => {
  const shop = createOpenShop();
  addInvite(shop);
  await openStaff(shop);
  await screen.findByText('Open invites');

  shop.invites = [];
  addTeamMember(shop, { displayName: 'Theo', role: 'manager' });
  shop.server.sockets.sendFrame('schedule.updated', {
    shopId: shop.profile.id,
  });

  expect(await screen.findByText('Manager')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Open invites')).not.toBeOnTheScreen(),
  );
});

it('marks an inactive staff member', async () => {
  const shop = createOpenShop();
  shop.addStaffMember({ displayName: 'Priya', active: false });

  await openStaff(shop);

  expect(await findPersonRow('Priya')).toHaveTextContent(/Not taking bookings/);
});

it('marks a staff member with no services', async () => {
  const shop = createOpenShop();
  addTeamMember(shop, { displayName: 'Theo' });

  await openStaff(shop);

  expect(await findPersonRow('Theo')).toHaveTextContent(/no services/);
  expect(await findPersonRow('Maya')).not.toHaveTextContent(/no services/);
});

it('removes a manager who has no staff member', async () => {
  const shop = createOpenShop();
  shop.addMembership({ role: 'manager', displayName: 'Dana' });
  await openStaff(shop);

  await pressControl(/^Dana/);
  await pressControl('Remove from shop');
  await pressControl('Remove');

  expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
  expect(shop.memberships).toEqual([shop.membership]);
});

it('adds a manager who has no staff member to the schedule', async () => {
  const shop = createOpenShop();
  shop.addMembership({ role: 'manager', displayName: 'Dana' });
  await openStaff(shop);

  await pressControl(/^Dana/);
  await pressControl('Add to the schedule');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(
    'Dana',
  );
});

it('disables Invite and Add a person while offline', async () => {
  const { device } = await openStaff(createOpenShop());
  await findPersonRow('Maya');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add a person' })).toBeDisabled();
});
