import type { DateHours, DateRange } from '@dayline/core';
import { and, arrayContains, between, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { dateHours } from '../tables/schedules';

const dateHoursColumns = {
  staffId: dateHours.staffId,
  date: dateHours.date,
  ranges: dateHours.ranges,
  workingStaffIds: dateHours.workingStaffIds,
};

const getListQuery = definePreparedQuery((database) =>
  database
    .select(dateHoursColumns)
    .from(dateHours)
    .where(
      and(
        eq(dateHours.shopId, sql.placeholder('shopId')),
        between(dateHours.date, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .orderBy(dateHours.date, dateHours.staffId)
    .prepare('select_date_hours'),
);

export function selectDateHours(
  database: Database,
  shopId: string,
  { from, to }: DateRange,
): Promise<DateHours[]> {
  return getListQuery(database).execute({ shopId, from, to });
}

export async function upsertDateHours(
  database: Database,
  shopId: string,
  fields: DateHours,
): Promise<void> {
  await database
    .insert(dateHours)
    .values({ ...fields, shopId })
    .onConflictDoUpdate({
      target: [dateHours.shopId, dateHours.date, dateHours.staffId],
      set: fields,
    });
}

export async function deleteDateHours(
  database: Database,
  shopId: string,
  { staffId, date }: Pick<DateHours, 'staffId' | 'date'>,
): Promise<void> {
  await database
    .delete(dateHours)
    .where(
      and(
        eq(dateHours.shopId, shopId),
        eq(dateHours.date, date),
        staffId ? eq(dateHours.staffId, staffId) : isNull(dateHours.staffId),
      ),
    );
}

/** Deletes the rows of `staffId`, and removes it from the `workingStaffIds` of the shop's. */
export async function removeStaffFromDateHours(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<void> {
  const { workingStaffIds } = dateHours;
  const isInShop = eq(dateHours.shopId, shopId);
  await database
    .delete(dateHours)
    .where(and(isInShop, eq(dateHours.staffId, staffId)));
  await database
    .update(dateHours)
    .set({ workingStaffIds: sql`array_remove(${workingStaffIds}, ${staffId})` })
    .where(and(isInShop, arrayContains(workingStaffIds, [staffId])));
}
