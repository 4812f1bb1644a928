import { Mutex } from 'async-mutex';
import type { Pool } from 'pg';
import { withTransaction, type Database } from './index';

/** Has an entry only while a caller holds or awaits that lock. */
const mutexByLockName = new Map<string, Mutex>();

/**
 * Runs `work` in a transaction that holds the advisory locks called `names`.
 * Callers queue inside the process first, so those of one lock occupy one
 * pooled connection however many they are. Call it outside any transaction.
 */
export async function withAdvisoryLocks<Result>(
  pool: Pool,
  names: string[],
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  // One order for all callers, which rules out a deadlock.
  const sortedNames = [...new Set(names)].sort();
  const releaseFunctions: (() => void)[] = [];
  for (const name of sortedNames) {
    releaseFunctions.push(await acquireMutex(name));
  }
  try {
    return await withTransaction(pool, work, sortedNames);
  } finally {
    for (const releaseMutex of releaseFunctions) releaseMutex();
  }
}

/** Returns the function that releases it. */
async function acquireMutex(lockName: string): Promise<() => void> {
  const mutex = mutexByLockName.get(lockName) ?? new Mutex();
  mutexByLockName.set(lockName, mutex);
  await mutex.acquire();
  return () => {
    mutex.release();
    if (!mutex.isLocked()) mutexByLockName.delete(lockName);
  };
}
