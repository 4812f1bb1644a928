import type { DateHours } from '@dayline/core';
import { and, between, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database';
import { dateHours } from '../tables/schedules';
import type { CalendarDates } from './shop-calendar';

const dateHoursColumns = {
  staffId: dateHours.staffId,
  date: dateHours.date,
  ranges: dateHours.ranges,
  workingStaffIds: dateHours.workingStaffIds,
};

export function selectDateHours(
  database: Database,
  shopId: string,
  { from, to }: CalendarDates,
): Promise<DateHours[]> {
  return database
    .select(dateHoursColumns)
    .from(dateHours)
    .where(and(eq(dateHours.shopId, shopId), between(dateHours.date, from, to)))
    .orderBy(dateHours.date, dateHours.staffId);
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
