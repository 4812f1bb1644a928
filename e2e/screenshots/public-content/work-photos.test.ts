import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../../support/app';
import { signIn } from '../../support/backend';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { dragRow, dropRow } from '../../support/drag';
import { expect, test } from '../../support/fixtures';
import {
  chooseFromLibrary,
  renderSamplePhotos,
} from '../../support/features/photo-library';
import { addSamplePhotos, waitForTiles } from '../../support/features/photos';
import { failRequests, stallRequests } from '../../support/network';
import { createSeededShop } from '../../support/shops';

const PHOTO_LIST_PATH = /\/photos$/;

async function openWorkPhotos(page, account, photoCount = 1) {
  await launchApp(page, account);
  await openTab(page, 'Profile');
  await pressControl(page, /work photos/i);
  await waitForTiles(page, photoCount);
}

test('uploading and reordering with the staff role', async ({
  page,
  backend,
}) => {
  const samplePhotos = await renderSamplePhotos();
  await openWorkPhotos(
    page,
    await createSeededShop(backend, TEST_LOGINS.staff),
  );
  await chooseFromLibrary(page, ...samplePhotos.slice(5, 7));
  await waitForTiles(page, 3);

  await pressControl(page, 'Reorder');
  await dragRow(page, 'Photo 2', 'Mid skin fade');
  await dropRow(page);
  await pressControl(page, 'Back');
  await expect(page.getByLabel('Photo 2, Mid skin fade')).toBeVisible();
  await captureScreen(page, 'work-photos', 'default');

  await failRequests(page, 'POST', /photos/);
  await chooseFromLibrary(page, samplePhotos[4]);
  await expect(getVisibleText(page, "Couldn't upload")).toBeVisible();
  await captureScreen(page, 'work-photos', 'save-failed');

  await stallRequests(page, 'POST', /photos/);
  await pressControl(page, 'Retry upload');
  await expect(page.getByLabel('Uploading photo')).toBeVisible();
  await captureScreen(page, 'work-photos', 'saving');
});

test('offline', async ({ page, backend }) => {
  await openWorkPhotos(
    page,
    await createSeededShop(backend, TEST_LOGINS.staff),
  );
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'work-photos', 'offline');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', PHOTO_LIST_PATH);
  await openWorkPhotos(
    page,
    await createSeededShop(backend, TEST_LOGINS.staff),
    0,
  );
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'work-photos', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', PHOTO_LIST_PATH);
  await openWorkPhotos(
    page,
    await createSeededShop(backend, TEST_LOGINS.staff),
    0,
  );
  await expect(getVisibleText(page, "Couldn't load your")).toBeVisible();
  await captureScreen(page, 'work-photos', 'load-failed');
});

test('empty', async ({ page, backend }) => {
  await openWorkPhotos(
    page,
    await createSeededShop(backend, TEST_LOGINS.staff),
  );
  await pressControl(page, /^Photo 1/);
  await pressControl(page, 'Delete');
  await pressControl(page, 'Delete photo');
  await expect(getVisibleText(page, 'No work photos yet')).toBeVisible();
  await captureScreen(page, 'work-photos', 'empty');
});

test("at the team's limit", async ({ page, backend }) => {
  const account = await createSeededShop(backend, TEST_LOGINS.staff);
  const { shopId } = account;
  const owner = await signIn(backend, TEST_LOGINS.owner);
  const { items } = await owner.api.listPhotos(shopId, { kind: 'work' });
  await addSamplePhotos(
    { ...owner, shopId },
    Array(30 - items.length).fill({ kind: 'work' }),
  );
  await openWorkPhotos(page, account);
  await captureCrowdedScreen(page, 'work-photos');
});
