import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  readIds,
  readItems,
  sendInParallel,
} from '../../test/client';
import {
  createImage,
  createTruncatedFile,
  SVG_FILE,
} from '../../test/fixtures/images';
import {
  createPhoto,
  getPhotoFile,
  postPhoto,
} from '../../test/fixtures/photos';
import { createEmptyShop, createShop } from '../../test/fixtures/shops';
import { listPhotoFiles } from '../../test/test-server';

const FILES_PER_PHOTO = 2;

describe('uploading a photo', () => {
  it('stores its fields and dimensions', async () => {
    const shop = await createShop();
    const fields = {
      kind: 'service',
      targetId: shop.serviceId,
      caption: 'Carré ✂️',
    };

    expect(await createPhoto(shop, fields)).toMatchObject({
      ...fields,
      width: 80,
      height: 60,
    });
  });

  it('appends it to the list of its kind', async () => {
    const shop = await createEmptyShop();
    const first = await createPhoto(shop, { kind: 'work' });
    await createPhoto(shop, { kind: 'shop' });
    const second = await createPhoto(shop, { kind: 'work' });

    expect(
      await readItems(shop.owner.get('/photos', { kind: 'work' })),
    ).toMatchObject([
      { id: first.id, sortOrder: 0 },
      { id: second.id, sortOrder: 1 },
    ]);
  });

  it('needs the file part', async () => {
    const { owner } = await createEmptyShop();

    const response = await owner.post('/photos').field({ kind: 'shop' });

    expect(response.body.fieldErrors).toHaveProperty('file');
  });

  it.each([
    ['a text file named .jpg', async () => Buffer.from('not an image')],
    ['an SVG', async () => SVG_FILE],
    ['a truncated JPEG', () => createTruncatedFile('jpeg')],
  ])('refuses %s and leaves no file', async (_, createFile) => {
    const { owner } = await createEmptyShop();

    const response = await postPhoto(owner, {}, await createFile());

    expect(response.body.code).toBe('invalid_file');
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('leaves no file for a target of the wrong kind', async () => {
    const { owner, staffId } = await createEmptyShop();

    const response = await postPhoto(owner, {
      kind: 'service',
      targetId: staffId,
    });

    expect(response.body.code).toBe('not_found');
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('keeps only the first files when its clientId repeats', async () => {
    const shop = await createEmptyShop();
    await createPhoto(shop, { clientId: 'upload-1' });
    const filesBefore = await listPhotoFiles();

    await createPhoto(shop, { clientId: 'upload-1' });

    expect(await listPhotoFiles()).toEqual(filesBefore);
  });
});

describe.each(['url', 'thumbnailUrl'])(
  'the %s of a sideways phone photo',
  (urlField) => {
    async function readServedMetadata() {
      const shop = await createEmptyShop();
      const file = await createImage({ width: 80, height: 60 })
        .withMetadata({ orientation: 6 })
        .withExifMerge({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 43/1 0/1' },
        })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
        .jpeg()
        .toBuffer();
      const photo = await createPhoto(shop, {}, file);
      const { body } = await getPhotoFile(photo[urlField], shop.owner);
      return sharp(body).metadata();
    }

    it('is upright', async () => {
      expect(await readServedMetadata()).toMatchObject({
        width: 60,
        height: 80,
      });
    });

    it('has no metadata', async () => {
      const { exif, xmp, icc } = await readServedMetadata();

      expect({ exif, xmp, icc }).toEqual({});
    });
  },
);

describe('the photoId of a staff member', () => {
  it('is set by their first staff photo only', async () => {
    const shop = await createEmptyShop();
    const targetId = shop.staffId;

    await createPhoto(shop, { kind: 'work', targetId });
    const firstPhoto = await createPhoto(shop, { kind: 'staff', targetId });
    await createPhoto(shop, { kind: 'staff', targetId });

    expect(await readItems(shop.owner.get('/staff'))).toMatchObject([
      { photoId: firstPhoto.id },
    ]);
  });
});

describe('the limit of 30 photos', () => {
  it('holds for parallel uploads, rows and files alike', async () => {
    const { owner } = await createEmptyShop();

    const responses = await sendInParallel(35, () => postPhoto(owner));

    expect(countStatuses(responses)).toEqual({ 201: 30, 422: 5 });
    expect(await listPhotoFiles()).toHaveLength(30 * FILES_PER_PHOTO);
  });

  it('applies to each kind separately', async () => {
    const { owner } = await createEmptyShop();
    await sendInParallel(30, () => postPhoto(owner, { kind: 'shop' }));

    const sameKind = await postPhoto(owner, { kind: 'shop' });
    const otherKind = await postPhoto(owner, { kind: 'work' });

    expect(sameKind.body.code).toBe('photo_limit_reached');
    expect(otherKind.status).toBe(201);
  });
});

describe('deleting a photo', () => {
  it('deletes its row and its files', async () => {
    const shop = await createEmptyShop();
    const photo = await createPhoto(shop);

    await shop.owner.delete(`/photos/${photo.id}`);

    expect(await readIds(shop.owner.get('/photos'))).toEqual([]);
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('clears the photoId of the staff member who used it', async () => {
    const shop = await createEmptyShop();
    const photo = await createPhoto(shop, {
      kind: 'staff',
      targetId: shop.staffId,
    });
    await shop.owner
      .patch(`/staff/${shop.staffId}`, { photoId: photo.id })
      .expect(200);

    await shop.owner.delete(`/photos/${photo.id}`);

    expect(await readItems(shop.owner.get('/staff'))).toMatchObject([
      { photoId: null },
    ]);
  });
});
