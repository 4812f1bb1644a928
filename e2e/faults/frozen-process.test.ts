import { createDeployment } from '@dayline/dev/deployment';
import { withAdvisoryLocks } from '@dayline/server/models/database/locks';
import { getShopLockName } from '@dayline/server/models/shops';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createBookingRequest } from './support/customer-bookings';
import {
  blockBookingWrites,
  sendRequest,
  waitForBlockedQueries,
} from './support/requests';
import { createPublishedShop } from './support/shop';

describe("a process that was frozen until PostgreSQL freed its shop's lock", () => {
  let deployment;
  let server;
  let shop;
  let interruptedOutcome;
  let queuedOutcome;

  function postBooking() {
    return sendRequest(server, {
      path: `/shops/${shop.id}/bookings`,
      token: shop.ownerToken,
      body: createBookingRequest(shop, 0),
    });
  }

  beforeAll(async () => {
    deployment = await createDeployment();
    server = await deployment.startServer();
    shop = await createPublishedShop(deployment, server);
    const unblockWrites = await blockBookingWrites(deployment);
    interruptedOutcome = postBooking();
    await waitForBlockedQueries(deployment, 1);
    queuedOutcome = postBooking();

    server.child.kill('SIGSTOP');
    await unblockWrites();
    await withAdvisoryLocks(
      deployment.database,
      [getShopLockName(shop.id)],
      async () => server.child.kill('SIGCONT'),
    );
  });

  afterAll(() => deployment.remove());

  it('answers the interrupted request with 503', async () => {
    expect(await interruptedOutcome).toBe('503 unavailable');
  });

  it('gives the same start to the next request', async () => {
    expect(await queuedOutcome).toBe('201');
  });

  it('does not take its own delay for an outage', async () => {
    await queuedOutcome;

    expect(server.logLines.join()).not.toContain('database unreachable');
  });
});
