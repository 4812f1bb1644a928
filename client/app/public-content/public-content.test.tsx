import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { addAccessCode } from '@/test/fake-server/routes/access-code';
import {
  createPrivateShop,
  openPublicContent,
} from '@/test/screens/open-public-content';
import { pressControl, setOnline } from '@/test/render-app';

it('offers a code as the fix when nobody can open the page', async () => {
  await openPublicContent(createPrivateShop());
  await screen.findByText('Nobody can open your page');

  await pressControl('Create a code');
  await pressControl('Create code');
  await screen.findByText('Code created');
  await pressControl('Close');

  expect(await screen.findByText('Customers need a code')).toBeOnTheScreen();
});

it('does not offer publishing to a suspended shop', async () => {
  const shop = createOpenShop();
  shop.profile.status = 'suspended';

  await openPublicContent(shop);

  await screen.findByText(/Your page is hidden/);
  expect(screen.queryByText(/publish/)).not.toBeOnTheScreen();
});

it('warns before going private with no active code', async () => {
  const shop = createOpenShop();
  addAccessCode(shop, { active: false });
  await openPublicContent(shop);

  await pressControl(/^Private/, 'radio');

  expect(await screen.findByText('You have no active code')).toBeOnTheScreen();
  expect(shop.profile.visibility).toBe('public');
});

it('goes private with no code once the owner accepts the warning', async () => {
  await openPublicContent(createOpenShop());

  await pressControl(/^Private/, 'radio');
  await pressControl('Make private anyway');

  expect(
    await screen.findByText('Nobody can open your page'),
  ).toBeOnTheScreen();
});

it('creates a code on the way to going private', async () => {
  await openPublicContent(createOpenShop());

  await pressControl(/^Private/, 'radio');
  await pressControl('Create a code first');
  await pressControl('Create code');
  await pressControl('Make private');

  expect(await screen.findByText('Customers need a code')).toBeOnTheScreen();
});

it('makes a private page public after a confirmation', async () => {
  await openPublicContent(createPrivateShop());

  await pressControl(/^Public/, 'radio');
  await pressControl('Make public');

  expect(await screen.findByText('Your page is live')).toBeOnTheScreen();
});

it('retries a failed change of visibility', async () => {
  const { server } = await openPublicContent(createPrivateShop());
  const restoreRoute = server.failRoute('PATCH /shops/:id');
  await pressControl(/^Public/, 'radio');
  await pressControl('Make public');
  await screen.findByText("Couldn't make your page public.");
  restoreRoute();

  await pressControl('Retry');

  expect(await screen.findByRole('radio', { name: /^Public/ })).toBeChecked();
});

it('disables its edits while offline', async () => {
  const { device } = await openPublicContent(createOpenShop());
  await screen.findByText('Your page is live');

  await setOnline(device, false);

  expect(screen.getByRole('radio', { name: /^Private/ })).toBeDisabled();
  expect(screen.getByLabelText('Add access code')).toBeDisabled();
});
