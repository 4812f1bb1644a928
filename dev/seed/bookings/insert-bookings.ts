import type { Database } from '@dayline/server/models/database/index';
import { users } from '@dayline/server/models/tables/accounts';
import {
  bookingEvents,
  bookings,
} from '@dayline/server/models/tables/bookings';
import { conversations } from '@dayline/server/models/tables/chat';
import { customerProfiles } from '@dayline/server/models/tables/customers';
import { sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Salon } from '../salon';
import { generateBookingRows, type BookingRow } from './booking-rows';

export async function insertBookings(
  database: Database,
  salon: Salon,
): Promise<BookingRow[]> {
  const { userRows, profileRows, bookingRows, eventRows } =
    generateBookingRows(salon);
  await insertRows(database, users, userRows);
  await insertRows(database, customerProfiles, profileRows);
  await insertRows(database, bookings, bookingRows);
  await insertRows(database, bookingEvents, eventRows);
  await insertRows(
    database,
    conversations,
    bookingRows
      .filter(({ customerId }) => customerId)
      .map(({ id, shopId, staffId, customerId }) => ({
        bookingId: id,
        shopId,
        staffId,
        customerId,
      })),
  );
  return bookingRows;
}

/**
 * Sends `rows` as one JSON parameter, since Drizzle's `values` takes about a
 * second to bind this many. A field that only some rows have is null in the rest.
 */
async function insertRows(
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
