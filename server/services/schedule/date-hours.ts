import {
  MAX_DATE,
  MIN_DATE,
  sortRanges,
  toSinglePage,
  type DateHours,
  type DateHoursQuery,
  type List,
  type ReplaceDateHoursRequest,
} from '@dayline/core';
import {
  deleteDateHours,
  selectDateHours,
  upsertDateHours,
} from '../../models/schedule/date-hours';
import type { ShopContext } from '../context';
import { requireStaffIds, requireStaffMember } from '../lookups';
import { withShopLock } from '../shop-lock';
import { publishScheduleUpdate } from './changes';

export async function listDateHours(
  { database, shop }: ShopContext,
  { from = MIN_DATE, to = MAX_DATE }: DateHoursQuery,
): Promise<List<DateHours>> {
  return toSinglePage(await selectDateHours(database, shop.id, { from, to }));
}

export function replaceDateHours(
  context: ShopContext,
  request: ReplaceDateHoursRequest,
): Promise<DateHours> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const { staffId, workingStaffIds = null } = request;
    if (staffId) await requireStaffMember(context, staffId);
    if (workingStaffIds) await requireStaffIds(context, workingStaffIds);

    const ranges = sortRanges(request.ranges);
    const dateHours = { ...request, ranges, workingStaffIds };
    if (ranges.length === 0) {
      await deleteDateHours(database, shop.id, dateHours);
    } else {
      await upsertDateHours(database, shop.id, dateHours);
    }
    await publishScheduleUpdate(context);
    return dateHours;
  });
}
