import {
  createDayOffSchema,
  parseRequest,
  toSinglePage,
  type CreateDayOffRequest,
  type DayOff,
  type List,
  type UpdateDayOffRequest,
} from '@dayline/core';
import {
  deleteDayOff,
  findDayOffByClientId,
  insertDayOff,
  selectDaysOff,
  updateDayOff,
} from '../../models/schedule/days-off';
import type { ShopContext } from '../context';
import { requireDayOff, requireStaffMember } from '../lookups';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { publishScheduleUpdate } from './changes';
import { revokeDayOffOverrides } from './overrides';

export async function listDaysOff({
  database,
  shop,
}: ShopContext): Promise<List<DayOff>> {
  return toSinglePage(await selectDaysOff(database, shop.id));
}

export function createDayOff(
  context: ShopContext,
  request: CreateDayOffRequest,
): Promise<Creation<DayOff>> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const existing =
      request.clientId &&
      (await findDayOffByClientId(database, shop.id, request.clientId));
    if (existing) return new Creation(existing, { isRepeat: true });

    if (request.staffId) await requireStaffMember(context, request.staffId);
    const dayOff = await insertDayOff(database, shop.id, request);
    await revokeDayOffOverrides(context, dayOff);
    await publishScheduleUpdate(context);
    return new Creation(dayOff);
  });
}

export function editDayOff(
  context: ShopContext,
  dayOffId: string,
  changes: UpdateDayOffRequest,
): Promise<DayOff> {
  return withShopLock(context, async (context) => {
    const dayOff = await requireDayOff(context, dayOffId);
    const editedDayOff = { ...dayOff, ...changes };
    // One changed date can be out of order with the stored other one.
    parseRequest(createDayOffSchema, editedDayOff);
    if (changes.staffId) await requireStaffMember(context, changes.staffId);
    await revokeDayOffOverrides(context, editedDayOff, dayOff);
    await publishScheduleUpdate(context);
    return updateDayOff(context.database, editedDayOff);
  });
}

export function removeDayOff(
  context: ShopContext,
  dayOffId: string,
): Promise<void> {
  return withShopLock(context, async (context) => {
    const dayOff = await requireDayOff(context, dayOffId);
    await deleteDayOff(context.database, dayOff.id);
    await publishScheduleUpdate(context);
  });
}
