/** What an import's transaction does before and after it writes many rows. */
import { sql } from 'drizzle-orm';
import type { Database } from '../database';

/** With fewer new rows, any plan is fast. */
const MIN_ANALYZED_ROW_COUNT = 1000;

/** Each flush of a search index's pending list rewrites much of the index, so a longer list saves most of that work. */
export async function raiseMemoryLimits(database: Database): Promise<void> {
  await database.execute(sql`
    select set_config('gin_pending_list_limit', '64MB', true),
      set_config('work_mem', '64MB', true)
  `);
}

/** The planner expects one row of a shop that its statistics lack, and would read all of them for each lookup. */
export async function updateShopStatistics(
  database: Database,
  createdCount: number,
): Promise<void> {
  if (createdCount < MIN_ANALYZED_ROW_COUNT) return;
  await database.execute(sql`
    analyze (skip_locked)
      customer_profiles (shop_id), bookings (shop_id, customer_profile_id)
  `);
}
