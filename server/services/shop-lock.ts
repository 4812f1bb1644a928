import type { Role } from '@dayline/core';
import { withAdvisoryLocks } from '../models/database/locks';
import { findCaller } from '../models/accounts/sessions';
import { getShopLockName } from '../models/shops';
import { requireMembership, requireUser } from './access';
import type { ShopContext, UserContext } from './context';

/**
 * Runs `work` in one transaction that holds the advisory lock of `shopId`. Its
 * context has the transaction as `database`, and the caller as they are under
 * the lock. Name it `context`, so that it shadows the outer one: a query on the
 * pool would wait forever once such transactions hold every connection.
 *
 * Only the session is checked again. Any other access can have ended during the wait too.
 */
export function withShopTransaction<Result>(
  context: UserContext,
  shopId: string,
  work: (lockedContext: UserContext) => Promise<Result>,
): Promise<Result> {
  const { pool, tokenHash } = context;
  return withAdvisoryLocks(
    pool,
    [getShopLockName(shopId)],
    async (database) => {
      const caller = (await findCaller(database, tokenHash, shopId)) ?? null;
      return work(requireUser({ ...context, database, caller }));
    },
  );
}

/**
 * Runs a member's `work` in `withShopTransaction`, with the shop and the
 * membership as they are under the lock.
 *
 * A caller who is demoted below `minimumRole` during the wait is refused. It
 * defaults to their role before the wait, on which earlier checks relied.
 */
export function withShopLock<Result>(
  context: ShopContext,
  work: (lockedContext: ShopContext) => Promise<Result>,
  minimumRole: Role = context.membership.role,
): Promise<Result> {
  return withShopTransaction(context, context.shop.id, (context) =>
    work(requireMembership(context, minimumRole)),
  );
}
