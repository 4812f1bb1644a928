import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@dayline/core';
import { and, eq, getTableName, gt } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { getOptionalRow, type Database } from '../database';
import { rateLimits } from '../tables/accounts';

/** These count in PostgreSQL, so that they hold across processes and restarts. */
export interface CodeLimiters {
  signInByAddress: RateLimiterPostgres;
  signInByEmail: RateLimiterPostgres;
  signInByEmailDaily: RateLimiterPostgres;
}

interface Limit {
  name: string;
  maxCount: number;
  windowMin: number;
}

interface LimitWindow {
  count: number;
  endMs: number;
}

export function createCodeLimiters(pool: Pool): CodeLimiters {
  return {
    signInByAddress: createLimiter(pool, {
      name: 'sign_in_codes_per_address',
      maxCount: 60,
      windowMin: MINUTES_PER_HOUR,
    }),
    signInByEmail: createLimiter(pool, {
      name: 'sign_in_codes_per_email',
      maxCount: 5,
      windowMin: 15,
    }),
    signInByEmailDaily: createLimiter(pool, {
      name: 'sign_in_codes_per_email_daily',
      maxCount: 20,
      windowMin: MINUTES_PER_DAY,
    }),
  };
}

/** For a limit that is checked inside a transaction, which the pool's limiters cannot join. */
export async function findOpenWindow(
  database: Database,
  key: string,
  nowMs: number,
): Promise<LimitWindow | undefined> {
  const row = await database
    .select()
    .from(rateLimits)
    .where(and(eq(rateLimits.key, key), gt(rateLimits.expire, nowMs)))
    .then(getOptionalRow);
  return row?.expire ? { count: row.points, endMs: row.expire } : undefined;
}

export async function upsertWindow(
  database: Database,
  key: string,
  { count, endMs }: LimitWindow,
): Promise<void> {
  const fields = { points: count, expire: endMs };
  await database
    .insert(rateLimits)
    .values({ ...fields, key })
    .onConflictDoUpdate({ target: rateLimits.key, set: fields });
}

function createLimiter(
  pool: Pool,
  { name, maxCount, windowMin }: Limit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    // Every 5 minutes, deletes all rows of the table that expired over an hour ago.
    clearExpiredByTimeout: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowMin * 60,
  });
}

/** Counts in memory, so that a request costs no extra query. */
export function createRequestLimiter(
  requestsPerMinute: number,
): RateLimiterMemory {
  return new RateLimiterMemory({
    keyPrefix: 'RATE_LIMIT_PER_MINUTE',
    points: requestsPerMinute,
    duration: 60,
  });
}
