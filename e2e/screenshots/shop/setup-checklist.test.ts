import { getVisibleText, launchApp, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { waitForOfflineData } from '../../support/offline';
import { renderSamplePhotos } from '../../support/features/photo-library';
import {
  createCrowdedShop,
  createEmptyShop,
  type ShopAccount,
} from '../../support/shops';

async function addServiceAndHours({ api, shopId }: ShopAccount) {
  const { items: staff } = await api.listStaff(shopId);
  await api.createService(shopId, {
    name: 'Cut and finish',
    priceMinor: 5500,
    durationMin: 45,
    capacity: 1,
    bufferMin: 0,
    staffIds: staff.map(({ id }) => id),
  });
  await api.replaceHours(shopId, {
    staffId: null,
    ranges: [1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      openMin: 540,
      closeMin: 1080,
    })),
  });
}

test('a new shop', async ({ page, backend }) => {
  await launchApp(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'Three steps to go')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'new');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'offline');
});

test('finishing and publishing', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  await addServiceAndHours(account);
  await launchApp(page, account);
  await expect(getVisibleText(page, 'One step to go')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'default');

  const [photo] = await renderSamplePhotos();
  await account.api.uploadPhoto(
    account.shopId,
    { kind: 'shop' },
    new Blob([photo]),
  );
  await waitForOfflineData(page);
  await page.reload();
  await pressControl(page, /Finish setup/);
  await expect(getVisibleText(page, 'Ready to publish')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'complete');

  await failRequests(page, 'POST', /publish/);
  await pressControl(page, 'Publish');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'publish-failed');

  await page.unrouteAll();
  await pressControl(page, 'Retry');
  await expect(getVisibleText(page, 'Your shop is published')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'published');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /setup/);
  await launchApp(page, await createEmptyShop(backend));
  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /setup/);
  await launchApp(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await expect(getVisibleText(page, 'One step to go')).toBeVisible();
  await captureCrowdedScreen(page, 'setup-checklist');
});
