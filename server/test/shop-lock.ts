import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { acquireAdvisoryLock, withTransaction } from '../models/database';
import { getShopLockName } from '../models/shops';
import { dependencies, executeSql } from './test-server';

export const POLL_OPTIONS = { timeout: 30_000 };

/** Sends `request`, runs `action` while the request waits for the shop's lock, and returns the response. */
export async function runDuringLockWait(shop, request, action) {
  const [response] = await queueAtShopLock(shop, [request], action);
  return response;
}

/** Lets all `requests` pass their access checks before any writes, and then runs them in order. */
export function queueAtShopLock(shop, requests, action) {
  const acquireLock = (transaction) =>
    acquireAdvisoryLock(transaction, getShopLockName(shop.id));
  return queueAtLock(acquireLock, requests, action);
}

/** Holds the lock of `acquireLock` until each of `requests` in turn is blocked and `action` has run. */
export async function queueAtLock(acquireLock, requests, action) {
  const pendingResponses = [];
  const acquireMutex = vi.spyOn(Mutex.prototype, 'acquire');
  await withTransaction(dependencies.pool, async (transaction) => {
    await transaction.execute(
      sql`set local idle_in_transaction_session_timeout = 0`,
    );
    await acquireLock(transaction);
    for (const request of requests) {
      pendingResponses.push(Promise.resolve(request));
      await vi.waitUntil(
        async () =>
          (await countBlockedRequests(acquireMutex)) >= pendingResponses.length,
        POLL_OPTIONS,
      );
    }
    await action?.();
  });
  return Promise.all(pendingResponses);
}

/** A request waits either in PostgreSQL or for a mutex of this process. */
async function countBlockedRequests(acquireMutex) {
  const rows = await executeSql(
    `select from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  const pendingCalls = acquireMutex.mock.settledResults.filter(
    ({ type }) => type === 'incomplete',
  );
  return rows.length + pendingCalls.length;
}
