import { NetworkError } from '@dayline/api-client';
import { insertAccount } from '@dayline/dev/accounts';
import { createDeployment } from '@dayline/dev/deployment';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  bookAsNewCustomer,
  createBookingRequest,
} from './support/customer-bookings';
import { connectLiveClient } from './support/live-client';
import {
  listNotifications,
  listRecipients,
  startStalledInbox,
  WAIT_OPTIONS,
  waitForDueJobs,
  waitForNotifications,
} from './support/notifications';
import { createApi, createPublishedShop, OWNER_EMAIL } from './support/shop';

const CUSTOMER_COUNT = 4;
const BOOKING_COUNT_AT_KILL = 12;
const MESSAGE_TEXTS = ['Hello', 'Is there parking?', 'Thanks'];

describe.concurrent(
  'SIGKILL and a restart while customers book and chat',
  () => {
    const customers = [];
    /** Each acknowledged booking, with its `request` and its `customer`. */
    const bookings = [];
    let deployment;
    let stalledInbox;
    let server;
    let shop;

    async function connectNewCustomer() {
      const { email, token } = await insertAccount(deployment.database);
      const liveClient = await connectLiveClient(server, token, 'customer');
      return { email, api: createApi(server, token), ...liveClient };
    }

    function bookUntilAnswered({ api }, request) {
      return vi.waitUntil(
        () =>
          api.createCustomerBooking(shop, request).catch((error) => {
            if (!(error instanceof NetworkError)) throw error;
          }),
        WAIT_OPTIONS,
      );
    }

    function getThread({ customer, conversationId }) {
      return customer.chat.getThread(shop.id, conversationId);
    }

    async function bookAndChat(customer, dayOffsets) {
      for (const dayOffset of dayOffsets) {
        const request = createBookingRequest(shop, dayOffset);
        const { id, conversationId } = await bookUntilAnswered(
          customer,
          request,
        );
        const booking = { id, conversationId, request, customer };
        bookings.push(booking);
        for (const text of MESSAGE_TEXTS) {
          getThread(booking).outbox.sendMessage({ text });
        }
        if (bookings.length === BOOKING_COUNT_AT_KILL)
          server.child.kill('SIGKILL');
      }
    }

    function runLoad(dayOffsets) {
      return Promise.all(
        customers.map((customer) => bookAndChat(customer, dayOffsets)),
      );
    }

    async function restartAfterExit() {
      await server.exitCode;
      await deployment.startServer({ PORT: String(server.port) });
    }

    /** Retries as a user would, since a message that times out on an open socket waits for that. */
    function retryUntilAcknowledged() {
      const threads = bookings.map(getThread);
      return vi.waitFor(() => {
        for (const { connection } of customers) {
          if (!connection.isConnected) connection.checkConnection();
        }
        for (const { outbox } of threads) outbox.retryUndeliveredMessages();
        expect(
          threads.flatMap(({ store }) => store.getState().outgoingMessages),
        ).toEqual([]);
      }, WAIT_OPTIONS);
    }

    async function selectValues(statement) {
      const { rows } = await deployment.database.query(statement);
      return rows.flatMap(Object.values).sort();
    }

    function listBookingIds() {
      return bookings.map(({ id }) => id).sort();
    }

    function listMessageIds(inbox) {
      return listNotifications(inbox).map(
        ({ headers }) => headers['message-id'],
      );
    }

    beforeAll(async () => {
      deployment = await createDeployment();
      stalledInbox = await startStalledInbox();
      server = await deployment.startServer({ SMTP_URL: stalledInbox.url });
      shop = await createPublishedShop(
        { ...deployment, inbox: stalledInbox },
        server,
        { capacity: CUSTOMER_COUNT },
      );
      while (customers.length < CUSTOMER_COUNT) {
        customers.push(await connectNewCustomer());
      }
      await runLoad([0]);
      await waitForNotifications(stalledInbox, 1);

      await Promise.all([runLoad([1, 2, 3, 4, 5]), restartAfterExit()]);

      await retryUntilAcknowledged();
      await waitForDueJobs(deployment);
    });

    afterAll(async () => {
      for (const { connection } of customers) connection.disconnect();
      await deployment.remove();
      await stalledInbox.close();
    });

    it('stores each acknowledged booking once', async () => {
      expect(await selectValues('select id from bookings')).toEqual(
        listBookingIds(),
      );
    });

    it('stores one event for each booking', async () => {
      expect(
        await selectValues('select booking_id from booking_events'),
      ).toEqual(listBookingIds());
    });

    it('answers a repeated request with the booking that the killed process stored', async () => {
      const { id, customer, request } = bookings[BOOKING_COUNT_AT_KILL - 1];

      expect(await bookUntilAnswered(customer, request)).toMatchObject({ id });
    });

    it('stores each message once, in the order of writing', async () => {
      const textsByConversation = await selectValues(
        `select array_agg(text order by created_at) from messages group by conversation_id`,
      );

      expect(textsByConversation).toEqual(bookings.map(() => MESSAGE_TEXTS));
    });

    it('queues one unread check for each message', async () => {
      const jobIds = await selectValues(
        `select id from graphile_worker.jobs where task_identifier = 'check_unread_message'`,
      );

      expect(jobIds).toHaveLength(bookings.length * MESSAGE_TEXTS.length);
    });

    it('emails the customer and the owner about each booking', () => {
      expect(listRecipients(deployment.inbox)).toEqual(
        bookings
          .flatMap(({ customer }) => [customer.email, OWNER_EMAIL])
          .sort(),
      );
    });

    it('repeats an interrupted email with the same Message-ID', () => {
      expect(listMessageIds(deployment.inbox)).toEqual(
        expect.arrayContaining(listMessageIds(stalledInbox)),
      );
    });

    it('gives different emails different Message-IDs', () => {
      const messageIds = listMessageIds(deployment.inbox);

      expect([...new Set(messageIds)]).toEqual(messageIds);
    });
  },
);

