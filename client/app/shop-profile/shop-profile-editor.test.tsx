import { ApiError } from '@dayline/core';
import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { fillField, openShop, openTab, pressControl } from '@/test/render-app';

async function openEditor(profile = {}) {
  const shop = createOpenShop();
  Object.assign(shop.profile, profile);
  await openShop(shop);
  await openTab('Shop');
  await pressControl('Shop profile');
  return shop;
}

it('shows the saved name on the Shop tab', async () => {
  await openEditor();

  await fillField('Shop name', 'Juniper and Sage');
  await pressControl('Save');

  expect(
    await screen.findByRole('heading', { name: 'Juniper and Sage' }),
  ).toBeOnTheScreen();
});

it("keeps a colleague's change to another field", async () => {
  const { profile } = await openEditor();
  await fillField('Shop name', 'Juniper and Sage');
  profile.addressText = '20 Alder Street';

  await pressControl('Save');

  await screen.findByText('Shop profile saved');
  expect(profile).toMatchObject({
    name: 'Juniper and Sage',
    addressText: '20 Alder Street',
  });
});

it('saves a stored timezone alias unchanged', async () => {
  const shop = await openEditor({ timezone: 'Asia/Calcutta' });
  await screen.findByLabelText(/^Time zone: .*India Time/);

  await pressControl('Save');

  await screen.findByText('Shop profile saved');
  expect(shop.profile.timezone).toBe('Asia/Calcutta');
});

it.each([
  ['has_future_bookings', /time zone can't change/, /follow this time zone/],
  ['has_bookings', /currency can't change/, /after your first booking/],
])("shows %s instead of its field's hint", async (code, message, hint) => {
  const { server } = await openEditor();
  server.failRoute(
    'PATCH /shops/:id',
    new ApiError(code, 'The shop has bookings'),
  );

  await pressControl('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(hint)).toBeNull();
});

it('asks before discarding an edit', async () => {
  await openEditor();
  await fillField('Address', '20 Alder Street');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes without asking when nothing was edited', async () => {
  await openEditor();

  await pressControl('Close');

  expect(await screen.findByText('Manage shop')).toBeOnTheScreen();
});
