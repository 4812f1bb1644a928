import {
  getVisibleText,
  launchAppOnTab,
  pressControl,
} from '../../support/app';
import {
  pressProfileAction,
  searchCustomers,
} from '../../support/features/customer-profiles';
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

test('merges and erases a customer', async ({ page, backend }) => {
  const duplicate = { name: 'Zoe A.', notes: 'Prefers <b>mornings</b>' };
  await openCustomers(page, backend, [ZOE, duplicate]);
  await pressControl(page, /^Zoe A\./);

  await pressProfileAction(page, 'Merge with a duplicate');
  await pressControl(page, /^Zoë Adler/);
  await pressControl(page, /^Zoë Adler/, 'radio');
  await pressControl(page, 'Merge customers');
  await expect(page.getByRole('heading', { name: ZOE.name })).toBeVisible();
  await expect(getVisibleText(page, duplicate.notes)).toBeVisible();

  await pressProfileAction(page, 'Erase customer');
  await pressControl(page, 'Erase for good');
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
});
