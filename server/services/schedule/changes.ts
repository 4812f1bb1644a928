import type { Shop } from '@dayline/core';
import type { Database } from '../../models/database';
import { publishLiveEvent } from '../../models/live-events';

/** The part of `ShopContext` that an announcement needs. */
interface ScheduleContext {
  database: Database;
  shop: Pick<Shop, 'id'>;
}

/** Announces a change on commit: to the members who may act for one of `staffIds`, or to the whole team if that is null. */
export function publishScheduleUpdate(
  { database, shop }: ScheduleContext,
  staffIds: string[] | null = null,
): Promise<void> {
  return publishLiveEvent(database, {
    type: 'schedule.updated',
    shopId: shop.id,
    staffIds,
  });
}
