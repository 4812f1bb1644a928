import {
  closeSetupChecklist,
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  chooseFromLibrary,
  denyCamera,
  renderSamplePhotos,
} from '../../support/features/photo-library';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
} from '../../support/shops';

async function openEditor(page, controlName) {
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
  await pressControl(page, controlName);
  await expect(getVisibleText(page, 'Who performs it')).toBeVisible();
}

async function openDraftShopEditor(page, account, controlName) {
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await openEditor(page, controlName);
}

test('a new service', async ({ page, backend }) => {
  await openDraftShopEditor(
    page,
    await createEmptyShop(backend),
    'New service',
  );
  await captureScreen(page, 'service-editor', 'new');

  await fillField(page, 'Price', '1,250');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'up to 2 decimals')).toBeVisible();
  await captureScreen(page, 'service-editor', 'invalid');

  await fillField(page, 'Name', 'Cut and finish');
  await fillField(page, 'Price', '55');
  await pressControl(page, 'Duration: 1 h');
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  await captureScreen(page, 'service-editor', 'duration');

  await pressControl(page, '45 min', 'radio');
  await pressControl(page, 'Maya', 'checkbox');
  await getVisibleText(
    page,
    'once the service is saved',
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'service-editor', 'unstaffed');

  await failRequests(page, 'POST', /services/);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'service-editor', 'save-failed');

  await stallRequests(page, 'POST', /services/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'service-editor', 'saving');
});

test('a stored service', async ({ page, backend }) => {
  const [photo] = await renderSamplePhotos();
  await launchApp(page, await createSeededShop(backend));
  await openEditor(page, /^Cut and finish/);
  await captureScreen(page, 'service-editor', 'default');

  await chooseFromLibrary(page, photo);
  await expect(
    page.getByRole('button', { name: 'Photo 2' }).locator('img'),
  ).toBeVisible();
  await captureScreen(page, 'service-editor', 'photos');

  await pressControl(page, 'Delete service');
  await expect(getVisibleText(page, 'See all')).toBeVisible();
  await captureScreen(page, 'service-editor', 'has-future-bookings');
  await pressControl(page, 'Keep service');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'service-editor', 'offline');

  await fillField(page, 'Price', '60');
  await pressControl(page, 'Close');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'service-editor', 'discard');
});

test('deleting, and deleted by someone else', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  const { api, shopId } = account;
  const service = await api.createService(shopId, {
    name: 'Balayage',
    priceMinor: 16_000,
    durationMin: 120,
    capacity: 1,
    bufferMin: 0,
    staffIds: [],
  });
  await openDraftShopEditor(page, account, /^Balayage/);
  await pressControl(page, 'Delete service');
  await expect(getVisibleText(page, 'will be deleted')).toBeVisible();
  await captureScreen(page, 'service-editor', 'delete');
  await pressControl(page, 'Keep service');

  await api.deleteService(shopId, service.id);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'This service was deleted')).toBeVisible();
  await captureScreen(page, 'service-editor', 'deleted');
});

test('permission denied', async ({ page, backend }) => {
  await denyCamera(page);
  await launchApp(page, await createSeededShop(backend));
  await openEditor(page, /^Cut and finish/);
  await pressControl(page, 'Upload');
  await pressMenuAction(page, 'Take photo');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'service-editor', 'permission-denied');
});

test('crowded', async ({ page, backend }) => {
  await openDraftShopEditor(page, await createCrowdedShop(backend), /^Express/);
  await expect(getVisibleText(page, 'Upload')).toBeVisible();
  await captureCrowdedScreen(page, 'service-editor');

  await getVisibleText(page, 'Who performs it').scrollIntoViewIfNeeded();
  await captureScreen(page, 'service-editor', 'crowded-staff');
});
