import { toTimestamp } from '@dayline/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written in the API's timestamp format. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => toTimestamp(Date.parse(value)),
});

export function toEpochMs(timestamp: SQLWrapper): SQL<number> {
  return sql`(date_part('epoch', ${timestamp}) * 1000)::bigint`.mapWith(Number);
}
