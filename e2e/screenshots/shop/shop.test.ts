import {
  closeSetupChecklist,
  getVisibleText,
  launchApp,
  openTab,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
  createSuspendedShop,
} from '../../support/shops';

const SUMMARY_PATHS = /\/(services|hours|photos)$/;

test('a published shop', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'Open until')).toBeVisible();
  await captureScreen(page, 'shop', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'shop', 'offline');
});

test('a draft in another timezone', async ({ page, backend }) => {
  const timezone = 'America/New_York';
  await launchApp(page, await createEmptyShop(backend, { timezone }));
  await closeSetupChecklist(page);
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'Add a cover photo')).toBeVisible();
  await captureScreen(page, 'shop', 'draft');
});

test('suspended', async ({ page, backend }) => {
  const account = await createSuspendedShop(backend);
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'Open until')).toBeVisible();
  await captureScreen(page, 'shop', 'suspended');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', SUMMARY_PATHS);
  await launchApp(page, await createSeededShop(backend));
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'Booking settings')).toBeVisible();
  await captureScreen(page, 'shop', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', SUMMARY_PATHS);
  await launchApp(page, await createSeededShop(backend));
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'Tap to try again.')).toBeVisible();
  await captureScreen(page, 'shop', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'Open until')).toBeVisible();
  await captureCrowdedScreen(page, 'shop');

  await getVisibleText(page, 'My profile').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shop', 'crowded-end');
});
