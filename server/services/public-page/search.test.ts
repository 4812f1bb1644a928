import { describe, expect, it } from 'vitest';
import { createClient, readBody, readIds, readItems } from '../../test/client';
import { readPageIds } from '../../test/paging';
import { createPhoto } from '../../test/fixtures/photos';
import {
  createPrivateShop,
  createPublishedShop,
} from '../../test/fixtures/public-page';
import { createReview } from '../../test/fixtures/reviews';
import {
  createShop,
  createStaffMember,
  suspendShop,
} from '../../test/fixtures/shops';
import { editService } from '../../test/fixtures/customer-bookings';

function searchShops(query) {
  return createClient().get('/public/shops', query);
}

function setTeacher(shop, staffId) {
  return editService(shop, {
    startTimes: [{ staffId, weekday: 1, startMin: 600 }],
  });
}

describe('GET /public/shops', () => {
  it.each([{}, { q: 'Studio' }, { q: 'Haircut' }])(
    'lists no private, draft or suspended shop for %o',
    async (query) => {
      const shop = await createPublishedShop();
      await createPrivateShop();
      await createShop();
      await suspendShop(await createPublishedShop());

      expect(await readIds(searchShops(query))).toEqual([shop.id]);
    },
  );

  it('filters by category', async () => {
    await createPublishedShop();
    const shop = await createPublishedShop({ category: 'wellness' });

    expect(await readIds(searchShops({ category: 'wellness' }))).toEqual([
      shop.id,
    ]);
  });

  it('continues each page at its nextCursor', async () => {
    const first = await createPublishedShop();
    const second = await createPublishedShop();
    const third = await createPublishedShop();

    const pages = await readPageIds(createClient(), '/public/shops', {
      limit: 2,
    });

    expect(pages).toEqual([[first.id, second.id], [third.id]]);
  });

  it('rates each shop by its own visible reviews', async () => {
    const shop = await createPublishedShop();
    await createReview(shop, { rating: 4 });
    await createReview(shop, { rating: 1, hidden: true });
    await createPublishedShop();

    expect(await readItems(searchShops())).toMatchObject([
      { rating: { average: 4, count: 1 } },
      { rating: { average: null, count: 0 } },
    ]);
  });

  it('gives the first shop photo as the cover', async () => {
    const shop = await createPublishedShop();
    const { id, url } = await createPhoto(shop);
    await readBody(
      shop.owner.put('/photos/order', { ids: [id, shop.photo.id] }),
    );

    expect(await readItems(searchShops())).toMatchObject([{ cover: { url } }]);
  });

  it('gives no cover to a shop that has only a work photo', async () => {
    const shop = await createPublishedShop();
    await createPhoto(shop, { kind: 'work' });
    await readBody(shop.owner.delete(`/photos/${shop.photo.id}`));

    expect(await readItems(searchShops())).toMatchObject([{ cover: null }]);
  });
});

describe('the q of GET /public/shops', () => {
  it.each([
    ['BEAUTE', { name: 'La Beauté' }],
    ['béauté', { name: 'La Beaute' }],
    ["zoe's", { name: 'Zoë’s Nails' }],
    ['konigstrasse', { addressText: 'Königstraße 4' }],
    ['%', { name: '100% Hair' }],
    ['％', { name: '100% Hair' }],
    ['_', { name: 'hair_lab' }],
    ['\\', { name: 'Cut\\Color' }],
  ])('%s finds only the shop with %o', async (q, fields) => {
    await createPublishedShop();
    const shop = await createPublishedShop(fields);

    expect(await readIds(searchShops({ q }))).toEqual([shop.id]);
  });

  it('finds only the shop that has the service', async () => {
    await createPublishedShop();
    const { id, owner, serviceId } = await createPublishedShop();
    await owner.patch(`/services/${serviceId}`, { name: 'Épilation' });

    expect(await readIds(searchShops({ q: 'epil' }))).toEqual([id]);
  });

  it('matches a class that has an active teacher', async () => {
    const shop = await createPublishedShop();
    await setTeacher(shop, shop.staffId);

    expect(await readIds(searchShops({ q: 'Haircut' }))).toEqual([shop.id]);
  });

  it.each([
    [
      'is inactive',
      ({ owner, serviceId }) =>
        owner.patch(`/services/${serviceId}`, { active: false }),
    ],
    [
      'is deleted',
      ({ owner, serviceId }) => owner.delete(`/services/${serviceId}`),
    ],
    [
      'has no active staff',
      ({ owner, staffId }) =>
        owner.patch(`/staff/${staffId}`, { active: false }),
    ],
    [
      'has no active teacher',
      async (shop) => {
        const { id: staffId } = await createStaffMember(shop);
        await setTeacher(shop, staffId);
        return shop.owner.patch(`/staff/${staffId}`, { active: false });
      },
    ],
  ])('does not match a service that %s', async (_, hideService) => {
    await readBody(hideService(await createPublishedShop()));

    expect(await readIds(searchShops({ q: 'Haircut' }))).toEqual([]);
  });
});
