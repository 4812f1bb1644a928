import { vi } from 'vitest';
import { withTransaction } from '../models/database';
import { acquireShopLock } from '../models/shops';
import { dependencies, executeSql } from './test-server';

export const POLL_OPTIONS = { timeout: 30_000 };

/** Sends `request`, runs `action` while the request waits for the shop's lock, and returns the response. */
export async function runDuringLockWait(shop, request, action) {
  let pendingResponse;
  await withTransaction(dependencies.pool, async (transaction) => {
    await acquireShopLock(transaction, shop.id);
    pendingResponse = Promise.resolve(request);
    await vi.waitUntil(isLockAwaited, POLL_OPTIONS);
    await action();
  });
  return pendingResponse;
}

async function isLockAwaited() {
  const rows = await executeSql(
    `select from pg_stat_activity
     where datname = current_database() and wait_event = 'advisory'`,
  );
  return rows.length > 0;
}
