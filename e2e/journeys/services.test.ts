import {
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../support/app';
import { dragRow, dropRow } from '../support/drag';
import { expect, test } from '../support/fixtures';
import { createSeededShop } from '../support/shops';

async function openServices(page, backend) {
  const account = await createSeededShop(backend);
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
  return account;
}

async function listServiceNames({ api, shopId }) {
  return (await api.listServices(shopId)).items.map(({ name }) => name);
}

test('an owner drags a service down and back up', async ({ page, backend }) => {
  const account = await openServices(page, backend);
  const [first, second, third, ...others] = await listServiceNames(account);

  await dragRow(page, first, third);
  await dropRow(page);
  await expect
    .poll(() => listServiceNames(account))
    .toEqual([second, third, first, ...others]);

  await dragRow(page, first, third);
  await dropRow(page);
  await expect
    .poll(() => listServiceNames(account))
    .toEqual([second, first, third, ...others]);
});

test('a blocked delete leads to a booking of the service', async ({
  page,
  backend,
}) => {
  await openServices(page, backend);
  await pressControl(page, /^Balayage/);
  await pressControl(page, 'Delete service');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Today/ })
    .first()
    .click();

  await expect(getVisibleText(page, 'History')).toBeVisible();
});
