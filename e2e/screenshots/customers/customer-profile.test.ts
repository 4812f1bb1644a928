import {
  getVisibleText,
  launchAppOnTab,
  pressControl,
} from '../../support/app';
import {
  captureActionMenu,
  captureCrowdedScreen,
  captureScreen,
} from '../../support/capture';
import {
  getCustomerRow,
  navigateToProfile,
  openProfile,
  pressProfileAction,
} from '../../support/features/customer-profiles';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createEstablishedShop,
  createLongName,
} from '../../support/shops';

const SCREEN = 'customer-profile';
const PROFILE_PATH = /\/customers\/[^/]+$/;

async function listOneCustomer(page, backend) {
  const account = await createEmptyShop(backend);
  const customer = await account.api.createCustomerProfile(account.shopId, {
    name: 'Clara Voss',
    phone: '202 555 0117',
  });
  await launchAppOnTab(page, account, 'Customers');
  const row = getCustomerRow(page, customer.name);
  await expect(row).toBeVisible();
  return { account, customer, row };
}

test('a regular, a blocked and a due customer', async ({ page, backend }) => {
  await openProfile(
    page,
    await createEstablishedShop(backend),
    'Nora Whitfield',
  );
  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await captureScreen(page, SCREEN, 'default');
  await captureActionMenu(page, SCREEN, 'menu', 'More actions');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');
  await page.context().setOffline(false);

  await getVisibleText(page, 'Completed').scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'bookings');

  await pressControl(page, 'Back');
  await navigateToProfile(page, 'Dex Harlow');
  await expect(getVisibleText(page, /^No-show$/)).toBeVisible();
  await captureScreen(page, SCREEN, 'blocked');

  await pressControl(page, 'Back');
  await navigateToProfile(page, 'Helen Okoye');
  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await captureScreen(page, SCREEN, 'due');
});

test('no bookings', async ({ page, backend }) => {
  const { row } = await listOneCustomer(page, backend);
  await row.click();
  await expect(getVisibleText(page, 'No bookings yet')).toBeVisible();
  await captureScreen(page, SCREEN, 'empty');
});

test('loading', async ({ page, backend }) => {
  const { row } = await listOneCustomer(page, backend);
  await stallRequests(page, 'GET', PROFILE_PATH);
  await row.click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  const { row } = await listOneCustomer(page, backend);
  await failRequests(page, 'GET', PROFILE_PATH);
  await row.click();
  await expect(
    getVisibleText(page, "Couldn't load this customer"),
  ).toBeVisible();
  await captureScreen(page, SCREEN, 'load-failed');
});

test('erased by a colleague', async ({ page, backend }) => {
  const { account, customer, row } = await listOneCustomer(page, backend);
  await stallRequests(page, 'GET', /\/customers$/);
  await account.api.eraseCustomerProfile(account.shopId, customer.id);
  await row.click();
  await expect(getVisibleText(page, 'Customer not found')).toBeVisible();
  await captureScreen(page, SCREEN, 'not-found');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const [customer] = (await api.listCustomerProfiles(shopId, {})).items;
  await api.updateCustomerProfile(shopId, customer.id, {
    email: 'alexandria.maria.del.carmen.oyelaran@mail.example',
    notes: createLongName('Ask for').repeat(25),
  });
  await api.createCustomerProfile(shopId, {
    name: createLongName('Sandra'),
    phone: customer.phone,
    blocked: true,
  });
  await openProfile(page, account, 'Alexandria');
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);

  await getVisibleText(page, 'Read more').scrollIntoViewIfNeeded();
  await captureScreen(page, SCREEN, 'crowded-notes');

  await pressProfileAction(page, 'Merge with a duplicate');
  await expect(getVisibleText(page, 'Same phone')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN, 'crowded-duplicates');

  await pressControl(page, /^Sandra/);
  await captureCrowdedScreen(page, SCREEN, 'crowded-merge');
});
