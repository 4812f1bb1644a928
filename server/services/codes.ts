/** What invite codes and access codes share. */
import { randomInt } from 'node:crypto';
import { GENERATED_CODE_LENGTH, MS_PER_MINUTE } from '@dayline/core';
import type { Database } from '../models/database';
import { withAdvisoryLocks } from '../models/database/locks';
import { findOpenWindow, upsertWindow } from '../models/accounts/rate-limits';
import { hashSecret } from './access';
import type { RequestContext } from './context';
import { createRateLimitError } from './rate-limit';

/** Without the look-alikes 0 and O; 1, I and L; 2 and Z; 5 and S; 8 and B; U and V. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

const GUESS_LIMIT = {
  name: 'unknown_codes_per_address',
  maxCount: 20,
  windowMin: 15,
};

export function generateCode(): string {
  return Array.from({ length: GENERATED_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export async function generateUnusedCode(
  findByCode: (code: string) => Promise<object | undefined>,
): Promise<string> {
  let code = generateCode();
  while (await findByCode(code)) code = generateCode();
  return code;
}

/**
 * Runs `findByCode` and counts an undefined result as a wrong guess of the
 * caller's IP address. Past the limit it throws `rate_limited` for a right code
 * too. It opens a transaction of its own, so call it outside any other.
 */
export function withGuessLimit<Match>(
  { pool, clock, ipAddress }: RequestContext,
  findByCode: (database: Database) => Promise<Match | undefined>,
): Promise<Match | undefined> {
  const { name, maxCount, windowMin } = GUESS_LIMIT;
  // A forwarded address can be any text, longer than an index entry holds.
  const key = `${name}:${hashSecret(ipAddress)}`;
  // Without the lock, parallel guesses would all pass the check before one is counted.
  return withAdvisoryLocks(pool, [key], async (database) => {
    const nowMs = clock.getNowMs();
    const { count, endMs } = (await findOpenWindow(database, key, nowMs)) ?? {
      count: 0,
      endMs: nowMs + windowMin * MS_PER_MINUTE,
    };
    if (count >= maxCount) {
      throw createRateLimitError(
        `${name} of ${maxCount} codes per ${windowMin} min`,
        endMs - nowMs,
      );
    }

    const match = await findByCode(database);
    if (!match) await upsertWindow(database, key, { count: count + 1, endMs });
    return match;
  });
}
