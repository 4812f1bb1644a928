import { describe, expect, it } from 'vitest';
import { readBody } from '../test/client';
import { createEmptyShop } from '../test/fixtures/shops';
import { createOtherShop } from '../test/other-shop';
import { createSamples, readSampleBodies } from '../test/route-samples';
import { routes } from '.';

/** They list what a user has at every shop. */
const ACCOUNT_LIST_PATHS = ['/memberships', '/customer/bookings'];

const readRoutes = routes.filter(
  ({ method, path }) => method === 'get' && !ACCOUNT_LIST_PATHS.includes(path),
);

describe('the data of another shop', () => {
  it('changes no response', async () => {
    const samples = await createSamples();
    const expected = await readSampleBodies(samples, readRoutes);

    await createOtherShop(samples);

    expect(await readSampleBodies(samples, readRoutes)).toEqual(expected);
  });

  it('completes no setup step', async () => {
    const { owner } = await createEmptyShop();
    const expected = await readBody(owner.get('/setup'));

    await createSamples();

    expect(await readBody(owner.get('/setup'))).toEqual(expected);
  });
});
