import {
  canActForStaff,
  createTimeBlockSchema,
  getDateRangeInterval,
  MAX_DATE,
  MIN_DATE,
  parseRequest,
  resolveZonedDay,
  toInstantMs,
  toTimestamp,
  toWallClock,
  type CreateTimeBlockRequest,
  type List,
  type TimeBlock,
  type TimeBlockQuery,
  type UpdateTimeBlockRequest,
} from '@dayline/core';
import {
  deleteTimeBlock,
  findTimeBlock,
  findTimeBlockByClientId,
  insertTimeBlock,
  selectTimeBlocks,
  selectUpcomingTimeBlocks,
  updateTimeBlock,
  updateTimeBlockTimes,
} from '../../models/schedule/time-blocks';
import { requireStaffAccess } from '../access';
import { getVisibleStaffIds } from '../bookings/visibility';
import type { ShopContext } from '../context';
import { createNotFoundError, requireStaffMember } from '../lookups';
import { loadPage, timeSortKeySchema } from '../paging';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { publishScheduleUpdate } from './changes';
import { revokeTimeBlockOverrides } from './overrides';

export function listTimeBlocks(
  { database, shop, membership }: ShopContext,
  query: TimeBlockQuery,
): Promise<List<TimeBlock>> {
  const { staffId, from = MIN_DATE, to = MAX_DATE } = query;
  const filter = {
    staffIds: getVisibleStaffIds(membership, staffId),
    interval: getDateRangeInterval({ from, to }, shop.timezone),
  };
  return loadPage(query, {
    sortKeySchema: timeSortKeySchema,
    selectItems: (page) => selectTimeBlocks(database, shop.id, filter, page),
    getSortKey: ({ startAt, id }) => [startAt, id],
  });
}

export function createTimeBlock(
  context: ShopContext,
  request: CreateTimeBlockRequest,
): Promise<Creation<TimeBlock>> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const { staffId, clientId } = request;
    await requireBlockableStaff(context, staffId);
    const existing =
      clientId && (await findTimeBlockByClientId(database, shop.id, clientId));
    if (existing) {
      const timeBlock = await requireTimeBlock(context, existing.id);
      return new Creation(timeBlock, { isRepeat: true });
    }

    const timeBlock = await insertTimeBlock(database, shop.id, request);
    await revokeTimeBlockOverrides(context, timeBlock);
    await publishScheduleUpdate(context, [staffId]);
    return new Creation(timeBlock);
  });
}

export function editTimeBlock(
  context: ShopContext,
  timeBlockId: string,
  changes: UpdateTimeBlockRequest,
): Promise<TimeBlock> {
  return withShopLock(context, async (context) => {
    const timeBlock = await requireTimeBlock(context, timeBlockId);
    const editedBlock = { ...timeBlock, ...changes };
    // One changed time can be out of order with the stored other one.
    parseRequest(createTimeBlockSchema, editedBlock);
    if (changes.staffId) await requireBlockableStaff(context, changes.staffId);
    await revokeTimeBlockOverrides(context, editedBlock, timeBlock);
    await publishScheduleUpdate(context, [
      timeBlock.staffId,
      editedBlock.staffId,
    ]);
    return updateTimeBlock(context.database, editedBlock);
  });
}

export function removeTimeBlock(
  context: ShopContext,
  timeBlockId: string,
): Promise<void> {
  return withShopLock(context, async (context) => {
    const timeBlock = await requireTimeBlock(context, timeBlockId);
    await deleteTimeBlock(context.database, timeBlock.id);
    await publishScheduleUpdate(context, [timeBlock.staffId]);
  });
}

/** Gives each upcoming block the same wall-clock start and length in `newTimezone`, as the hours around it keep theirs. */
export async function moveTimeBlocksToTimezone(
  context: ShopContext,
  newTimezone: string,
): Promise<void> {
  const { database, shop, clock } = context;
  const timeBlocks = await selectUpcomingTimeBlocks(
    database,
    shop.id,
    clock.getNowMs(),
  );
  const movedBlocks = timeBlocks.map((timeBlock) => {
    const oldStartMs = Date.parse(timeBlock.startAt);
    const { date, minuteOfDay } = toWallClock(oldStartMs, shop.timezone);
    const startMs = toInstantMs(
      resolveZonedDay(date, newTimezone),
      minuteOfDay,
    );
    const endMs = startMs + Date.parse(timeBlock.endAt) - oldStartMs;
    return {
      ...timeBlock,
      startAt: toTimestamp(startMs),
      endAt: toTimestamp(endMs),
    };
  });
  await updateTimeBlockTimes(database, movedBlocks);
  await publishScheduleUpdate(context);
}

/** A colleague's block does not exist for the staff role, since its label can be private. */
async function requireTimeBlock(
  { database, shop, membership }: ShopContext,
  timeBlockId: string,
): Promise<TimeBlock> {
  const timeBlock = await findTimeBlock(database, shop.id, timeBlockId);
  if (!timeBlock || !canActForStaff(membership, timeBlock.staffId)) {
    throw createNotFoundError('Time block', timeBlockId);
  }
  return timeBlock;
}

async function requireBlockableStaff(
  context: ShopContext,
  staffId: string,
): Promise<void> {
  await requireStaffMember(context, staffId);
  requireStaffAccess(context.membership, staffId);
}
