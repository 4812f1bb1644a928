import { SIGN_IN_CODE } from '@dayline/core';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { signInCodes } from '../tables/accounts';

/** An email address has one code, so this replaces its previous one. */
export async function upsertSignInCode(
  database: Database,
  signInCode: typeof signInCodes.$inferInsert,
): Promise<void> {
  await database
    .insert(signInCodes)
    .values(signInCode)
    .onConflictDoUpdate({ target: signInCodes.email, set: signInCode });
}

/**
 * Uses one attempt of the unexpired code of `email`, and tells whether there
 * was one left. It is one statement, so parallel requests cannot share an attempt.
 */
export async function consumeSignInAttempt(
  database: Database,
  email: string,
  now: string,
): Promise<boolean> {
  const { rowCount } = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, SIGN_IN_CODE.maxAttempts),
      ),
    );
  return rowCount === 1;
}

/** Deletes the code of `email` if it has `codeHash`, and tells whether it had. */
export async function deleteSignInCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInCodes)
    .where(
      and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)),
    );
  return rowCount === 1;
}

export async function deleteExpiredSignInCodes(
  database: Database,
  now: string,
): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