// As in a power loss, the process falls silent and its connections stay open.
describe.concurrent('SIGSTOP during a job', () => {
  let deployment;
  let inbox;
  let survivorJobIds;
  let remainingJobIds;
  let interruptedAddress;

  async function listLockedJobIds() {
    const { rows } = await deployment.database.query(
      'select id from graphile_worker.jobs where locked_by is not null order by id',
    );
    return rows.map(({ id }) => id);
  }

  beforeAll(async () => {
    deployment = await createDeployment();
    inbox = await startStalledInbox();
    const survivor = await deployment.startServer({ SMTP_URL: inbox.url });
    const shop = await createPublishedShop({ ...deployment, inbox }, survivor);
    // Their 4 emails occupy the survivor, so the other process takes the next ones.
    await bookAsNewCustomer(deployment, survivor, shop, 0);
    await bookAsNewCustomer(deployment, survivor, shop, 1);
    await waitForNotifications(inbox, 4);
    survivorJobIds = await listLockedJobIds();
    const server = await deployment.startServer({ SMTP_URL: inbox.url });
    interruptedAddress = await bookAsNewCustomer(deployment, server, shop, 2);
    await waitForNotifications(inbox, 6);
    inbox.emails.length = 0;

    server.child.kill('SIGSTOP');

    await vi.waitUntil(
      async () => (await listLockedJobIds()).length < 6,
      WAIT_OPTIONS,
    );
    remainingJobIds = await listLockedJobIds();
    inbox.resumeReplies();
    await waitForDueJobs(deployment);
  });

  afterAll(async () => {
    await deployment.remove();
    await inbox.close();
  });

  it('sends the emails of the silent process from another one', () => {
    expect(listRecipients(inbox)).toContain(interruptedAddress);
  });

  it('leaves the older jobs of the running process locked', () => {
    expect(remainingJobIds).toEqual(survivorJobIds);
  });
});
