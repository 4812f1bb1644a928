import {
  closeSetupChecklist,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { dragRow } from '../../support/drag';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';

const UNSTAFFED_SERVICE = {
  name: 'Keratin treatment',
  priceMinor: 21_000,
  durationMin: 150,
  capacity: 1,
  bufferMin: 0,
  staffIds: [],
};

async function openServices(page) {
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
}

async function openDraftShopServices(page, account) {
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await openServices(page);
}

test('with services', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openServices(page);
  await expect(page.getByRole('switch').first()).toBeVisible();
  await captureScreen(page, 'services', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'services', 'offline');

  await page.context().setOffline(false);
  await failRequests(page, 'PATCH', /services/);
  await pressControl(page, 'Offer Balayage', 'switch');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'services', 'save-failed');
});

test('dragging', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openServices(page);
  await dragRow(page, 'Cut and finish', 'Skin fade');
  await captureScreen(page, 'services', 'dragging');
});

test('with a service that nobody performs', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  await account.api.createService(account.shopId, UNSTAFFED_SERVICE);
  await openDraftShopServices(page, account);
  await expect(getVisibleText(page, "Can't be booked")).toBeVisible();
  await captureScreen(page, 'services', 'unstaffed');
});

test('empty', async ({ page, backend }) => {
  await openDraftShopServices(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'No services yet')).toBeVisible();
  await captureScreen(page, 'services', 'empty');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /services/);
  await openDraftShopServices(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'services', 'loading');

  await pressControl(page, 'New service');
  await expect(getVisibleText(page, 'New service')).toBeVisible();
  await captureScreen(page, 'service-editor', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /services/);
  await openDraftShopServices(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, "Couldn't load your")).toBeVisible();
  await captureScreen(page, 'services', 'load-failed');

  await pressControl(page, 'New service');
  await expect(getVisibleText(page, 'New service')).toBeVisible();
  await expect(getVisibleText(page, "Couldn't load your")).toBeVisible();
  await captureScreen(page, 'service-editor', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  await account.api.createService(account.shopId, {
    ...UNSTAFFED_SERVICE,
    name: createLongName('Masterclass'),
    capacity: 50,
  });
  await openDraftShopServices(page, account);
  await expect(getVisibleText(page, 'Masterclass')).toBeVisible();
  await captureCrowdedScreen(page, 'services');
});
