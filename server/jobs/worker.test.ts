import { EventEmitter, once } from 'node:events';
import { MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { RecipientRejectedError } from '../adapters/mailer';
import { openDatabase, withTransaction } from '../models/database';
import { enqueueBookingNotifications } from '../services/notifications/enqueue';
import { createBooking } from '../test/bookings';
import { startDatabaseProxy } from '../test/database-proxy';
import {
  CUSTOMER_EMAIL,
  failEmailsTo,
  listAddresses,
  listJobs,
  runJobs,
} from '../test/notifications';
import { POLL_OPTIONS } from '../test/shop-lock';
import { addMember, createShop } from '../test/shops';
import { dependencies, logLines, sentEmails } from '../test/test-server';
import { TODAY, toInstant } from '../test/time';
import { startJobWorker } from './worker';

/** Books too soon for a reminder, so that the customer has one job. */
function bookToday(shop, staffId = shop.staffId) {
  return createBooking(shop, {
    customerEmail: CUSTOMER_EMAIL,
    startAt: toInstant('11:00', TODAY),
    staffId,
  });
}

function waitForEmptyQueue() {
  return vi.waitFor(
    async () => expect(await listJobs()).toEqual([]),
    POLL_OPTIONS,
  );
}

describe('a job', () => {
  it('is rolled back with its transaction', async () => {
    const shop = await createShop();
    const booking = await bookToday(shop);
    await runJobs();

    const transaction = withTransaction(dependencies.pool, async (database) => {
      const context = { ...dependencies, database, user: shop.owner.user };
      await enqueueBookingNotifications(context, {
        before: null,
        after: booking,
      });
      throw new Error('Rollback');
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect(await listJobs()).toEqual([]);
  });

  it('is retried after an SMTP failure, for only that recipient', async () => {
    const shop = await createShop();
    const staff = await addMember(shop, 'staff');
    await bookToday(shop, staff.staffId);
    const outage = failEmailsTo(CUSTOMER_EMAIL);

    expect(listAddresses(await runJobs())).toEqual([staff.user.email]);
    outage.mockRestore();
    expect(listAddresses(await runJobs(MS_PER_MINUTE))).toEqual([
      CUSTOMER_EMAIL,
    ]);
  });

  it('is not retried for a rejected address', async () => {
    await bookToday(await createShop());
    failEmailsTo(CUSTOMER_EMAIL, new RecipientRejectedError());

    await runJobs();

    expect(await listJobs()).toEqual([]);
  });

  it('logs its failure without the recipient or the content', async () => {
    await bookToday(await createShop());
    failEmailsTo(CUSTOMER_EMAIL);

    await runJobs();

    expect(logLines.join('')).toContain('SMTP is down');
    expect(logLines.join('')).not.toMatch(/ava@example|Haircut/);
  });
});

describe('the worker', () => {
  async function startWorker(overrides = {}) {
    const worker = await startJobWorker({ ...dependencies, ...overrides });
    onTestFinished(worker.stop);
    return worker;
  }

  it('sends an email once when two of them run', async () => {
    await startWorker();
    await startWorker();

    await bookToday(await createShop());
    await waitForEmptyQueue();

    expect(sentEmails.filter(({ to }) => to === CUSTOMER_EMAIL)).toHaveLength(
      1,
    );
  });

  it('finishes the job in progress before it stops', async () => {
    await bookToday(await createShop());
    const smtp = new EventEmitter();
    const sendEmail = () =>
      new Promise((resolve) => smtp.emit('email', resolve));
    const worker = await startWorker({ mailer: { sendEmail } });
    const [acceptEmail] = await once(smtp, 'email');

    const stopping = worker.stop();
    acceptEmail();
    await stopping;

    expect(await listJobs()).toEqual([]);
  });

  it('stops without an error right after its start', async () => {
    const worker = await startWorker();

    await worker.stop();

    expect(logLines).toEqual([]);
  });

  it('resumes a job that an outage of PostgreSQL interrupted', async () => {
    await bookToday(await createShop());
    const proxy = await startDatabaseProxy(dependencies.settings.databaseUrl);
    const connection = await openDatabase(proxy.url, dependencies.logger);
    onTestFinished(() => connection.pool.end());
    const sendEmail = vi
      .fn(async () => undefined)
      .mockImplementationOnce(async () => {
        proxy.startOutage();
        throw new Error('SMTP is down');
      });
    await startWorker({ ...connection, mailer: { sendEmail } });
    await vi.waitFor(
      () => expect(logLines.join('')).toContain('job runner failed'),
      POLL_OPTIONS,
    );

    proxy.endOutage();
    await waitForEmptyQueue();

    expect(sendEmail).toHaveBeenCalledTimes(2);
  });
});
