import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../models/database';
import { startDatabaseProxy } from '../test/database-proxy';
import { bookToday, startWorker, waitForEmptyQueue } from '../test/jobs';
import { listJobs } from '../test/fixtures/notifications';
import { POLL_OPTIONS } from '../test/shop-lock';
import { createShop } from '../test/fixtures/shops';
import { dependencies, executeSql, logLines } from '../test/test-server';

let proxy;
let connection;

beforeEach(async () => {
  // graphile-worker prints the error of a query that fails while it stops.
  const trace = vi.spyOn(console, 'trace').mockReturnValue();
  onTestFinished(() => trace.mockRestore());
  proxy = await startDatabaseProxy();
  connection = await openDatabase(proxy.url, dependencies.logger);
  onTestFinished(() => connection.pool.end());
});

describe('after an outage of PostgreSQL', () => {
  let sendEmail;

  beforeEach(() => {
    sendEmail = vi.fn();
  });

  /** Returns `resolve` and `reject` for each of `count` emails that are being sent. */
  async function startEmails(count) {
    const emails = [];
    for (let index = 0; index < count; index += 1) {
      await bookToday(await createShop());
      sendEmail.mockImplementationOnce(
        () =>
          new Promise((resolve, reject) => emails.push({ resolve, reject })),
      );
    }
    await startWorker({ ...connection, mailer: { sendEmail } });
    await vi.waitUntil(() => emails.length === count, POLL_OPTIONS);
    return emails;
  }

  async function waitForUnrecordedResult() {
    logLines.length = 0;
    await vi.waitUntil(
      () => /Failed to (complete|fail) jobs/.test(logLines.join('')),
      POLL_OPTIONS,
    );
  }

  it('retries an email that failed during it', async () => {
    const [email] = await startEmails(1);
    proxy.resetConnections();
    email.reject(new Error('SMTP is down'));
    await waitForUnrecordedResult();

    proxy.restore();
    await waitForEmptyQueue();

    expect(sendEmail).toHaveBeenCalledTimes(2);
  });

  it('does not repeat the emails that were sent during it', async () => {
    const emails = await startEmails(4);
    proxy.resetConnections();
    for (const email of emails) {
      email.resolve();
      await waitForUnrecordedResult();
    }

    proxy.restore();
    await waitForEmptyQueue();

    expect(sendEmail).toHaveBeenCalledTimes(4);
  });

  it('runs a job that it locked but never received', async () => {
    await bookToday(await createShop());
    proxy.resetConnections(/skip locked/);
    await startWorker({ ...connection, mailer: { sendEmail } });
    await vi.waitUntil(
      async () => (await listJobs())[0].locked_by,
      POLL_OPTIONS,
    );

    proxy.restore();
    await waitForEmptyQueue();

    expect(sendEmail).toHaveBeenCalledOnce();
  });
});

describe('a LISTEN that fails while the runner stops', () => {
  async function hasListener() {
    const rows = await executeSql(
      `select from pg_stat_activity
       where datname = current_database() and query like 'LISTEN%'`,
    );
    return rows.length > 0;
  }

  it('causes no unhandled rejection', async () => {
    const handleRejection = vi.fn();
    process.on('unhandledRejection', handleRejection);
    onTestFinished(() => process.off('unhandledRejection', handleRejection));
    proxy.discardTraffic(/LISTEN/);
    const worker = await startWorker(connection);
    await vi.waitUntil(hasListener, POLL_OPTIONS);

    const exit = worker.stop();
    proxy.resetConnections();
    proxy.restore();
    await exit;

    // Node reports a rejection after the pending microtasks.
    await setImmediate();
    expect(handleRejection).not.toHaveBeenCalled();
  });
});
