import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addTeamMember } from '@/test/fake-server/routes/team';
import { openStaff } from '@/test/screens/open-team';
import { fillField, pressControl } from '@/test/render-app';

const TEN_AM = '2027-06-07T10:00:00-04:00';

/** The user is Maya, and `member` is Theo, who has a booking with Nora. */
function createTeam({ userRole = 'owner', memberRole = 'staff' } = {}) {
  const shop = createOpenShop();
  const member = addTeamMember(shop, { displayName: 'Theo', role: memberRole });
  shop.addBooking({ startAt: TEN_AM, staffId: member.staffId });
  shop.membership.role = userRole;
  return { shop, member };
}

async function openAccessSection(shop, name) {
  await openStaff(shop);
  await pressControl(new RegExp(`^${name}`));
  await screen.findByText('Access');
}

async function submitRole(label) {
  await pressControl(/^Role/);
  await pressControl(new RegExp(`^${label}`), 'radio');
  await pressControl('Save role');
}

describe('changing a role', () => {
  it('makes a staff member a manager', async () => {
    const { shop, member } = createTeam();
    await openAccessSection(shop, 'Theo');

    await submitRole('Manager');

    await screen.findByText('Role changed to Manager');
    expect(member.role).toBe('manager');
  });

  it('asks before it grants the owner role', async () => {
    const { shop, member } = createTeam();
    await openAccessSection(shop, 'Theo');

    await submitRole('Owner');
    await screen.findByText('Add an owner?');
    expect(member.role).toBe('staff');
    await pressControl('Make owner');

    await screen.findByText('Role changed to Owner');
    expect(shop.memberships.map(({ role }) => role)).toEqual([
      'owner',
      'owner',
    ]);
  });

  it("reopens the shop without colleagues' bookings for a user who becomes staff", async () => {
    const { shop } = createTeam({ memberRole: 'owner' });
    await openAccessSection(shop, 'Maya');
    shop.server.pauseRoute('GET /shops/:id/bookings');

    await submitRole('Staff');
    await pressControl('Lower my role');

    expect(await screen.findByTestId('tab-Profile')).toBeOnTheScreen();
    expect(screen.queryByText(/Nora/)).toBeNull();
    expect(screen.queryByText(/access to this shop has changed/)).toBeNull();
  });

  it('is not offered to the only owner', async () => {
    await openAccessSection(createTeam().shop, 'Maya');

    expect(screen.getByText(/add another owner first/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Role/ })).toBeNull();
  });
});

it("withholds the user's own role change and leaving while the editor has unsaved edits", async () => {
  await openAccessSection(createTeam({ memberRole: 'owner' }).shop, 'Maya');

  await fillField('Title', 'Colorist');

  expect(await screen.findAllByText('Save your changes first.')).toHaveLength(
    2,
  );
  expect(screen.queryByRole('button', { name: /^(Role|Leave)/ })).toBeNull();
});

describe('as a manager', () => {
  it('cannot change or remove an owner', async () => {
    const { shop } = createTeam({ userRole: 'manager', memberRole: 'owner' });

    await openAccessSection(shop, 'Theo');

    expect(screen.getByText('theo@juniper.example')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Role/ })).toBeNull();
    expect(screen.queryByText('Remove from shop')).toBeNull();
  });

  it('cannot grant the owner role', async () => {
    const { shop } = createTeam({ userRole: 'manager' });
    shop.addMembership({ role: 'owner', displayName: 'Dana' });
    await openAccessSection(shop, 'Theo');

    await pressControl(/^Role/);

    await screen.findByRole('radio', { name: /^Manager/ });
    expect(screen.queryByRole('radio', { name: /^Owner/ })).toBeNull();
  });
});

describe('removing a member', () => {
  async function removeTheo(shop) {
    await openAccessSection(shop, 'Theo');
    await pressControl('Remove from shop');
    await pressControl('Remove');
  }

  it('lists their upcoming bookings afterwards', async () => {
    const { shop } = createTeam();

    await removeTheo(shop);

    expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
    expect(shop.memberships).toEqual([shop.membership]);
  });

  it('succeeds on Retry after a lost response', async () => {
    const { shop } = createTeam();
    shop.server.loseNextResponse('DELETE /shops/:id/memberships/:id');
    await removeTheo(shop);

    await pressControl('Retry');

    expect(await screen.findByText('Removed from the shop')).toBeOnTheScreen();
  });
});

it('invites a person with no account, and then shows the open invite', async () => {
  const shop = createOpenShop();
  shop.addStaffMember({ displayName: 'Priya' });
  await openAccessSection(shop, 'Priya');

  await pressControl(/^Invite to Dayline/);
  await pressControl('Create invite code');
  await screen.findByText('K7QM 4XP2');
  await pressControl('Close');

  expect(await screen.findByText('Invite for Priya')).toBeOnTheScreen();
});
