import {
  closeSetupChecklist,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../support/app';
import {
  captureActionMenu,
  captureCrowdedScreen,
  captureScreen,
} from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import {
  chooseFromLibrary,
  renderSamplePhotos,
} from '../support/photo-library';
import { createEmptyShop } from '../support/shops';

/** The `readyState` of a video that is playing. */
const HAVE_ENOUGH_DATA = 4;

let samplePhotos;

test.beforeAll(async () => {
  samplePhotos = await renderSamplePhotos();
});

async function openPhotos(page, backend, photoCount = 0) {
  const account = await createEmptyShop(backend);
  for (let index = 0; index < photoCount; index++) {
    const file = new Blob([samplePhotos[index % samplePhotos.length]]);
    await account.api.uploadPhoto(account.shopId, { kind: 'shop' }, file);
  }
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await openTab(page, 'Shop');
  await pressControl(page, /^Photos/);
  await waitForTiles(page, photoCount);
}

async function waitForTiles(page, photoCount) {
  const tiles = page.getByRole('button', { name: /^(Cover photo|Photo \d+)$/ });
  await expect(tiles.locator('img')).toHaveCount(photoCount);
}

test('with photos', async ({ page, backend }) => {
  await openPhotos(page, backend, 6);
  await captureScreen(page, 'photos', 'default');

  await pressControl(page, 'Photo 2');
  await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
  await captureScreen(page, 'photos', 'viewer');

  await pressControl(page, 'Delete');
  await expect(getVisibleText(page, 'Delete this photo?')).toBeVisible();
  await captureScreen(page, 'photos', 'delete');

  await pressControl(page, 'Keep photo');
  await pressControl(page, 'Close');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'photos', 'offline');
});

test('uploading from the library', async ({ page, backend }) => {
  await openPhotos(page, backend, 5);
  await failRequests(page, 'POST', /photos/);
  await chooseFromLibrary(page, samplePhotos[5]);
  await expect(getVisibleText(page, "Couldn't upload")).toBeVisible();
  await captureScreen(page, 'photos', 'upload-failed');

  await stallRequests(page, 'POST', /photos/);
  await pressControl(page, 'Retry upload');
  await expect(getVisibleText(page, 'Uploading')).toBeVisible();
  await captureScreen(page, 'photos', 'uploading');

  await pressControl(page, 'Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'photos', 'leaving');
});

test('taking the first photo', async ({ page, backend }) => {
  await openPhotos(page, backend);
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
  await captureScreen(page, 'photos', 'empty');

  await captureActionMenu(page, 'photos', 'source-menu', 'Upload');

  await pressControl(page, 'Upload');
  await pressControl(page, 'Take photo');
  await expect(page.locator('video')).toHaveJSProperty(
    'readyState',
    HAVE_ENOUGH_DATA,
  );
  await captureScreen(page, 'photos', 'camera');

  await pressControl(page, 'Shutter');
  await expect(page.getByAltText('The photo you took')).toBeVisible();
  await captureScreen(page, 'photos', 'camera-review');

  await pressControl(page, 'Use photo');
  await waitForTiles(page, 1);
});

test('an unusable file', async ({ page, backend }) => {
  await openPhotos(page, backend, 3);
  await chooseFromLibrary(page, Buffer.from('not an image'));
  await expect(getVisibleText(page, "isn't a photo we can use")).toBeVisible();
  await captureScreen(page, 'photos', 'invalid-file');
});

test('camera permission denied', async ({ page, backend }) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await openPhotos(page, backend);
  await pressControl(page, 'Upload');
  await pressControl(page, 'Take photo');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'photos', 'permission-denied');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /photos/);
  await openPhotos(page, backend);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'photos', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /photos/);
  await openPhotos(page, backend);
  await expect(getVisibleText(page, "Couldn't load your")).toBeVisible();
  await captureScreen(page, 'photos', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openPhotos(page, backend, 29);
  await failRequests(page, 'POST', /photos/);
  await chooseFromLibrary(page, samplePhotos[5]);
  await expect(getVisibleText(page, "Couldn't upload")).toBeVisible();
  await expect(getVisibleText(page, "Couldn't upload")).toBeHidden();
  await captureCrowdedScreen(page, 'photos', 'crowded-upload-failed');

  await page.unrouteAll();
  await pressControl(page, 'Retry upload');
  await waitForTiles(page, 30);
  await getVisibleText(page, '30 of 30').scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, 'photos');
});
