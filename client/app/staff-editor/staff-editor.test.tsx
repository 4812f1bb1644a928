import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  openMyProfile,
  openStaffEditor,
} from '@/test/screens/open-staff-profile';
import {
  fillField,
  pressControl,
  setOnline,
  toggleSwitch,
} from '@/test/render-app';

const TOMORROW_AT_TEN = '2027-06-08T14:00:00.000Z';

async function saveProfile() {
  await pressControl('Save');
  await screen.findByText('Profile saved');
}

async function refetchQueries(device) {
  await setOnline(device, false);
  await setOnline(device, true);
}

describe('a new person', () => {
  it('performs every active service', async () => {
    const shop = createOpenShop();
    shop.addService({ name: 'Perm', active: false });
    await openStaffEditor(shop, 'Add a person');

    await fillField('Display name', 'Priya');
    await saveProfile();

    expect(shop.services[0].staffIds).toContain(shop.staff[1].id);
    expect(shop.services[1].staffIds).not.toContain(shop.staff[1].id);
  });

  it('requires a name', async () => {
    await openStaffEditor(createOpenShop(), 'Add a person');

    await pressControl('Save');

    expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
  });

  it('is stored once when the response is lost', async () => {
    const shop = createOpenShop();
    shop.server.loseNextResponse('POST /shops/:id/staff');
    await openStaffEditor(shop, 'Add a person');
    await fillField('Display name', 'Priya');

    await pressControl('Save');
    await pressControl('Retry');

    await screen.findByText('Profile saved');
    expect(shop.staff).toHaveLength(2);
  });
});

