import { cleanupAsync, screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openCachedShop, relaunchApp } from '@/test/offline';
import { openShop, openTab, pressControl, renderApp } from '@/test/render-app';
import { enterSentCode, requestCode } from '@/test/sign-in';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

async function signOut() {
  await openTab('Shop');
  await pressControl('My profile');
  await pressControl('Sign out');
  await findHeading('Sign out?');
  await pressControl('Sign out');
  await findHeading('Sign in or sign up');
}

it('returns to the picked shop after a relaunch', async () => {
  const { server, profile } = createOpenShop();
  await renderApp(server, { token: server.createSession() });
  await pressControl(profile.name);
  await screen.findByTestId('tab-Today');
  await cleanupAsync();

  await renderApp(server, { token: server.token });

  expect(await screen.findByTestId('tab-Today')).toBeOnTheScreen();
});

it.each([
  ['online', true],
  ['offline', false],
])(
  'relaunches an unpublished shop on Today while %s',
  async (_name, isOnline) => {
    const shop = createOpenShop();
    shop.profile.status = 'draft';
    await openCachedShop(shop);

    await relaunchApp(shop.server, { isOnline });

    expect(screen.getByTestId('timeline')).toBeOnTheScreen();
    expect(screen.queryByText('Set up your shop')).toBeNull();
  },
);

it('returns to Shop picker on a 403', async () => {
  const shop = createOpenShop();
  const otherShop = shop.server.addShop({ name: 'Fern Day Spa' });
  const { server } = await openShop(shop);

  server.shops = [otherShop];
  await openTab('Shop');

  expect(await findHeading('Your shops')).toBeOnTheScreen();
  expect(await screen.findByText(/Your access to this shop/)).toBeOnTheScreen();
});

it('returns to Sign in on a 401', async () => {
  const { server } = await openShop(createOpenShop());

  server.token = null;
  await openTab('Shop');

  expect(await findHeading('Sign in or sign up')).toBeOnTheScreen();
  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
});

it('erases the token on the phone and the server on sign-out', async () => {
  const { server, device } = await openShop(createOpenShop());

  await signOut();

  expect(await device.tokenStorage.readToken()).toBeNull();
  expect(server.token).toBeNull();
});

it('shows no error after a deliberate sign-out', async () => {
  await openShop(createOpenShop());

  await signOut();

  expect(screen.queryByText(/You've been signed out/)).toBeNull();
});

it('shows the next user no cached data after sign-out', async () => {
  const { server } = await openShop(createOpenShop());
  await signOut();
  server.pauseRoute('GET /memberships');

  await requestCode('alex@fern.example');
  await enterSentCode(server);

  await findHeading('Your shops');
  expect(screen.queryByText('Juniper Studio')).toBeNull();
});

it("shows the other shop's data after switching shop", async () => {
  const shop = createOpenShop();
  shop.server.addShop({ name: 'Fern Day Spa' }).addService({ name: 'Massage' });
  await openShop(shop);
  await openTab('Shop');
  await pressControl('My profile');

  await pressControl('Switch shop');
  await pressControl(/Fern Day Spa/);
  await openTab('Shop');
  await pressControl('Services');

  expect(await screen.findByText('Massage')).toBeOnTheScreen();
  expect(screen.queryByText('Cut and finish')).toBeNull();
});

it.each(['Customers', 'Shop'])(
  'gives the staff role no %s tab',
  async (tabName) => {
    const shop = createOpenShop();
    shop.membership.role = 'staff';

    await openShop(shop);

    expect(screen.queryByTestId(`tab-${tabName}`)).toBeNull();
  },
);
