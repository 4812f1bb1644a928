import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { readStorage } from '@/test/offline';
import {
  addVisit,
  findCustomerRow,
  openProfile,
  pressProfileAction,
} from '@/test/screens/open-customers';
import { fillField, pressControl } from '@/test/render-app';

async function openDuplicateSheet() {
  const shop = createOpenShop();
  shop.addCustomer({ name: 'Jo Marsh', email: 'jo@mail.example' });
  shop.addCustomer({ name: 'Anna Lee' });
  const duplicate = shop.addCustomer({
    name: 'Joanna Marsh',
    phone: '2025550143',
    blocked: true,
  });
  addVisit(shop, duplicate, '2027-06-10', { status: 'confirmed' });
  await openProfile(shop, 'Jo Marsh');
  await pressProfileAction('Merge with a duplicate');
  return { shop, duplicate };
}

async function openMergeSheet() {
  const fixture = await openDuplicateSheet();
  await pressControl(/Joanna Marsh/);
  return fixture;
}

it('finds a duplicate with another name by search', async () => {
  await openDuplicateSheet();

  await fillField('Search customers', 'Lee');

  expect(await screen.findByText('Anna Lee')).toBeOnTheScreen();
});

it('previews what the duplicate adds', async () => {
  await openMergeSheet();

  expect(await screen.findByTestId('merge-preview')).toHaveTextContent(
    /Jo Marsh.*\(202\) 555-0143.*jo@mail\.example.*Blocked/,
  );
});

it('shows the other profile if that one is kept', async () => {
  await openMergeSheet();

  await pressControl(/Joanna Marsh/, 'radio');
  await pressControl('Merge customers');

  expect(
    await screen.findByRole('heading', { name: 'Joanna Marsh' }),
  ).toBeOnTheScreen();
});

it('keeps the profile that is selected when Retry is pressed', async () => {
  const { shop, duplicate } = await openMergeSheet();
  const restoreRoute = shop.server.failRoute(
    'POST /shops/:id/customers/:id/merge',
  );
  await pressControl('Merge customers');
  await screen.findByText('Retry');
  restoreRoute();

  await pressControl(/Joanna Marsh/, 'radio');
  await pressControl('Retry');

  await screen.findByText('Customers merged');
  expect(shop.customers).toContain(duplicate);
});

it('drops the duplicate from the list before that refetches', async () => {
  const { shop } = await openMergeSheet();
  shop.server.pauseRoute('GET /shops/:id/customers');

  await pressControl('Merge customers');
  await pressControl('Back');

  await findCustomerRow('Jo Marsh');
  expect(screen.queryByText('Joanna Marsh')).toBeNull();
});

it('replaces the duplicate in the stored days', async () => {
  const { duplicate } = await openMergeSheet();
  await waitFor(async () =>
    expect(await readStorage()).toContain(duplicate.id),
  );

  await pressControl('Merge customers');

  await waitFor(async () =>
    expect(await readStorage()).not.toContain(duplicate.id),
  );
});
