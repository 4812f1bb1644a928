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
import { createSeededShop } from '../../support/shops';

async function openWorkPhotos(page, account) {
  await launchApp(page, account);
  await openTab(page, 'Profile');
  await pressControl(page, /work photos/i);
  await waitForTiles(page, 1);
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
  await captureCrowdedScreen(page, 'work-photos', 'crowded-limit');
});
