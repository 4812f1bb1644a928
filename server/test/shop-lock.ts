import { vi } from 'vitest';
import { withTransaction } from '../models/database';
import { acquireShopLock } from '../models/shops';
import { dependencies, executeSql } from './test-server';

export const POLL_OPTIONS = { timeout: 30_000 };

/** Sends `request`, runs `action` while the request waits for the shop's lock, and returns the response. */
export async function runDuringLockWait(shop, request, action) {
  const [response] = await queueAtShopLock(shop, [request], action);
  return response;
}

/** Lets all `requests` pass their access checks before any writes, and then runs them in order. */
export function queueAtShopLock(shop, requests, action) {
  const acquireLock = (transaction) => acquireShopLock(transaction, shop.id);
  return queueAtLock(acquireLock, requests, action);
}

/** Holds the lock of `acquireLock` until each of `requests` in turn is blocked and `action` has run. */
export async function queueAtLock(acquireLock, requests, action) {
  const pendingResponses = [];
  await withTransaction(dependencies.pool, async (transaction) => {
    await acquireLock(transaction);
    for (const request of requests) {
      pendingResponses.push(Promise.resolve(request));
      await vi.waitUntil(
        async () => (await countBlockedQueries()) >= pendingResponses.length,
        POLL_OPTIONS,
      );
    }
    await action?.();
  });
  return Promise.all(pendingResponses);
}

async function countBlockedQueries() {
  const rows = await executeSql(
    `select from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}
