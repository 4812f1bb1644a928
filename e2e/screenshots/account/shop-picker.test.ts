import { getVisibleText, launchApp, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
} from '../../support/shops';

test('with two shops', async ({ page, backend }) => {
  const { token } = await createSeededShop(backend);
  await createEmptyShop(backend, { name: 'Fern Day Spa' });
  await launchApp(page, { token });
  await expect(getVisibleText(page, 'Fern Day Spa')).toBeVisible();
  await captureScreen(page, 'shop-picker', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'shop-picker', 'offline');
});

test('signing out', async ({ page, backend }) => {
  const { token } = await createEmptyShop(backend);
  await launchApp(page, { token });
  await pressControl(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'shop-picker', 'sign-out');
});

test('loading', async ({ page, backend }) => {
  const { token } = await createEmptyShop(backend);
  await stallRequests(page, 'GET', /memberships/);
  await launchApp(page, { token });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'shop-picker', 'loading');
});

test('load failed', async ({ page, backend }) => {
  const { token } = await createEmptyShop(backend);
  await failRequests(page, 'GET', /memberships/);
  await launchApp(page, { token });
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'shop-picker', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  const { token } = await createCrowdedShop(backend);
  await launchApp(page, { token });
  await expect(getVisibleText(page, 'Create shop')).toBeVisible();
  await captureCrowdedScreen(page, 'shop-picker');
});

test('opening a shop', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /^\/shops\//);
  await launchApp(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'Juniper Studio')).toBeVisible();
  await captureScreen(page, 'opening-shop', 'loading');
});

test('opening a crowded shop', async ({ page, backend }) => {
  await failRequests(page, 'GET', /^\/shops\//);
  await launchApp(page, await createCrowdedShop(backend));
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureCrowdedScreen(page, 'opening-shop');
});

test('opening a shop failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /^\/shops\//);
  await launchApp(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'opening-shop', 'load-failed');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'opening-shop', 'offline');
});

test('opening a shop in a timezone that the phone does not know', async ({
  page,
  backend,
}) => {
  const account = await createEmptyShop(backend);
  const shop = await account.api.getShop(account.shopId);
  await page.route(`**/shops/${shop.id}`, (route) =>
    route.fulfill({ json: { ...shop, timezone: 'America/Unknown' } }),
  );
  await launchApp(page, account);
  await expect(getVisibleText(page, 'Go to your shops')).toBeVisible();
  await captureScreen(page, 'opening-shop', 'unknown-timezone');
});
