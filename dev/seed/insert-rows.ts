import type { Database } from '@dayline/server/models/database/index';
import { sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/**
 * Sends `rows` as one JSON parameter, since Drizzle's `values` takes about a
 * second to bind this many. A field that only some rows have is null in the rest.
 */
export async function insertRows(
  database: Database,
  table: Table,
  rows: object[],
): Promise<void> {
  const records = rows.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([key, value]) => [toSnakeCase(key), value]),
    ),
  );
  const columnNames = [...new Set(records.flatMap(Object.keys))];
  const columns = sql.join(columnNames.map(sql.identifier), sql`, `);
  await database.execute(sql`
    insert into ${table} (${columns})
    select ${columns}
    from json_populate_recordset(null::${table}, ${JSON.stringify(records)})
  `);
}
