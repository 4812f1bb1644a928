import { setTimeout } from 'node:timers/promises';
import { insertAccount } from '@dayline/dev/accounts';
import { createDeployment } from '@dayline/dev/deployment';
import { stopServerProcess } from '@dayline/dev/server-process';
import { startTcpProxy } from '@dayline/server/test/tcp-proxy';
import { afterAll, beforeAll, describe, it, vi } from 'vitest';
import {
  bookAsNewCustomer,
  createBookingRequest,
} from './support/customer-bookings';
import { connectLiveClient } from './support/live-client';
import {
  listRecipients,
  WAIT_OPTIONS,
  waitForDueJobs,
} from './support/notifications';
import {
  blockBookingWrites,
  countOutcomes,
  sendRequest,
  waitForBlockedQueries,
} from './support/requests';
import { createApi, createPublishedShop, toStartAt } from './support/shop';

/** The size of the fault, not a wait for a result: it outlasts the job heartbeats' timeout. */
const OUTAGE_DURATION_MS = 10_000;
const WRITE_COUNT = 20;
const READ_COUNT = 200;

describe.concurrent.each([
  ['resets connections', (proxy) => proxy.resetConnections()],
  ['discards traffic', (proxy) => proxy.discardTraffic()],
])('a process whose network to PostgreSQL %s for 10 s', (_, startOutage) => {
  let deployment;
  let proxy;
  let server;
  let unaffectedServer;
  let shop;
  let booking;
  let customerApi;
  let customerClient;
  let ownerClient;
  let writes;
  let writeOutcomes;
  let readOutcomes;
  let refetchedBooking;

  function getThread({ chat }) {
    return chat.getThread(shop.id, booking.conversationId);
  }

  function listMessageTexts(client) {
    return getThread(client)
      .store.getState()
      .messages.map(({ text }) => text);
  }

  async function startProcesses() {
    deployment = await createDeployment();
    proxy = await startTcpProxy(deployment.databaseUrl);
    [server, unaffectedServer] = await Promise.all([
      deployment.startServer({ DATABASE_URL: proxy.url }),
      deployment.startServer(),
    ]);
    shop = await createPublishedShop(deployment, server);
  }

  async function openConversation() {
    const { token } = await insertAccount(deployment.database);
    customerApi = createApi(server, token);
    booking = await customerApi.createCustomerBooking(
      shop,
      createBookingRequest(shop, 0),
    );
    customerClient = await connectLiveClient(server, token, 'customer');
    ownerClient = await connectLiveClient(
      unaffectedServer,
      shop.ownerToken,
      'shop',
    );
    // As both apps do.
    customerClient.connection.subscribe(({ type }) => {
      if (type !== 'connected') return;
      refetchedBooking = customerApi.getCustomerBooking(booking.id);
    });
    const thread = getThread(customerClient);
    thread.startViewing();
    await vi.waitUntil(() => thread.store.getState().isLoaded, WAIT_OPTIONS);
    await waitForDueJobs(deployment);
  }

  function sendRequests(requests) {
    return Promise.all(requests.map((request) => sendRequest(server, request)));
  }

  /** Starts the outage while one write holds the shop's lock and the others queue for it. */
  async function interruptWrites() {
    writes = Array.from({ length: WRITE_COUNT }, (_, index) => ({
      path: `/shops/${shop.id}/bookings`,
      token: shop.ownerToken,
      body: createBookingRequest(shop, index + 1),
    }));
    const unblockWrites = await blockBookingWrites(deployment);
    writeOutcomes = sendRequests(writes);
    await waitForBlockedQueries(deployment, 1);
    startOutage(proxy);
    await unblockWrites();
  }

  async function useAffectedProcess() {
    getThread(customerClient).outbox.sendMessage({ text: 'Running late' });
    readOutcomes = await sendRequests(
      Array(READ_COUNT).fill({ path: '/health' }),
    );
    await writeOutcomes;
    await vi.waitUntil(
      () => !customerClient.connection.isConnected,
      WAIT_OPTIONS,
    );
  }

  async function useUnaffectedProcess() {
    getThread(ownerClient).outbox.sendMessage({ text: 'Is 3 PM fine?' });
    // It needs the shop's lock, which the interrupted write took.
    await sendRequest(unaffectedServer, {
      path: `/shops/${shop.id}/bookings/${booking.id}/reschedule`,
      token: shop.ownerToken,
      body: { startAt: toStartAt('15:00') },
    });
    await vi.waitUntil(
      () => listMessageTexts(ownerClient).length > 0,
      WAIT_OPTIONS,
    );
    await waitForDueJobs(deployment);
    // Later jobs can then run only in the affected process.
    await stopServerProcess(unaffectedServer, 'SIGTERM');
  }

  beforeAll(async () => {
    await startProcesses();
    await openConversation();
    await interruptWrites();
    await Promise.all([
      setTimeout(OUTAGE_DURATION_MS),
      useAffectedProcess(),
      useUnaffectedProcess(),
    ]);
    proxy.restore();
    await vi.waitUntil(
      () => customerClient.connection.isConnected,
      WAIT_OPTIONS,
    );
  });

  afterAll(async () => {
    customerClient?.connection.disconnect();
    ownerClient?.connection.disconnect();
    await proxy.close();
    await deployment.remove();
  });

  it('answers the writes in flight with 503 before the outage ends', async ({
    expect,
  }) => {
    expect(countOutcomes(await writeOutcomes)).toEqual({
      '503 unavailable': WRITE_COUNT,
    });
  });

  it('answers a queue of new requests with 503 before the outage ends', ({
    expect,
  }) => {
    expect(countOutcomes(readOutcomes)).toEqual({
      '503 unavailable': READ_COUNT,
    });
  });

  it('keeps running', ({ expect }) => {
    expect(server.child).toMatchObject({ exitCode: null, signalCode: null });
  });

  it('accepts each failed write as new when it is sent again', async ({
    expect,
  }) => {
    expect(countOutcomes(await sendRequests(writes))).toEqual({
      201: WRITE_COUNT,
    });
  });

  it('gives its client the booking change that it missed', async ({
    expect,
  }) => {
    expect(await refetchedBooking).toMatchObject({
      startAt: toStartAt('15:00'),
    });
  });

  it('gives its client the message that it missed', async ({ expect }) => {
    await expect
      .poll(() => listMessageTexts(customerClient))
      .toContain('Is 3 PM fine?');
  });

  it('stores the message that its client wrote meanwhile', async ({
    expect,
  }) => {
    await expect
      .poll(() => listMessageTexts(customerClient))
      .toContain('Running late');
  });

  it('delivers live events again', async ({ expect }) => {
    const { id } = await customerApi.createCustomerBooking(
      shop,
      createBookingRequest(shop, -1),
    );

    await expect
      .poll(() => customerClient.events)
      .toContainEqual({
        type: 'booking.updated',
        data: { shopId: shop.id, bookingId: id },
      });
  });

  it('runs jobs again', async ({ expect }) => {
    const email = await bookAsNewCustomer(deployment, server, shop, -2);

    await expect.poll(() => listRecipients(deployment.inbox)).toContain(email);
  });
});
