import type { UploadPhotoRequest } from '@dayline/core';
import { expect, type Page } from '@playwright/test';
import { openShopRow, pressControl } from '../app';
import type { Backend } from '../backend';
import { renderSamplePhotos } from './photo-library';
import { createCrowdedShop, createLongName, type ShopAccount } from '../shops';

/** Uploads the next of the seed's drawings for each of `requests`. */
export async function addSamplePhotos(
  { api, shopId }: ShopAccount,
  requests: UploadPhotoRequest[],
): Promise<void> {
  const images = await renderSamplePhotos();
  for (const [index, request] of requests.entries()) {
    const image = new Uint8Array(images[index % images.length] ?? []);
    await api.uploadPhoto(shopId, request, new Blob([image]));
  }
}

export async function openPhotos(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  await openShopRow(page, account, /^Photos/);
}

/** Opens the work photos of 12 staff with 80-character names and 200-character captions. */
export async function openCrowdedPhotos(
  page: Page,
  backend: Backend,
): Promise<void> {
  const account = await createCrowdedShop(backend);
  const { items: staff } = await account.api.listStaff(account.shopId);
  const caption = `${createLongName('Color for')} `.repeat(3).slice(0, 200);
  await addSamplePhotos(
    account,
    staff.map(({ id }) => ({ kind: 'work', targetId: id, caption })),
  );
  await openPhotos(page, account);
  await pressControl(page, 'Work', 'radio');
  await waitForTiles(page, staff.length);
}

/** Waits until the grid shows the images of `photoCount` stored photos. */
export async function waitForTiles(
  page: Page,
  photoCount: number,
): Promise<void> {
  const tiles = page.getByRole('button', {
    name: /^(Cover photo|Photo \d+)/,
  });
  await expect(tiles.locator('img')).toHaveCount(photoCount);
}
