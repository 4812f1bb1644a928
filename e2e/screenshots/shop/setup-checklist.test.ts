import {
  getVisibleText,
  launchApp,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  answerSourceMenu,
  denyCamera,
  renderSamplePhotos,
} from '../../support/features/photo-library';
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
  await failRequests(page, 'POST', /photos$/);
  await pressControl(page, /Shop photo/);
  await answerSourceMenu(page, [photo]);
  await expect(getVisibleText(page, 'Not uploaded yet')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'upload-failed');

  await page.unrouteAll();
  await pressControl(page, /Shop photo/);
  await expect(getVisibleText(page, 'Ready to publish')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'complete');

  await failRequests(page, 'POST', /publish/);
  await pressControl(page, 'Publish');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'save-failed');

  await page.unrouteAll();
  await pressControl(page, 'Retry');
  await expect(getVisibleText(page, 'Your shop is published')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'published');
});

test('uploading', async ({ page, backend }) => {
  const [photo] = await renderSamplePhotos();
  const account = await createEmptyShop(backend);
  await addServiceAndHours(account);
  await stallRequests(page, 'POST', /photos$/);
  await launchApp(page, account);
  await pressControl(page, /Shop photo/);
  await answerSourceMenu(page, [photo]);
  await expect(getVisibleText(page, '0%')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'uploading');
});

test('publishing', async ({ page, backend }) => {
  const [photo] = await renderSamplePhotos();
  const account = await createEmptyShop(backend);
  await addServiceAndHours(account);
  await account.api.uploadPhoto(
    account.shopId,
    { kind: 'shop' },
    new Blob([photo]),
  );
  await stallRequests(page, 'POST', /publish/);
  await launchApp(page, account);
  await pressControl(page, 'Publish');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'saving');
});

test('permission denied', async ({ page, backend }) => {
  await denyCamera(page);
  await launchApp(page, await createEmptyShop(backend));
  await pressControl(page, /Shop photo/);
  await pressMenuAction(page, 'Take photo');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'setup-checklist', 'permission-denied');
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
