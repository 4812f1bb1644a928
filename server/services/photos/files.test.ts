import { expect, it } from 'vitest';
import { createPhoto, getPhotoFile } from '../../test/photos';
import { createEmptyShop } from '../../test/shops';
import { dependencies } from '../../test/test-server';
import { deletePhotoFiles } from './files';

async function createPhotoWithoutFiles(shop) {
  const photo = await createPhoto(shop);
  await deletePhotoFiles(dependencies, [photo]);
  return photo;
}

it('answers not_found for a photo whose file is missing', async () => {
  const shop = await createEmptyShop();
  const photo = await createPhotoWithoutFiles(shop);

  const response = await getPhotoFile(photo.url, shop.owner);

  expect(response.body.code).toBe('not_found');
});

it('deletes a photo whose file is missing', async () => {
  const shop = await createEmptyShop();
  const photo = await createPhotoWithoutFiles(shop);

  expect((await shop.owner.delete(`/photos/${photo.id}`)).status).toBe(204);
});
