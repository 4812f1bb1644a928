import {
  toSinglePage,
  type HoursRange,
  type List,
  type ReplaceHoursRequest,
} from '@dayline/core';
import {
  replaceHoursRanges,
  selectHoursRanges,
} from '../../models/schedule/hours';
import type { ShopContext } from '../context';
import { requireStaffMember } from '../lookups';
import { withShopLock } from '../shop-lock';
import { publishScheduleUpdate } from './changes';

export async function listHours({
  database,
  shop,
}: ShopContext): Promise<List<HoursRange>> {
  return toSinglePage(await selectHoursRanges(database, shop.id));
}

export function replaceHours(
  context: ShopContext,
  request: ReplaceHoursRequest,
): Promise<List<HoursRange>> {
  return withShopLock(context, async (context) => {
    if (request.staffId) await requireStaffMember(context, request.staffId);
    await replaceHoursRanges(context.database, context.shop.id, request);
    await publishScheduleUpdate(context);
    return listHours(context);
  });
}
