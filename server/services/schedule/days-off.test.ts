import { describe, expect, it } from 'vitest';
import { readItems } from '../../test/client';
import {
  createDayOff,
  createEmptyShop,
  DAY_OFF_FIELDS,
} from '../../test/fixtures/shops';
import { TODAY, TOMORROW } from '../../test/time';

describe('a day off', () => {
  it('belongs to the whole shop by default', async () => {
    const dayOff = await createDayOff(await createEmptyShop());

    expect(dayOff).toMatchObject({ ...DAY_OFF_FIELDS, staffId: null });
  });

  it('is listed by its start date', async () => {
    const shop = await createEmptyShop();
    const later = await createDayOff(shop, { startDate: TOMORROW });
    const earlier = await createDayOff(shop, { startDate: TODAY });

    expect(await readItems(shop.owner.get('/days-off'))).toEqual([
      earlier,
      later,
    ]);
  });

  it('keeps the fields that an edit omits', async () => {
    const shop = await createEmptyShop();
    const dayOff = await createDayOff(shop, { staffId: shop.staffId });

    const response = await shop.owner.patch(`/days-off/${dayOff.id}`, {
      startDate: TODAY,
    });

    expect(response.body).toEqual({ ...dayOff, startDate: TODAY });
  });

  it('cannot be edited to end before its stored start', async () => {
    const shop = await createEmptyShop();
    const dayOff = await createDayOff(shop, { startDate: TOMORROW });

    const response = await shop.owner.patch(`/days-off/${dayOff.id}`, {
      endDate: TODAY,
    });

    expect(response.body.fieldErrors).toHaveProperty('endDate');
  });

  it('is deleted without the others', async () => {
    const shop = await createEmptyShop();
    const dayOff = await createDayOff(shop);
    const otherDayOff = await createDayOff(shop);

    await shop.owner.delete(`/days-off/${dayOff.id}`);

    expect(await readItems(shop.owner.get('/days-off'))).toEqual([otherDayOff]);
  });
});
