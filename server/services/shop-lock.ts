import type { Role } from '@dayline/core';
import { withTransaction } from '../models/database';
import { findCaller } from '../models/accounts/sessions';
import { acquireShopLock } from '../models/shops';
import { requireMembership } from './access';
import type { ShopContext } from './context';

/**
 * Runs `work` in one transaction that holds the shop's advisory lock. Its
 * context has the transaction as `database`, and the shop and the membership as
 * they are under the lock. Name it `context`, so that it shadows the outer one:
 * a query on the pool could wait forever, as requests that queue for the lock
 * hold every connection.
 *
 * A caller who is demoted below `minimumRole` during the wait is refused. It
 * defaults to their role before the wait, on which earlier checks relied.
 */
export function withShopLock<Result>(
  context: ShopContext,
  work: (lockedContext: ShopContext) => Promise<Result>,
  minimumRole: Role = context.membership.role,
): Promise<Result> {
  const { pool, shop, tokenHash } = context;
  return withTransaction(pool, async (database) => {
    await acquireShopLock(database, shop.id);
    const caller = (await findCaller(database, tokenHash, shop.id)) ?? null;
    return work(
      requireMembership({ ...context, database, caller }, minimumRole),
    );
  });
}
