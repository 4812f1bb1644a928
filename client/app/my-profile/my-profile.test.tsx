import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  choosePortrait,
  openMyProfile,
} from '@/test/screens/open-staff-profile';
import {
  fillField,
  openShop,
  openTab,
  pressControl,
  renderApp,
  setOnline,
  toggleSwitch,
} from '@/test/render-app';

async function saveName(name) {
  await fillField('Your name', name);
  await pressControl('Save');
  await screen.findByText('Name saved');
}

it('has no back button as the tab of the staff role', async () => {
  const shop = createOpenShop();
  shop.membership.role = 'staff';

  await openMyProfile(shop);

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('shows only the account with no shop open', async () => {
  const { server } = createOpenShop();
  await renderApp(server, { token: server.createSession() });

  await pressControl('My profile');

  await screen.findByText('Account name');
  expect(screen.queryByText('Staff profile')).toBeNull();
  expect(screen.queryByText('Leave shop')).toBeNull();
});

it('omits the staff rows for an owner with no staff member', async () => {
  const shop = createOpenShop();
  shop.membership.staffId = null;

  await openMyProfile(shop);

  expect(screen.queryByText('Staff profile')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('adds an owner with no staff member to the schedule', async () => {
  const shop = createOpenShop();
  Object.assign(shop.membership, { staffId: null, displayName: 'Alex' });
  await openMyProfile(shop);

  await pressControl('Add me to the schedule');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(
    'Alex',
  );
});

it('tells an inactive staff member that they take no bookings', async () => {
  const shop = createOpenShop();
  shop.membership.role = 'staff';
  shop.staff[0].active = false;

  await openMyProfile(shop);

  expect(screen.getByText('Not taking bookings')).toBeOnTheScreen();
});

it('offers Sign out when the profile fails to load', async () => {
  const shop = createOpenShop();
  shop.membership.role = 'staff';
  shop.server.failRoute('GET /me');
  await openShop(shop);

  await openTab('Profile');

  await screen.findByText("Couldn't load your profile");
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

it("saves a photo as that of the user's staff member", async () => {
  const shop = createOpenShop();
  await openMyProfile(shop);

  await choosePortrait();

  await screen.findByText('Photo saved');
  expect(shop.staff[0].photoId).toBe(shop.photos[0].id);
});

it('disables the edits while offline', async () => {
  const { device } = await openMyProfile(createOpenShop());

  await setOnline(device, false);

  for (const name of ['Add photo', /^Account name/, 'Delete account']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('the account name', () => {
  async function openNameSheet(accountName) {
    const shop = createOpenShop();
    shop.server.user.displayName = accountName;
    await openMyProfile(shop);
    await pressControl(/^Account name/);
    return shop;
  }

  it('also renames a staff member with the same name', async () => {
    const shop = await openNameSheet('Maya');

    await saveName('Maya Lin');

    expect(shop.server.user.displayName).toBe('Maya Lin');
    expect(shop.staff[0].displayName).toBe('Maya Lin');
  });

  it('keeps a staff name that differs', async () => {
    const shop = await openNameSheet('Maya Lin');

    await saveName('Maya Lin-Ortiz');

    expect(shop.staff[0].displayName).toBe('Maya');
  });

  it('keeps the staff name when the switch is turned off', async () => {
    const shop = await openNameSheet('Maya');

    await toggleSwitch('Show it to customers too');
    await saveName('Maya Lin');

    expect(shop.staff[0].displayName).toBe('Maya');
  });

  it('asks before it discards a typed name', async () => {
    await openNameSheet('Maya');

    await fillField('Your name', 'Maya Lin');
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
