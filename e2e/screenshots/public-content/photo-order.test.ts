import { getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { dragRow, dropRow } from '../../support/drag';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import { openCrowdedPhotos, openPhotos } from '../../support/features/photos';
import { createSeededShop } from '../../support/shops';

test('dragging', async ({ page, backend }) => {
  await openPhotos(page, await createSeededShop(backend));
  await pressControl(page, 'Reorder');
  await expect(page.getByLabel('Reorder The lounge')).toBeVisible();
  await captureScreen(page, 'photo-order', 'default');

  await dragRow(page, 'The lounge', 'Our yellow door');
  await captureScreen(page, 'photo-order', 'dragging');

  await failRequests(page, 'PUT', /photos/);
  await dropRow(page);
  await expect(getVisibleText(page, "Couldn't save")).toBeVisible();
  await captureScreen(page, 'photo-order', 'save-failed');
});

test('offline', async ({ page, backend }) => {
  await openPhotos(page, await createSeededShop(backend));
  await pressControl(page, 'Work', 'radio');
  await pressControl(page, 'Reorder');
  await expect(page.getByLabel('Reorder Mid skin fade')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'photo-order', 'offline');
});

test('after a colleague deletes the photos', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  await openPhotos(page, account);
  await pressControl(page, 'Reorder');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  const { items: photos } = await api.listPhotos(shopId, { kind: 'shop' });
  for (const { id } of photos) await api.deletePhoto(shopId, id);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'No photos to reorder')).toBeVisible();
  await captureScreen(page, 'photo-order', 'empty');
});

test('crowded', async ({ page, backend }) => {
  await openCrowdedPhotos(page, backend);
  await pressControl(page, 'Reorder');
  await expect(getVisibleText(page, 'Drag to set')).toBeVisible();
  await captureCrowdedScreen(page, 'photo-order');
});
