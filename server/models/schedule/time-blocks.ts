import {
  MAX_TIME_BLOCK_MS,
  toTimestamp,
  type CreateTimeBlockRequest,
  type Interval,
  type TimeBlock,
} from '@dayline/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
import { staffMembers } from '../tables/catalog';
import { timeBlocks } from '../tables/schedules';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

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

const isInShop = eq(timeBlocks.shopId, sql.placeholder('shopId'));

const getPageQuery = definePreparedQuery((database) => {
  const { id, staffId, startAt, endAt } = timeBlocks;
  const staffIds = hideFromPlanner('staffIds', 'uuid[]');
  return database
    .select(timeBlockColumns)
    .from(timeBlocks)
    .where(
      and(
        isInShop,
        sql`(${staffIds} is null or ${staffId} = any(${staffIds}))`,
        sql`(${startAt}, ${id}) > (${sql.placeholder('afterStartAt')}, ${sql.placeholder('afterId')})`,
        lt(startAt, sql.placeholder('startsBefore')),
        gt(endAt, sql.placeholder('endsAfter')),
      ),
    )
    .orderBy(startAt, id)
    .limit(sql.placeholder('limit'))
    .prepare('select_time_blocks');
});

export function selectTimeBlocks(
  database: Database,
  shopId: string,
  { staffIds, interval }: TimeBlockFilter,
  { limit, after }: TimeBlockPage,
): Promise<TimeBlock[]> {
  const earliestStartAt = toTimestamp(interval.startMs - MAX_TIME_BLOCK_MS);
  const [afterStartAt, afterId] = after ?? [earliestStartAt, LOWEST_ID];
  return getPageQuery(database).execute({
    shopId,
    staffIds: staffIds ?? null,
    afterStartAt,
    afterId,
    startsBefore: toTimestamp(interval.endMs),
    endsAfter: toTimestamp(interval.startMs),
    limit,
  });
}

/** Selects the blocks that have not ended at `nowMs`. */
export function selectUpcomingTimeBlocks(
  database: Database,
  shopId: string,
  nowMs: number,
): Promise<TimeBlock[]> {
  return database
    .select(timeBlockColumns)
    .from(timeBlocks)
    .where(
      and(
        eq(timeBlocks.shopId, shopId),
        gt(timeBlocks.startAt, toTimestamp(nowMs - MAX_TIME_BLOCK_MS)),
        gt(timeBlocks.endAt, toTimestamp(nowMs)),
      ),
    );
}

const getByIdQuery = definePreparedQuery((database) =>
  database
    .select(timeBlockColumns)
    .from(timeBlocks)
    .where(and(isInShop, eq(timeBlocks.id, sql.placeholder('timeBlockId'))))
    .prepare('find_time_block'),
);

export function findTimeBlock(
  database: Database,
  shopId: string,
  timeBlockId: string,
): Promise<TimeBlock | undefined> {
  return getByIdQuery(database)
    .execute({ shopId, timeBlockId })
    .then(getOptionalRow);
}

const getByClientIdQuery = definePreparedQuery((database) => {
  const shopStaffIds = database
    .select({ id: staffMembers.id })
    .from(staffMembers)
    .where(eq(staffMembers.shopId, sql.placeholder('shopId')));
  return database
    .select(timeBlockColumns)
    .from(timeBlocks)
    .where(
      and(
        isInShop,
        // The index has `staff_id` before `client_id`, so without this it is read for all of history.
        sql`${timeBlocks.staffId} = any(array(${shopStaffIds}))`,
        eq(timeBlocks.clientId, sql.placeholder('clientId')),
      ),
    )
    .prepare('find_time_block_by_client_id');
});

/** Searches the blocks of every staff member, since a block can move to another. */
export function findTimeBlockByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<TimeBlock | undefined> {
  return getByClientIdQuery(database)
    .execute({ shopId, clientId })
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

/** Stores the `startAt` and `endAt` of each of `movedBlocks` in one query. */
export async function updateTimeBlockTimes(
  database: Database,
  movedBlocks: TimeBlock[],
): Promise<void> {
  await database.execute(sql`
    update time_blocks
    set start_at = moved."startAt", end_at = moved."endAt"
    from json_to_recordset(${JSON.stringify(movedBlocks)})
      as moved (id uuid, "startAt" timestamptz, "endAt" timestamptz)
    where time_blocks.id = moved.id
  `);
}

export async function deleteTimeBlock(
  database: Database,
  timeBlockId: string,
): Promise<void> {
  await database.delete(timeBlocks).where(eq(timeBlocks.id, timeBlockId));
}

export async function deleteTimeBlocksByStaff(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<void> {
  await database
    .delete(timeBlocks)
    .where(and(eq(timeBlocks.shopId, shopId), eq(timeBlocks.staffId, staffId)));
}
