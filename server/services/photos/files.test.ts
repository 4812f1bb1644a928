import { describe, expect, it, vi } from 'vitest';
import { createClient, readBody, readIds } from '../../test/client';
import { startDatabaseProxy } from '../../test/database-proxy';
import {
  createPhoto,
  getPhotoFile,
  postPhoto,
} from '../../test/fixtures/photos';
import { createEmptyShop } from '../../test/fixtures/shops';
import {
  dependencies,
  listPhotoFiles,
  startSecondServer,
} from '../../test/test-server';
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

it('keeps the files of an upload whose COMMIT gets no response', async () => {
  const shop = await createEmptyShop();
  const proxy = await startDatabaseProxy();
  const client = createClient({
    url: await startSecondServer({ databaseUrl: proxy.url }),
    token: shop.owner.token,
    basePath: `/shops/${shop.id}`,
  });
  proxy.resetConnections(/\bcommit\b/);
  await postPhoto(client, { clientId: 'draft-1' }).expect(503);

  const photo = await readBody(
    postPhoto(shop.owner, { clientId: 'draft-1' }).expect(200),
  );

  expect((await getPhotoFile(photo.url, shop.owner)).status).toBe(200);
});

describe.each([1, 2])(
  'an upload that fills the disk with file %i of 2',
  (fileNumber) => {
    async function uploadToFullDisk() {
      const { owner } = await createEmptyShop();
      const { writeObject } = dependencies.photoStorage;
      const spy = vi.spyOn(dependencies.photoStorage, 'writeObject');
      spy.mockImplementation(async (objectKey, content) => {
        await writeObject(objectKey, content);
        if (spy.mock.calls.length === fileNumber) throw new Error('ENOSPC');
      });
      await postPhoto(owner);
      return owner;
    }

    it('stores no row', async () => {
      const owner = await uploadToFullDisk();

      expect(await readIds(owner.get('/photos'))).toEqual([]);
    });

    it('leaves no file', async () => {
      await uploadToFullDisk();

      expect(await listPhotoFiles()).toEqual([]);
    });
  },
);
