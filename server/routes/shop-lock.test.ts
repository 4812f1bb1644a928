import { expect, it } from 'vitest';
import {
  isShopRoute,
  loadSamples,
  sendSample,
  toRouteCases,
} from '../test/route-samples';
import { runDuringLockWait } from '../test/shop-lock';
import { routes } from '.';

const writeRoutes = routes.filter(
  (route) =>
    route.method !== 'get' &&
    (isShopRoute(route) || route.path.includes('/bookings')),
);

it.each(toRouteCases(writeRoutes))(
  '%s waits for the lock of its shop',
  async (_, route) => {
    const samples = await loadSamples(route);
    const request = sendSample(samples, route);

    // It times out if the request never waits.
    const response = await runDuringLockWait(samples.shop, request);

    expect(response.ok).toBe(true);
  },
);
