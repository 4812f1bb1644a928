/** The operator's use cases. No route calls them. */
import type { Shop, ShopStatus } from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import {
  acquireAdvisoryLock,
  withTransaction,
  type Database,
} from '../../models/database';
import {
  findShopBySlug,
  getShopLockName,
  updateShop,
} from '../../models/shops';

type OperatorContext = Pick<ServerDependencies, 'pool'>;

export function suspendShop(
  context: OperatorContext,
  slug: string,
): Promise<Shop> {
  return changeStatus(context, slug, () => 'suspended');
}

/** The shop becomes a draft, which its team can publish. Any other status stays. */
export function liftSuspension(
  context: OperatorContext,
  slug: string,
): Promise<Shop> {
  return changeStatus(context, slug, (status) =>
    status === 'suspended' ? 'draft' : status,
  );
}

/** Takes the shop's lock, or an edit in progress would write the previous status back. */
function changeStatus(
  { pool }: OperatorContext,
  slug: string,
  getNextStatus: (status: ShopStatus) => ShopStatus,
): Promise<Shop> {
  return withTransaction(pool, async (database) => {
    const { id } = await requireShop(database, slug);
    await acquireAdvisoryLock(database, getShopLockName(id));
    const shop = await requireShop(database, slug);
    return updateShop(database, {
      ...shop,
      status: getNextStatus(shop.status),
    });
  });
}

async function requireShop(database: Database, slug: string): Promise<Shop> {
  const shop = await findShopBySlug(database, slug);
  if (!shop) throw new Error(`No shop has the slug "${slug}"`);
  return shop;
}
