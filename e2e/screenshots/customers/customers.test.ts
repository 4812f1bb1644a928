import {
  getVisibleText,
  launchAppOnTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import {
  getCustomerRow,
  searchCustomers,
} from '../../support/features/customer-profiles';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createEmptyShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';

const SCREEN = 'customers';
const LIST_PATH = /\/customers$/;

test('the list, its search and its filter', async ({ page, backend }) => {
  await launchAppOnTab(page, await createSeededShop(backend), 'Customers');
  await expect(getCustomerRow(page, 'A')).toBeVisible();
  await captureScreen(page, SCREEN, 'default');

  await searchCustomers(page, 'har');
  await expect(getCustomerRow(page, 'Dex Harlow')).toBeVisible();
  await captureScreen(page, SCREEN, 'search');

  await searchCustomers(page, 'Xanthippe');
  await expect(getVisibleText(page, 'No customers found')).toBeVisible();
  await captureScreen(page, SCREEN, 'no-results');

  await pressControl(page, 'Show all customers');
  await pressControl(page, 'Due for a visit', 'radio');
  await expect(getVisibleText(page, /overdue/)).toBeVisible();
  await captureScreen(page, SCREEN, 'due');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, "You're offline.")).toBeHidden();
  await captureCrowdedScreen(page, SCREEN, 'crowded-due');
});

test('empty', async ({ page, backend }) => {
  await launchAppOnTab(page, await createEmptyShop(backend), 'Customers');
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
  await captureScreen(page, SCREEN, 'empty');
  await captureCrowdedScreen(page, SCREEN, 'crowded-empty');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', LIST_PATH);
  await launchAppOnTab(page, await createEmptyShop(backend), 'Customers');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', LIST_PATH);
  await launchAppOnTab(page, await createEmptyShop(backend), 'Customers');
  await expect(
    getVisibleText(page, "Couldn't load your customers"),
  ).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('crowded, with no one due', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  for (const customer of [
    {
      name: createLongName('Alexandria'),
      phone: '+44 20 7946 0958',
      blocked: true,
    },
    { name: 'Bo Li', email: 'bo.li.from.the.flower.shop@mail.example' },
    { name: createLongName('Cornelia') },
  ]) {
    await account.api.createCustomerProfile(account.shopId, customer);
  }
  await launchAppOnTab(page, account, 'Customers');
  await pressControl(page, 'Due for a visit', 'radio');
  await expect(getVisibleText(page, 'No one is due')).toBeVisible();
  await captureScreen(page, SCREEN, 'due-empty');

  await pressControl(page, 'Show all customers');
  await expect(getCustomerRow(page, 'Bo Li')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);
});
