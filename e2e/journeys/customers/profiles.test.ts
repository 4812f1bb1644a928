import {
  fillField,
  getVisibleText,
  launchAppOnTab,
  pressControl,
} from '../../support/app';
import {
  pressProfileAction,
  searchCustomers,
} from '../../support/customer-profiles';
import { expect, test } from '../../support/fixtures';
import { createEmptyShop } from '../../support/shops';

const ZOE = {
  name: 'Zoë Adler',
  phone: '+1 202 555 0143',
  email: 'za@mail.example',
};

async function openCustomers(page, backend, customers) {
  const account = await createEmptyShop(backend);
  for (const customer of customers) {
    await account.api.createCustomerProfile(account.shopId, customer);
  }
  await launchAppOnTab(page, account, 'Customers');
}

test('finds a customer whatever the case, accents and phone format', async ({
  page,
  backend,
}) => {
  await openCustomers(page, backend, [ZOE, { name: 'Leo Park' }]);
  const rows = page.getByTestId('customer-list').getByRole('button');

  for (const searchText of ['ZOE ad', '(202) 555-01', 'ZA@mail']) {
    await searchCustomers(page, searchText);
    await expect(rows).toHaveText([/Zoë Adler/]);
  }
});

test('adds, merges and erases a customer', async ({ page, backend }) => {
  await openCustomers(page, backend, [ZOE]);

  await pressControl(page, 'New customer');
  await fillField(page, 'Name', 'Zoe A.');
  await fillField(page, 'Team notes', 'Prefers <b>mornings</b>');
  await pressControl(page, 'Save');

  await pressProfileAction(page, 'Merge with a duplicate');
  await pressControl(page, /^Zoë Adler/);
  await pressControl(page, /^Zoë Adler/, 'radio');
  await pressControl(page, 'Merge customers');
  await expect(page.getByRole('heading', { name: ZOE.name })).toBeVisible();
  await expect(getVisibleText(page, 'Prefers <b>mornings</b>')).toBeVisible();

  await pressProfileAction(page, 'Erase customer');
  await pressControl(page, 'Erase for good');
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
});
