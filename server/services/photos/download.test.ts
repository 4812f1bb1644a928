import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createImage } from '../../test/fixtures/images';
import { createPhoto, getPhotoFile } from '../../test/fixtures/photos';
import {
  addMember,
  createEmptyShop,
  createShop,
} from '../../test/fixtures/shops';
import { executeSql } from '../../test/test-server';

async function createShopWithPhoto({ status, visibility }) {
  const shop = await createShop();
  const file = await createImage({ width: 1000 }).jpeg().toBuffer();
  await executeSql('update shops set status = $1, visibility = $2', [
    status,
    visibility,
  ]);
  return { shop, photo: await createPhoto(shop, {}, file) };
}

describe('a photo of a published public shop', () => {
  const state = { status: 'published', visibility: 'public' };

  it.each([
    { field: 'url', width: 1000 },
    { field: 'thumbnailUrl', width: 512 },
  ])('is served to anyone at its $field', async ({ field, width }) => {
    const { photo } = await createShopWithPhoto(state);

    const response = await getPhotoFile(photo[field]);

    expect(await sharp(response.body).metadata()).toMatchObject({
      format: 'jpeg',
      width,
    });
  });

  it('may be embedded by another origin', async () => {
    const { photo } = await createShopWithPhoto(state);

    const { headers } = await getPhotoFile(photo.url);

    expect(headers['cross-origin-resource-policy']).toBe('cross-origin');
  });

  it('stays out of shared caches', async () => {
    const { photo } = await createShopWithPhoto(state);

    const { headers } = await getPhotoFile(photo.url);

    expect(headers['cache-control']).toMatch(/^private,/);
  });

  it('is not found once deleted', async () => {
    const { shop, photo } = await createShopWithPhoto(state);
    await shop.owner.delete(`/photos/${photo.id}`);

    expect((await getPhotoFile(photo.url)).status).toBe(404);
  });
});

describe.each([
  { status: 'draft', visibility: 'public', errorCode: 'not_found' },
  {
    status: 'published',
    visibility: 'private',
    errorCode: 'access_code_required',
  },
  { status: 'suspended', visibility: 'public', errorCode: 'not_found' },
])('a photo of a $status $visibility shop', ({ errorCode, ...state }) => {
  it.each(['url', 'thumbnailUrl'])(
    'is refused to an anonymous caller at its %s',
    async (field) => {
      const { photo } = await createShopWithPhoto(state);

      expect((await getPhotoFile(photo[field])).body.code).toBe(errorCode);
    },
  );

  it('is refused to the owner of another shop', async () => {
    const { photo } = await createShopWithPhoto(state);
    const { owner } = await createEmptyShop();

    expect((await getPhotoFile(photo.url, owner)).body.code).toBe(errorCode);
  });

  it('is served to any member', async () => {
    const { shop, photo } = await createShopWithPhoto(state);
    const member = await addMember(shop, 'staff');

    expect((await getPhotoFile(photo.url, member)).status).toBe(200);
  });
});
