import type { Booking, CustomerProfile } from '@dayline/core';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { matchesFilter, type BookingFilter } from './bookings/filter';
import { toEpochMs } from './columns';
import { isStatsOfProfile, listColumns } from './customers/figures';
import { getOnlyRow, type Database } from './database';
import { definePreparedQuery, hideFromPlanner } from './prepared-query';
import { bookings } from './tables/bookings';
import { staffMembers } from './tables/catalog';
import { customerProfiles, customerStats } from './tables/customers';

const bookingColumns = {
  customerName: bookings.customerName,
  isWalkIn: bookings.isWalkIn,
  customerPhone: bookings.customerPhone,
  customerEmail: bookings.customerEmail,
  serviceName: bookings.serviceName,
  staffName: staffMembers.displayName,
  durationMin: bookings.durationMin,
  partySize: bookings.partySize,
  priceMinor: bookings.priceMinor,
  currency: bookings.currency,
  status: bookings.status,
  source: bookings.source,
  note: bookings.note,
};

export interface ExportedBooking extends Pick<
  Booking,
  keyof typeof bookingColumns
> {
  startMs: number;
}

export type ExportedProfile = Pick<CustomerProfile, keyof typeof listColumns>;

/** The ids arrive as one row, which takes far less memory than a row each. */
export async function selectBookingIds(
  database: Database,
  shopId: string,
  filter: BookingFilter,
): Promise<string[]> {
  const { ids } = await database
    .select({ ids: sql<string[] | null>`json_agg(id order by start_at, id)` })
    .from(bookings)
    .where(matchesFilter(shopId, filter))
    .then(getOnlyRow);
  return ids ?? [];
}

const getBookingsQuery = definePreparedQuery((database) =>
  database
    .select({ ...bookingColumns, startMs: toEpochMs(bookings.startAt) })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(isInBatch(bookings.id))
    .orderBy(bookings.startAt, bookings.id)
    .prepare('select_exported_bookings'),
);

export function selectExportedBookings(
  database: Database,
  ids: string[],
): Promise<ExportedBooking[]> {
  return getBookingsQuery(database).execute({ ids });
}

export async function selectProfileIds(
  database: Database,
  shopId: string,
): Promise<string[]> {
  const { ids } = await database
    .select({ ids: sql<string[] | null>`json_agg(id order by creation_order)` })
    .from(customerProfiles)
    .where(eq(customerProfiles.shopId, shopId))
    .then(getOnlyRow);
  return ids ?? [];
}

const getProfilesQuery = definePreparedQuery((database) =>
  database
    .select(listColumns)
    .from(customerProfiles)
    .leftJoin(customerStats, isStatsOfProfile)
    .where(
      and(
        eq(customerProfiles.shopId, sql.placeholder('shopId')),
        isInBatch(customerProfiles.id),
      ),
    )
    .orderBy(customerProfiles.creationOrder)
    .prepare('select_exported_profiles'),
);

export function selectExportedProfiles(
  database: Database,
  shopId: string,
  ids: string[],
): Promise<ExportedProfile[]> {
  return getProfilesQuery(database).execute({ shopId, ids });
}

/** If the planner saw the length of `ids`, it would read whole tables for each batch. */
function isInBatch(idColumn: Column): SQL {
  return sql`${idColumn} = any(${hideFromPlanner('ids', 'uuid[]')})`;
}
