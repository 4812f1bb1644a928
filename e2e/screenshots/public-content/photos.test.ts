import {
  getVisibleText,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import {
  captureActionMenu,
  captureCrowdedScreen,
  captureScreen,
} from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  chooseFromLibrary,
  denyCamera,
  renderSamplePhotos,
} from '../../support/features/photo-library';
import {
  addSamplePhotos,
  openCrowdedPhotos,
  openPhotos,
  waitForTiles,
} from '../../support/features/photos';
import { createEmptyShop, createSeededShop } from '../../support/shops';

/** The `readyState` of a video that is playing. */
const HAVE_ENOUGH_DATA = 4;

const LABEL_BY_KIND = { service: 'Services', staff: 'Staff', work: 'Work' };
const SLOW_UPLOAD_BYTES_PER_SECOND = 5000;
const UNLIMITED_THROUGHPUT = -1;

let samplePhotos;

test.beforeAll(async () => {
  samplePhotos = await renderSamplePhotos();
});

async function openShopPhotos(page, backend, photoCount = 0) {
  const account = await createEmptyShop(backend);
  await addSamplePhotos(account, Array(photoCount).fill({ kind: 'shop' }));
  await openPhotos(page, account);
  await waitForTiles(page, photoCount);
}

/** Returns the function that restores the full speed. */
async function throttleUploads(page) {
  const devTools = await page.context().newCDPSession(page);
  const setThroughput = (uploadThroughput) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: UNLIMITED_THROUGHPUT,
      uploadThroughput,
    });
  await devTools.send('Network.enable');
  await setThroughput(SLOW_UPLOAD_BYTES_PER_SECOND);
  return () => setThroughput(UNLIMITED_THROUGHPUT);
}

/** Runs in the page. Replaces the test pattern of Chromium's fake camera with a still image. */
function stubCameraStream(jpegBase64) {
  navigator.mediaDevices.getUserMedia = async () => {
    const image = new Image();
    image.src = `data:image/jpeg;base64,${jpegBase64}`;
    await image.decode();
    const canvas = document.createElement('canvas');
    canvas.width = image.width;
    canvas.height = image.height;
    // The stream has a new frame only after a draw.
    function drawFrame() {
      canvas.getContext('2d').drawImage(image, 0, 0);
      requestAnimationFrame(drawFrame);
    }
    drawFrame();
    return canvas.captureStream(5);
  };
}

test('with photos', async ({ page, backend }) => {
  await openShopPhotos(page, backend, 6);
  await captureScreen(page, 'photos', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'photos', 'offline');
});

test('each kind', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  await openPhotos(page, account);

  for (const [kind, label] of Object.entries(LABEL_BY_KIND)) {
    await pressControl(page, label, 'radio');
    const { items: photos } = await api.listPhotos(shopId, { kind });
    await waitForTiles(page, photos.length);
    await captureScreen(page, 'photos', kind);

    await pressControl(page, 'Upload');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'photos', `${kind}-target`);
    await pressControl(page, 'Close');
  }
});

test('empty kinds', async ({ page, backend }) => {
  await openShopPhotos(page, backend);
  for (const [kind, label] of Object.entries(LABEL_BY_KIND)) {
    await pressControl(page, label, 'radio');
    await expect(getVisibleText(page, /^No .* yet$/)).toBeVisible();
    await captureScreen(page, 'photos', `${kind}-empty`);
  }
});

test('uploading from the library', async ({ page, backend }) => {
  await openShopPhotos(page, backend, 4);
  await failRequests(page, 'POST', /photos/);
  await chooseFromLibrary(page, ...samplePhotos.slice(5, 8));
  await expect(getVisibleText(page, "Couldn't upload")).toBeVisible();
  await captureScreen(page, 'photos', 'save-failed');

  await pressControl(page, 'Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'photos', 'discard');

  await pressControl(page, 'Stay here');
  await page.unrouteAll();
  const restoreSpeed = await throttleUploads(page);
  await pressControl(page, 'Retry upload');
  await expect(getVisibleText(page, /^[3-9]\d%$/)).toBeVisible();
  await captureScreen(page, 'photos', 'saving');

  await restoreSpeed();
  await waitForTiles(page, 7);
});

test('taking the first photo', async ({ page, backend }) => {
  await page.addInitScript(
    stubCameraStream,
    samplePhotos[0].toString('base64'),
  );
  await openShopPhotos(page, backend);
  await expect(getVisibleText(page, 'No shop photos yet')).toBeVisible();
  await captureScreen(page, 'photos', 'empty');

  await captureActionMenu(page, 'photos', 'source-menu', 'Upload');

  await pressControl(page, 'Upload');
  await pressMenuAction(page, 'Take photo');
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
  await openShopPhotos(page, backend, 3);
  await chooseFromLibrary(page, Buffer.from('not an image'));
  await expect(getVisibleText(page, "isn't a photo we can use")).toBeVisible();
  await captureScreen(page, 'photos', 'invalid');
});

test('camera permission denied', async ({ page, backend }) => {
  await denyCamera(page);
  await openShopPhotos(page, backend);
  await pressControl(page, 'Upload');
  await pressMenuAction(page, 'Take photo');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'photos', 'permission-denied');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /photos/);
  await openShopPhotos(page, backend);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'photos', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /photos/);
  await openShopPhotos(page, backend);
  await expect(getVisibleText(page, "Couldn't load your")).toBeVisible();
  await captureScreen(page, 'photos', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openShopPhotos(page, backend, 29);
  await failRequests(page, 'POST', /photos/);
  await chooseFromLibrary(page, samplePhotos[5]);
  await expect(getVisibleText(page, "Couldn't upload")).toBeVisible();
  await expect(getVisibleText(page, "Couldn't upload")).toBeHidden();
  await captureCrowdedScreen(page, 'photos', 'crowded-save-failed');

  await page.unrouteAll();
  await pressControl(page, 'Retry upload');
  await waitForTiles(page, 30);
  await getVisibleText(page, '30 of 30').scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, 'photos');
});

test('crowded names', async ({ page, backend }) => {
  await openCrowdedPhotos(page, backend);
  await captureCrowdedScreen(page, 'photos', 'crowded-work');

  await pressControl(page, 'Upload');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureCrowdedScreen(page, 'photos', 'crowded-target');
});
