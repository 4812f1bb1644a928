import { describe, expect, it } from 'vitest';
import { createBooking } from '../test/fixtures/bookings';
import { readBody } from '../test/client';
import {
  createSamples,
  isShopRoute,
  readSampleBodies,
} from '../test/route-samples';
import {
  createDayOff,
  createEmptyShop,
  createWeek,
  setHours,
} from '../test/fixtures/shops';
import { routes } from '.';

const readRoutes = routes.filter(
  (route) => isShopRoute(route) && route.method === 'get',
);

/** Gives another shop a row in every table, and a schedule unlike that of the samples. */
async function populateOtherShop() {
  const { shop } = await createSamples();
  await createBooking(shop);
  await createDayOff(shop);
  await setHours(shop, createWeek(14, 18));
  await readBody(shop.owner.patch('/booking-settings', { slotStepMin: 5 }));
  await readBody(shop.owner.patch('', { name: 'Other Shop' }));
}

describe('the data of another shop', () => {
  it('changes no response', async () => {
    const samples = await createSamples();
    const expected = await readSampleBodies(samples, readRoutes);

    await populateOtherShop();

    expect(await readSampleBodies(samples, readRoutes)).toEqual(expected);
  });

  it('completes no setup step', async () => {
    const { owner } = await createEmptyShop();
    const expected = await readBody(owner.get('/setup'));

    await populateOtherShop();

    expect(await readBody(owner.get('/setup'))).toEqual(expected);
  });
});
