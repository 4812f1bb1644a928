import { ApiError } from '@dayline/core';
import { acquireShopLock, findShop } from '../models/shops';
import type { ShopContext } from './context';

/**
 * Runs `work` in one transaction that holds the shop's advisory lock. Its
 * context has the transaction as `database` and the shop as it is under the
 * lock. Name it `context`, so that it shadows the outer one: a query on the
 * pool could wait forever, as requests that queue for the lock hold every
 * connection.
 */
export function withShopLock<Result>(
  context: ShopContext,
  work: (lockedContext: ShopContext) => Promise<Result>,
): Promise<Result> {
  const shopId = context.shop.id;
  return context.database.transaction(async (transaction) => {
    await acquireShopLock(transaction, shopId);
    const shop = await findShop(transaction, shopId);
    if (!shop) throw new ApiError('not_found', `Shop ${shopId} does not exist`);
    return work({ ...context, database: transaction, shop });
  });
}
