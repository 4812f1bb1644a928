import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@dayline/core';
import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from './tables/accounts';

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

function createLimiter(
  pool: Pool,
  { name, maxCount, windowMin }: Limit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowMin * 60,
  });
}
