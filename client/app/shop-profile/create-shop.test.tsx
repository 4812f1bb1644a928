import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { FakeServer } from '@/test/fake-server/fake-server';
import {
  fillField,
  openShop,
  openTab,
  pressControl,
  renderApp,
} from '@/test/render-app';

async function openCreateShop({ displayName = 'Alex', locale = {} } = {}) {
  const server = new FakeServer();
  server.user.displayName = displayName;
  await renderApp(server, { token: server.createSession(), locale });
  await screen.findByLabelText('Shop name');
  return server;
}

async function submitShop(name = 'Fern Day Spa') {
  await fillField('Shop name', name);
  await pressControl('Create shop');
}

function findChecklist() {
  return screen.findByText('Three steps to go');
}

it("creates a draft in the device's region", async () => {
  const locale = {
    countryCode: 'GB',
    timezone: 'Europe/London',
    currency: 'GBP',
  };
  const server = await openCreateShop({ locale });

  await pressControl('Wellness', 'radio');
  await submitShop();

  await findChecklist();
  expect(server.shops[0].profile).toMatchObject({
    ...locale,
    name: 'Fern Day Spa',
    category: 'wellness',
    status: 'draft',
  });
});

it('opens the checklist without waiting to load the new shop', async () => {
  const server = await openCreateShop();
  server.pauseRoute('GET /shops/:id');

  await submitShop();

  expect(await findChecklist()).toBeOnTheScreen();
});

it("names the owner's staff member after Your name", async () => {
  const server = await openCreateShop({ displayName: '' });

  await fillField('Your name', 'Alex Rivera');
  await submitShop();

  await findChecklist();
  expect(server.shops[0].staff[0].displayName).toBe('Alex Rivera');
});

it('does not ask a user who has a name for it', async () => {
  await openCreateShop({ displayName: 'Alex' });

  expect(screen.queryByLabelText('Your name')).toBeNull();
});

it('refuses a shop name of one character', async () => {
  const server = await openCreateShop();

  await submitShop('F');

  expect(
    await screen.findByText('Use at least 2 characters.'),
  ).toBeOnTheScreen();
  expect(server.shops).toEqual([]);
});

it('suggests the time zone and currency of the chosen country', async () => {
  await openCreateShop();

  await pressControl('Country: United States');
  await fillField('Search', 'japan');
  await pressControl('Japan', 'radio');

  expect(await screen.findByLabelText(/^Time zone: Tokyo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Currency: Yen (JPY)')).toBeOnTheScreen();
});

it('sends the form as it is now on Retry', async () => {
  const server = await openCreateShop({ displayName: '' });
  const restoreRoute = server.failRoute('POST /shops');
  await fillField('Your name', 'Alx');
  await submitShop();
  await screen.findByText(/Couldn't save/);

  restoreRoute();
  await fillField('Your name', 'Alex');
  await pressControl('Retry');

  await findChecklist();
  expect(server.shops[0].staff[0].displayName).toBe('Alex');
});

it('offers My profile instead of Back to a user with no shops', async () => {
  await openCreateShop();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await pressControl('My profile');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

it('switches to a second shop once it is created', async () => {
  const shop = createOpenShop();
  shop.server.user.displayName = 'Maya';
  await openShop(shop);
  await openTab('Shop');
  await pressControl('My profile');
  await pressControl(/^Switch shop/);
  await pressControl('Create shop');

  await submitShop();

  expect(await findChecklist()).toBeOnTheScreen();
});

it('applies an edit made after a create whose response was lost', async () => {
  const server = await openCreateShop();
  server.loseNextResponse('POST /shops');
  // Once the memberships list the first shop, Shop picker replaces the form.
  const resumeRoute = server.pauseRoute('GET /memberships');
  await submitShop('Fren Day Spa');
  await screen.findByText('Retry');

  await submitShop('Fern Day Spa');
  resumeRoute();

  await findChecklist();
  expect(server.shops.map(({ profile }) => profile.name)).toEqual([
    'Fern Day Spa',
  ]);
});
