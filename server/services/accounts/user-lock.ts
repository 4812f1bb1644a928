import { ApiError } from '@dayline/core';
import type { Database } from '../../models/database';
import { acquireUserLock } from '../../models/accounts/users';

/**
 * Checks that the caller's account still exists, and blocks its deletion until
 * `transaction` ends. Take a shop's lock first, in the order of `removeUser`.
 */
export async function requireUserLock(
  transaction: Database,
  userId: string,
): Promise<void> {
  if (!(await acquireUserLock(transaction, userId, 'key share'))) {
    throw new ApiError('unauthenticated', `User ${userId} has been deleted`);
  }
}
