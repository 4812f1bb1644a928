import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  openShopRow,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createEmptyShop,
  createLongName,
  createSeededShop,
  createSuspendedShop,
} from '../../support/shops';

const NAME_LABEL = "Type the shop's name to confirm";

function openManageShop(page, account) {
  return openShopRow(page, account, 'Manage shop');
}

test('a published shop', async ({ page, backend }) => {
  await openManageShop(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'Delete shop')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'default');

  await pressControl(page, /^Delete shop/);
  await expect(getVisibleText(page, 'See all')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'delete-blocked');
  await pressControl(page, 'Keep shop');

  await pressControl(page, /^Transfer ownership/);
  await expect(getVisibleText(page, 'Choose the new owner')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'transfer');
  await pressControl(page, /^Imani/);
  await captureScreen(page, 'manage-shop', 'transfer-confirm');
  await pressControl(page, 'Stay the owner');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'manage-shop', 'offline');
});

test('unpublishing as a manager', async ({ page, backend }) => {
  const account = await createSeededShop(backend, TEST_LOGINS.manager);
  await openManageShop(page, account);
  await pressControl(page, 'Unpublish');
  await captureScreen(page, 'manage-shop', 'unpublish');

  await pressControl(page, 'Unpublish shop');
  await expect(getVisibleText(page, 'Your shop is unpublished')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'unpublished');
});

test('a draft shop with one member', async ({ page, backend }) => {
  await openManageShop(page, await createEmptyShop(backend));
  await pressControl(page, /^Transfer ownership/);
  await expect(getVisibleText(page, 'Nobody else has joined')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'transfer-empty');
  await pressControl(page, 'Close');

  await pressControl(page, /^Delete shop/);
  await fillField(page, NAME_LABEL, 'Juniper');
  await captureScreen(page, 'manage-shop', 'delete');

  await fillField(page, NAME_LABEL, 'Juniper Studio');
  await failRequests(page, 'DELETE', /shops/);
  await pressControl(page, 'Delete for good');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'save-failed');

  await stallRequests(page, 'DELETE', /shops/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'saving');
});

test('suspended, and checking for bookings', async ({ page, backend }) => {
  const account = await createSuspendedShop(backend);
  await openManageShop(page, account);
  await expect(getVisibleText(page, 'Delete shop')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'suspended');

  await stallRequests(page, 'GET', /bookings/);
  await pressControl(page, /^Delete shop/);
  await captureScreen(page, 'manage-shop', 'delete-loading');
});

test('failing to check for bookings', async ({ page, backend }) => {
  await openManageShop(page, await createEmptyShop(backend));
  await failRequests(page, 'GET', /bookings/);
  await pressControl(page, /^Delete shop/);
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'manage-shop', 'delete-load-failed');
});

test('crowded', async ({ page, backend }) => {
  const name = createLongName('Salon');
  await openManageShop(page, await createEmptyShop(backend, { name }));
  await expect(getVisibleText(page, 'Delete shop')).toBeVisible();
  await captureCrowdedScreen(page, 'manage-shop');

  await pressControl(page, /^Delete shop/);
  await expect(getVisibleText(page, NAME_LABEL)).toBeVisible();
  await captureCrowdedScreen(page, 'manage-shop', 'crowded-delete');
});
