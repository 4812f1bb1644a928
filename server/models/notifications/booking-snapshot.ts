import type { Booking, Shop, User } from '@dayline/core';
import { eq, sql } from 'drizzle-orm';
import { bookingColumns, isListedBooking } from '../bookings/bookings';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { shopColumns } from '../shops';
import { users } from '../tables/accounts';
import { bookingEvents, bookings } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { shops } from '../tables/shops';

/** The fields that a reschedule or a status move overwrites. */
export interface BookingVersion extends Pick<
  Booking,
  | 'status'
  | 'statusReason'
  | 'startAt'
  | 'endAt'
  | 'serviceName'
  | 'staffName'
  | 'priceMinor'
  | 'updatedAt'
> {
  /** Reschedules and status moves so far. */
  changeCount: number;
}

interface CustomerRecipient extends Pick<User, 'email' | 'reminderEmails'> {
  unsubscribeToken: string;
}

/** What every notification is written from. */
export interface BookingSnapshot {
  shop: Shop;
  booking: Booking & BookingVersion;
  customer: CustomerRecipient | null;
}

const changeCount = sql`(
  select count(${bookingEvents.fromStatus}) from ${bookingEvents}
  where ${bookingEvents.bookingId} = ${bookings.id}
)`.mapWith(Number);

const getVersionsQuery = definePreparedQuery((database) =>
  database
    .select({
      bookingId: bookings.id,
      status: bookings.status,
      statusReason: bookings.statusReason,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
      serviceName: bookings.serviceName,
      staffName: staffMembers.displayName,
      priceMinor: bookings.priceMinor,
      updatedAt: bookings.updatedAt,
      changeCount,
    })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(isListedBooking)
    .prepare('select_booking_versions'),
);

/** Returns the versions by booking id. */
export async function selectBookingVersions(
  database: Database,
  bookingIds: string[],
): Promise<Map<string, BookingVersion>> {
  const rows = await getVersionsQuery(database).execute({ bookingIds });
  return new Map(rows.map(({ bookingId, ...version }) => [bookingId, version]));
}

export async function getBookingVersion(
  database: Database,
  bookingId: string,
): Promise<BookingVersion> {
  const versionById = await selectBookingVersions(database, [bookingId]);
  return getOnlyRow([...versionById.values()]);
}

const getSnapshotQuery = definePreparedQuery((database) =>
  database
    .select({
      shop: shopColumns,
      booking: { ...bookingColumns, changeCount },
      customer: {
        email: users.email,
        reminderEmails: users.reminderEmails,
        unsubscribeToken: users.unsubscribeToken,
      },
    })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .innerJoin(shops, eq(shops.id, bookings.shopId))
    .leftJoin(users, eq(users.id, bookings.customerId))
    .where(eq(bookings.id, sql.placeholder('bookingId')))
    .prepare('find_booking_snapshot'),
);

export function findBookingSnapshot(
  database: Database,
  bookingId: string,
): Promise<BookingSnapshot | undefined> {
  return getSnapshotQuery(database).execute({ bookingId }).then(getOptionalRow);
}

/** Returns `snapshot` with its booking as it was at `version`. */
export function applyVersion(
  snapshot: BookingSnapshot,
  version: BookingVersion,
): BookingSnapshot {
  return { ...snapshot, booking: { ...snapshot.booking, ...version } };
}
