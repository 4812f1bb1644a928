import { EventEmitter, once } from 'node:events';
import { MS_PER_DAY, MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { RecipientRejectedError } from '../adapters/mailer';
import { withTransaction } from '../models/database';
import { enqueueBookingNotifications } from '../services/notifications/enqueue';
import { requestCode } from '../test/fixtures/accounts';
import { createBooking, createBookings } from '../test/fixtures/bookings';
import { bookToday, startWorker, waitForEmptyQueue } from '../test/jobs';
import {
  CUSTOMER_EMAIL,
  enablePush,
  failEmailsTo,
  listAddresses,
  listJobs,
  registerDevice,
  runJobs,
} from '../test/fixtures/notifications';
import { POLL_OPTIONS } from '../test/shop-lock';
import { addMember, createShop } from '../test/fixtures/shops';
import {
  advanceClock,
  dependencies,
  executeSql,
  logLines,
  sentEmails,
} from '../test/test-server';

function setAttemptCount(attemptCount) {
  return executeSql(
    `select graphile_worker.reschedule_jobs(array_agg(id), attempts => $1)
     from graphile_worker.jobs`,
    [attemptCount],
  );
}

/** A worker does each of its periodic duties at its start. */
async function startAndStopWorker() {
  const worker = await startWorker();
  await worker.stop();
}

describe('a job', () => {
  it('is rolled back with its transaction', async () => {
    const shop = await createShop();
    const booking = await bookToday(shop);
    await runJobs();

    const transaction = withTransaction(dependencies.pool, async (database) => {
      const context = { ...dependencies, database, user: shop.owner.user };
      await enqueueBookingNotifications(context, [
        { before: null, after: booking },
      ]);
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

  it('is kept and logged as an error after its last attempt', async () => {
    await bookToday(await createShop());
    failEmailsTo(CUSTOMER_EMAIL);
    await setAttemptCount(1499);

    await runJobs();

    expect(await listJobs()).toMatchObject([{ last_error: 'SMTP is down' }]);
    expect(logLines.join('')).toContain('job failed permanently');
  });
});

describe('the worker', () => {
  it('sends an email once when two of them run', async () => {
    await startWorker();
    await startWorker();

    await bookToday(await createShop());
    await waitForEmptyQueue();

    expect(sentEmails.filter(({ to }) => to === CUSTOMER_EMAIL)).toHaveLength(
      1,
    );
  });

  it('stops without an error right after its start', async () => {
    await startAndStopWorker();

    expect(logLines).toEqual([]);
  });

  it('retries within 5 minutes after many failed attempts', async () => {
    await bookToday(await createShop());
    const outage = failEmailsTo(CUSTOMER_EMAIL);
    await setAttemptCount(100);
    await runJobs();
    outage.mockRestore();

    await startAndStopWorker();

    expect(await runJobs(5 * MS_PER_MINUTE)).toHaveLength(1);
  });

  it('leaves the time of a reminder unchanged', async () => {
    await createBooking(await createShop(), { customerEmail: CUSTOMER_EMAIL });
    await runJobs();
    const [reminder] = await listJobs();

    await startAndStopWorker();

    expect(await listJobs()).toEqual([reminder]);
  });

  it('deletes an expired sign-in code', async () => {
    await requestCode(CUSTOMER_EMAIL);
    advanceClock(MS_PER_DAY);

    await startAndStopWorker();

    expect(await executeSql('select * from sign_in_codes')).toEqual([]);
  });

  it.each([
    ['pushes while every email', 'sendPush', 'sendEmail'],
    ['emails while every push', 'sendEmail', 'sendPush'],
  ])('sends %s hangs', async (_name, workingMethod, hangingMethod) => {
    // One more than a runner's concurrent jobs.
    const count = 5;
    const shop = await createShop({ capacity: count });
    const staff = await addMember(shop, 'staff');
    await registerDevice(staff, 'staff-token');
    await enablePush();
    await createBookings(shop, { count, staffId: staff.staffId });
    const outage = new EventEmitter();
    const outageEnd = once(outage, 'end');
    const sender = {
      [workingMethod]: vi.fn(),
      [hangingMethod]: () => outageEnd,
    };

    await startWorker({ mailer: sender, pushGateway: sender });
    onTestFinished(() => outage.emit('end'));

    await expect
      .poll(() => sender[workingMethod].mock.calls.length, POLL_OPTIONS)
      .toBe(count);
  });
});
