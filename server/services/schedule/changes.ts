import { publishLiveEvent } from '../../models/live-events';
import type { ShopContext } from '../context';

/** Announces a change on commit: to the members who may act for one of `staffIds`, or to the whole team if that is null. */
export function publishScheduleUpdate(
  { database, shop }: ShopContext,
  staffIds: string[] | null = null,
): Promise<void> {
  return publishLiveEvent(database, {
    type: 'schedule.updated',
    shopId: shop.id,
    staffIds,
  });
}
