import { describe, expect, it } from 'vitest';
import { readBody, readIds, readItems } from '../../test/client';
import { createPhoto } from '../../test/fixtures/photos';
import { createEmptyShop } from '../../test/fixtures/shops';

async function createPhotoIds(shop, kinds) {
  const ids = [];
  for (const kind of kinds) ids.push((await createPhoto(shop, { kind })).id);
  return ids;
}

describe('editing a photo', () => {
  it.each([
    ['replaces', { caption: ' Carré ✂️ ' }, 'Carré ✂️'],
    ['clears', { caption: '' }, ''],
    ['keeps', {}, 'The lounge'],
  ])('%s the caption for %j', async (_, changes, expected) => {
    const shop = await createEmptyShop();
    const photo = await createPhoto(shop, { caption: 'The lounge' });

    await readBody(shop.owner.patch(`/photos/${photo.id}`, changes));

    expect(await readItems(shop.owner.get('/photos'))).toEqual([
      { ...photo, caption: expected },
    ]);
  });

  it('refuses a caption of 201 characters', async () => {
    const shop = await createEmptyShop();
    const photo = await createPhoto(shop);

    const response = await shop.owner.patch(`/photos/${photo.id}`, {
      caption: 'a'.repeat(201),
    });

    expect(response.body.fieldErrors).toHaveProperty('caption');
  });
});

describe('reordering photos', () => {
  it('answers with their kind in the new order', async () => {
    const shop = await createEmptyShop();
    const [first, second] = await createPhotoIds(shop, [
      'work',
      'work',
      'shop',
    ]);

    const photos = await readItems(
      shop.owner.put('/photos/order', { ids: [second, first] }),
    );

    expect(photos).toMatchObject([
      { id: second, sortOrder: 0 },
      { id: first, sortOrder: 1 },
    ]);
  });

  it('leaves a photo that ids omits at its index', async () => {
    const shop = await createEmptyShop();
    const [first, second, third] = await createPhotoIds(shop, [
      'shop',
      'shop',
      'shop',
    ]);

    await shop.owner.put('/photos/order', { ids: [third, first] });

    expect(await readIds(shop.owner.get('/photos'))).toEqual([
      third,
      second,
      first,
    ]);
  });

  it('orders ids of several kinds within each kind', async () => {
    const shop = await createEmptyShop();
    const shopIds = await createPhotoIds(shop, ['shop', 'shop']);
    const workIds = await createPhotoIds(shop, ['work', 'work']);
    const ids = [...shopIds, ...workIds].toReversed();

    const photos = await readItems(shop.owner.put('/photos/order', { ids }));

    expect(photos).toMatchObject([
      { id: shopIds[1], sortOrder: 0 },
      { id: shopIds[0], sortOrder: 1 },
      { id: workIds[1], sortOrder: 0 },
      { id: workIds[0], sortOrder: 1 },
    ]);
  });

  it("answers 404 for another shop's photo and moves nothing", async () => {
    const shop = await createEmptyShop();
    const [first, second] = await createPhotoIds(shop, ['shop', 'shop']);
    const foreignPhoto = await createPhoto(await createEmptyShop());

    const response = await shop.owner.put('/photos/order', {
      ids: [second, first, foreignPhoto.id],
    });

    expect(response.status).toBe(404);
    expect(await readIds(shop.owner.get('/photos'))).toEqual([first, second]);
  });
});
