import { ACCESS_CODE_HEADER } from '@dayline/core';
import {
  fillField,
  getVisibleText,
  openShopTab,
  pressControl,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { createPrivateShop, createUnbookedShop } from '../support/shops';

/** Returns the status with which the public page answers a customer who sends `code`. */
async function getPageStatus(request, { api, shopId }, code) {
  const { slug } = await api.getShop(shopId);
  const response = await request.get(`/public/shops/${slug}`, {
    headers: code ? { [ACCESS_CODE_HEADER]: code } : {},
  });
  return response.status();
}

test('admits only customers with the code once the owner goes private', async ({
  page,
  request,
  backend,
}) => {
  const account = await createUnbookedShop(backend);
  await openShopTab(page, account);
  await pressControl(page, /^Public content/);

  await pressControl(page, /^Private/, 'radio');
  await pressControl(page, 'Create a code first');
  await fillField(page, 'Your own code', 'JUNIPER27');
  await pressControl(page, 'Create code');
  await pressControl(page, 'Make private');

  await expect(getVisibleText(page, 'Customers need a code')).toBeVisible();
  expect(await getPageStatus(request, account)).toBe(403);
  expect(await getPageStatus(request, account, 'JUNIPER27')).toBe(200);
});

test('ends access when the only active code is deactivated', async ({
  page,
  request,
  backend,
}) => {
  const account = await createPrivateShop(backend);
  const accessCodes = await account.api.listAccessCodes(account.shopId);
  const { code } = accessCodes.items.find(({ active }) => active);
  expect(await getPageStatus(request, account, code)).toBe(200);
  await openShopTab(page, account);
  await pressControl(page, /^Public content/);

  await pressControl(page, new RegExp(`^${code}`));
  await pressControl(page, 'Deactivate');
  await pressControl(page, 'Deactivate code');
  await expect(getVisibleText(page, 'Code deactivated')).toBeVisible();
  await pressControl(page, 'Close');
  await pressControl(page, 'Preview your page');

  await expect(
    getVisibleText(page, 'Not accessible without code'),
  ).toBeVisible();
  expect(await getPageStatus(request, account, code)).toBe(403);
});
