import {
  MAX_TIME_BLOCK_MS,
  toTimestamp,
  type CreateTimeBlockRequest,
  type Interval,
  type TimeBlock,
} from '@dayline/core';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { timeBlocks } from '../tables/schedules';

interface TimeBlockFilter {
  /** Undefined stands for everyone. */
  staffIds: string[] | undefined;
  /** Each block overlaps it. */
  interval: Interval;
}

interface TimeBlockPage {
  limit: number;
  after?: [startAt: string, id: string];
}

const timeBlockColumns = {
  id: timeBlocks.id,
  shopId: timeBlocks.shopId,
  staffId: timeBlocks.staffId,
  startAt: timeBlocks.startAt,
  endAt: timeBlocks.endAt,
  label: timeBlocks.label,
};

export function insertTimeBlock(
  database: Database,
  shopId: string,
  fields: CreateTimeBlockRequest,
): Promise<TimeBlock> {
  return database
    .insert(timeBlocks)
    .values({ ...fields, shopId })
    .returning(timeBlockColumns)
    .then(getOnlyRow);
}

export function selectTimeBlocks(
  database: Database,
  shopId: string,
  { staffIds, interval }: TimeBlockFilter,
  { limit, after }: TimeBlockPage,
): Promise<TimeBlock[]> {
  const { id, staffId, startAt, endAt } = timeBlocks;
  return database
    .select(timeBlockColumns)
    .from(timeBlocks)
    .where(
      and(
        eq(timeBlocks.shopId, shopId),
        staffIds && inArray(staffId, staffIds),
        gt(startAt, toTimestamp(interval.startMs - MAX_TIME_BLOCK_MS)),
        lt(startAt, toTimestamp(interval.endMs)),
        gt(endAt, toTimestamp(interval.startMs)),
        after && sql`(${startAt}, ${id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(startAt, id)
    .limit(limit);
}

export function findTimeBlock(
  database: Database,
  shopId: string,
  timeBlockId: string,
): Promise<TimeBlock | undefined> {
  return database
    .select(timeBlockColumns)
    .from(timeBlocks)
    .where(and(eq(timeBlocks.shopId, shopId), eq(timeBlocks.id, timeBlockId)))
    .then(getOptionalRow);
}

export function findTimeBlockByClientId(
  database: Database,
  shopId: string,
  { staffId, clientId }: { staffId: string; clientId: string },
): Promise<TimeBlock | undefined> {
  return database
    .select(timeBlockColumns)
    .from(timeBlocks)
    .where(
      and(
        eq(timeBlocks.shopId, shopId),
        eq(timeBlocks.staffId, staffId),
        eq(timeBlocks.clientId, clientId),
      ),
    )
    .then(getOptionalRow);
}

export function updateTimeBlock(
  database: Database,
  timeBlock: TimeBlock,
): Promise<TimeBlock> {
  return database
    .update(timeBlocks)
    .set(timeBlock)
    .where(eq(timeBlocks.id, timeBlock.id))
    .returning(timeBlockColumns)
    .then(getOnlyRow);
}

export async function deleteTimeBlock(
  database: Database,
  timeBlockId: string,
): Promise<void> {
  await database.delete(timeBlocks).where(eq(timeBlocks.id, timeBlockId));
}
