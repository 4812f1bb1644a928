import { describe, expect, it } from 'vitest';
import { readBody, readItems, sendInParallel } from '../../test/client';
import {
  createEmptyShop,
  createWeek,
  setHours,
} from '../../test/fixtures/shops';

const MORNING = { weekday: 1, openMin: 540, closeMin: 720 };
const EVENING = { weekday: 1, openMin: 1080, closeMin: 1440 };

describe('replacing hours', () => {
  it('drops the previous week', async () => {
    const shop = await createEmptyShop();
    await setHours(shop, createWeek(9, 17));

    const { items } = await setHours(shop, [MORNING]);

    expect(items).toMatchObject([MORNING]);
  });

  it('answers with the ranges of the shop and of its staff, as the list does', async () => {
    const shop = await createEmptyShop();
    await setHours(shop, [EVENING], shop.staffId);

    const list = await setHours(shop, [EVENING, MORNING]);

    expect(list.items).toMatchObject([
      { ...MORNING, staffId: null },
      { ...EVENING, staffId: null },
      { ...EVENING, staffId: shop.staffId },
    ]);
    expect(await readBody(shop.owner.get('/hours'))).toEqual(list);
  });

  it('removes only the personal hours for an empty personal week', async () => {
    const shop = await createEmptyShop();
    await setHours(shop, [MORNING]);
    await setHours(shop, [EVENING], shop.staffId);

    const { items } = await setHours(shop, [], shop.staffId);

    expect(items).toMatchObject([{ ...MORNING, staffId: null }]);
  });

  it('leaves the hours of another shop', async () => {
    const otherShop = await createEmptyShop();
    await setHours(otherShop, [MORNING]);

    await setHours(await createEmptyShop(), [EVENING]);

    expect(await readItems(otherShop.owner.get('/hours'))).toMatchObject([
      MORNING,
    ]);
  });

  it('stores one week for parallel requests', async () => {
    const shop = await createEmptyShop();

    await sendInParallel(8, (index) => setHours(shop, createWeek(index, 17)));

    expect(await readItems(shop.owner.get('/hours'))).toHaveLength(7);
  });

  it('refuses ranges that overlap', async () => {
    const shop = await createEmptyShop();
    const ranges = [MORNING, { ...EVENING, openMin: 719 }];

    const response = await shop.owner.put('/hours', { staffId: null, ranges });

    expect(response.body.fieldErrors).toHaveProperty('ranges');
  });
});
