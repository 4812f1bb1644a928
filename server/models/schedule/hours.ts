import type { HoursRange, ReplaceHoursRequest } from '@dayline/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { hoursRanges } from '../tables/schedules';

export function selectHoursRanges(
  database: Database,
  shopId: string,
): Promise<HoursRange[]> {
  return database
    .select()
    .from(hoursRanges)
    .where(eq(hoursRanges.shopId, shopId))
    .orderBy(
      sql`${hoursRanges.staffId} nulls first`,
      hoursRanges.weekday,
      hoursRanges.openMin,
    );
}

export async function replaceHoursRanges(
  database: Database,
  shopId: string,
  { staffId, ranges }: ReplaceHoursRequest,
): Promise<void> {
  await database
    .delete(hoursRanges)
    .where(
      and(
        eq(hoursRanges.shopId, shopId),
        sql`${hoursRanges.staffId} is not distinct from ${staffId}`,
      ),
    );
  if (ranges.length === 0) return;
  await database
    .insert(hoursRanges)
    .values(ranges.map((range) => ({ ...range, shopId, staffId })));
}
