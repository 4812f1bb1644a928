import { inArray, sql } from 'drizzle-orm';
import type { Database } from './database';
import type { photos, services } from './tables/catalog';

/** Sets the `sortOrder` of each of `rows` to its index, in one statement. */
export async function updateSortOrder(
  database: Database,
  table: typeof photos | typeof services,
  rows: { id: string }[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await database
    .update(table)
    .set({
      sortOrder: sql`array_position(${sql.param(ids)}::uuid[], ${table.id}) - 1`,
    })
    .where(inArray(table.id, ids));
}