describe('a stored person', () => {
  it('keeps a field that someone else changed meanwhile', async () => {
    const shop = createOpenShop();
    await openStaffEditor(shop, /^Maya/);
    shop.staff[0].bio = 'Loves curls.';

    await fillField('Title', 'Colorist');
    await saveProfile();

    expect(shop.staff[0]).toMatchObject({
      title: 'Colorist',
      bio: 'Loves curls.',
    });
  });

  it('keeps a service that a refetch added when another is cleared', async () => {
    const shop = createOpenShop();
    const { device } = await openStaffEditor(shop, /^Maya/);
    const perm = shop.addService({ name: 'Perm' });
    await refetchQueries(device);
    await screen.findByRole('checkbox', { name: 'Perm', checked: true });

    await pressControl('Cut and finish', 'checkbox');
    await saveProfile();

    expect(perm.staffIds).toEqual([shop.staff[0].id]);
  });

  it('keeps a new service that the list of services failed to load', async () => {
    const shop = createOpenShop();
    const { server, device } = await openStaffEditor(shop, /^Maya/);
    const perm = shop.addService({ name: 'Perm' });
    shop.staff[0].bio = 'Loves curls.';
    server.failRoute('GET /shops/:id/services');
    await refetchQueries(device);
    await screen.findByDisplayValue('Loves curls.');

    await pressControl('Cut and finish', 'checkbox');
    await saveProfile();

    expect(perm.staffIds).toEqual([shop.staff[0].id]);
  });

  it('keeps the edited fields when a refetch changes them', async () => {
    const shop = createOpenShop();
    const { device } = await openStaffEditor(shop, /^Maya/);
    await fillField('Title', 'Colorist');
    await pressControl('Cut and finish', 'checkbox');

    Object.assign(shop.staff[0], { title: 'Barber', bio: 'Loves curls.' });
    await refetchQueries(device);

    await screen.findByDisplayValue('Loves curls.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Colorist');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('closes without a question after a service is cleared and selected again', async () => {
    const shop = createOpenShop();
    shop.addService({ name: 'Perm' });
    await openStaffEditor(shop, /^Maya/);

    await pressControl('Cut and finish', 'checkbox');
    await pressControl('Cut and finish', 'checkbox');
    await pressControl('Back');

    expect(await screen.findByText('Add a person')).toBeOnTheScreen();
  });

  it('keeps text typed during a save for the next one', async () => {
    const shop = createOpenShop();
    await openStaffEditor(shop, /^Maya/);
    const resumeRoute = shop.server.pauseRoute('PATCH /shops/:id/staff/:id');
    await pressControl('Save');
    await fillField('Title', 'Colorist');
    resumeRoute();
    await screen.findByText('Profile saved');

    await pressControl('Save');

    await waitFor(() => expect(shop.staff[0].title).toBe('Colorist'));
  });

  it('stops performing a cleared service', async () => {
    const shop = createOpenShop();
    await openStaffEditor(shop, /^Maya/);

    await pressControl('Cut and finish', 'checkbox');
    await saveProfile();

    expect(shop.services[0].staffIds).toEqual([]);
  });

  it('omits a service that was deleted meanwhile', async () => {
    const shop = createOpenShop();
    shop.addService({ name: 'Perm' });
    const { server } = await openStaffEditor(shop, /^Maya/);
    await pressControl('Cut and finish', 'checkbox');
    shop.services.pop();
    const restoreRoute = server.failRoute('PATCH /shops/:id/staff/:id');
    await pressControl('Save');
    await waitFor(() => expect(screen.queryByText('Perm')).toBeNull());
    restoreRoute();

    await saveProfile();

    const update = server.requests.findLast(({ route }) =>
      /^PATCH/.test(route),
    );
    expect(update.body).toEqual({ serviceIds: [] });
  });

  it('stops taking bookings without Save', async () => {
    const shop = createOpenShop();
    await openStaffEditor(shop, /^Maya/);

    await toggleSwitch('Takes bookings');

    await screen.findByText('New bookings stopped');
    expect(shop.staff[0].active).toBe(false);
  });
});

describe('the staff role', () => {
  async function openOwnProfile() {
    const shop = createOpenShop();
    shop.membership.role = 'staff';
    await openMyProfile(shop);
    await pressControl(/^Staff profile/);
    await screen.findByLabelText('Bio');
    return shop;
  }

  it('saves their own bio', async () => {
    const shop = await openOwnProfile();

    await fillField('Bio', 'Loves curls.');
    await saveProfile();

    expect(shop.staff[0].bio).toBe('Loves curls.');
  });

  it("has none of a manager's controls", async () => {
    await openOwnProfile();

    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByText('Delete staff member')).toBeNull();
  });

  it('requests neither the team nor the invites', async () => {
    const { server } = await openOwnProfile();

    const routes = server.requests.map(({ route }) => route);
    expect(routes).not.toContain('GET /shops/:id/memberships');
    expect(routes).not.toContain('GET /shops/:id/invites');
  });
});

describe('deleting', () => {
  function createShopWithTheo() {
    const shop = createOpenShop();
    return { shop, theo: shop.addStaffMember({ displayName: 'Theo' }) };
  }

  async function openDeleteSheet(shop) {
    await openStaffEditor(shop, /^Theo/);
    await pressControl('Delete staff member');
  }

  it('returns to the list without the person', async () => {
    const { shop } = createShopWithTheo();
    await openDeleteSheet(shop);

    await pressControl('Delete staff member');

    await screen.findByRole('button', { name: /^Maya/ });
    expect(screen.queryByText('Theo')).toBeNull();
  });

  it.each([
    ['staff', /They will also lose their access/],
    ['manager', /stays a manager/],
  ])('says what happens to the account of a %s', async (role, expectedText) => {
    const { shop, theo } = createShopWithTheo();
    shop.addMembership({ role, staffId: theo.id });

    await openDeleteSheet(shop);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('tells the user that they keep their role without their own', async () => {
    await openStaffEditor(createOpenShop(), /^Maya/);

    await pressControl('Delete staff member');

    expect(await screen.findByText(/You keep your role/)).toBeOnTheScreen();
  });

  it('lists the upcoming bookings that block it', async () => {
    const { shop, theo } = createShopWithTheo();
    shop.addBooking({ startAt: TOMORROW_AT_TEN, staffId: theo.id });
    shop.addBooking({ startAt: TOMORROW_AT_TEN, customerName: 'Omar Haddad' });

    await openDeleteSheet(shop);

    await screen.findByRole('button', { name: /^Nora Whitfield/ });
    expect(screen.queryByText('Omar Haddad')).toBeNull();
  });

  it('stops new bookings when it is blocked', async () => {
    const { shop, theo } = createShopWithTheo();
    shop.addBooking({ startAt: TOMORROW_AT_TEN, staffId: theo.id });
    await openDeleteSheet(shop);

    await pressControl('Stop new bookings');

    expect(await screen.findByRole('switch')).not.toBeChecked();
    expect(theo.active).toBe(false);
  });
});
