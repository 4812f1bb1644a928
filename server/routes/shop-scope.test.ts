import { describe, expect, it } from 'vitest';
import { createBooking, getSlots } from '../test/bookings';
import { readBody } from '../test/client';
import { createPhoto } from '../test/photos';
import {
  createDayOff,
  createShop,
  createStaffMember,
  createWeek,
  setHours,
} from '../test/shops';

/** Gives another shop a row in every table, each unlike those of `createShop`. */
async function populateOtherShop() {
  const shop = await createShop({ name: 'Massage' });
  await createStaffMember(shop);
  await createPhoto(shop);
  await createBooking(shop);
  await createDayOff(shop);
  await setHours(shop, createWeek(14, 18));
  await readBody(shop.owner.patch('/booking-settings', { slotStepMin: 5 }));
  await readBody(shop.owner.patch('', { name: 'Other Shop' }));
}

describe('the data of another shop', () => {
  it.each([
    '',
    '/setup',
    '/services',
    '/staff',
    '/hours',
    '/days-off',
    '/booking-settings',
    '/bookings',
    '/booking-conflicts',
    '/photos',
  ])('does not change GET /shops/:shopId%s', async (path) => {
    const { owner } = await createShop();
    const expected = await readBody(owner.get(path));

    await populateOtherShop();

    expect(await readBody(owner.get(path))).toEqual(expected);
  });

  it('does not change the slots', async () => {
    const shop = await createShop();
    const expected = await readBody(getSlots(shop));

    await populateOtherShop();

    expect(await readBody(getSlots(shop))).toEqual(expected);
  });
});
