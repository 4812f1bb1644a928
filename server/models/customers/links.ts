/** Which profile each booking belongs to. A change of it leaves `updatedAt`, which the customer sees. */
import type { Booking, Contact } from '@dayline/core';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { stateColumns, type StateRow } from '../bookings/customer';
import { getSortColumns, isAfter, type BookingPage } from '../bookings/page';
import type { Database } from '../database';
import { bookings } from '../tables/bookings';
import { customerProfiles } from '../tables/customers';
import { shops } from '../tables/shops';

export interface ProfileLink {
  customerProfileId: string;
  suppliedProfileFields: (keyof Contact)[];
}

export interface BookingLink extends ProfileLink {
  bookingId: string;
}

const contactColumns = {
  customerName: bookings.customerName,
  customerPhone: bookings.customerPhone,
  customerEmail: bookings.customerEmail,
};

type BookingContact = Pick<Booking, keyof typeof contactColumns>;

export type LinkedBooking = StateRow &
  BookingContact &
  Pick<ProfileLink, 'suppliedProfileFields'>;

export interface UnlinkedBooking
  extends BookingContact, Pick<Booking, 'id' | 'startAt' | 'source'> {
  /** When it was made, or its start if it was entered afterwards. */
  createdAt: string;
}

export type UnlinkedShop = Pick<
  typeof shops.$inferSelect,
  'id' | 'countryCode'
>;

const isUnlinked = and(
  isNull(bookings.customerProfileId),
  ne(bookings.customerName, ''),
);

/** Selects the shops that have a booking with a customer name and no profile. */
export function selectUnlinkedShops(
  database: Database,
): Promise<UnlinkedShop[]> {
  const shopIds = database
    .selectDistinct({ shopId: bookings.shopId })
    .from(bookings)
    .where(isUnlinked);
  return database
    .select({ id: shops.id, countryCode: shops.countryCode })
    .from(shops)
    .where(inArray(shops.id, shopIds));
}

export function selectUnlinkedBookings(
  database: Database,
  shopId: string,
  page: BookingPage,
): Promise<UnlinkedBooking[]> {
  return database
    .select({
      ...contactColumns,
      id: bookings.id,
      startAt: bookings.startAt,
      source: bookings.source,
      createdAt: sql`least(
        start_at, updated_at,
        (select min(at) from booking_events where booking_id = bookings.id)
      )`.mapWith(bookings.startAt),
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.shopId, shopId),
        isUnlinked,
        page.after && isAfter(page.after, page.order),
      ),
    )
    .orderBy(...getSortColumns(page))
    .limit(page.limit);
}

export function selectLinkedBookings(
  database: Database,
  shopId: string,
  profileId: string,
): Promise<LinkedBooking[]> {
  return database
    .select({
      ...stateColumns,
      ...contactColumns,
      suppliedProfileFields: bookings.suppliedProfileFields,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.shopId, shopId),
        eq(bookings.customerProfileId, profileId),
      ),
    );
}

export async function updateProfileLinks(
  database: Database,
  links: BookingLink[],
): Promise<void> {
  await database.execute(sql`
    update ${bookings}
    set customer_profile_id = "customerProfileId",
      supplied_profile_fields = "suppliedProfileFields"
    from json_to_recordset(${JSON.stringify(links)}) as link (
      "bookingId" uuid, "customerProfileId" uuid, "suppliedProfileFields" text[]
    )
    where ${bookings.id} = "bookingId"
  `);
}

/** Gives `profileId` the bookings of `duplicateId`, and returns those of both. None of them counts as a field's source any longer. */
export function mergeProfileLinks(
  database: Database,
  shopId: string,
  profileId: string,
  duplicateId: string,
): Promise<StateRow[]> {
  return database
    .update(bookings)
    .set({ customerProfileId: profileId, suppliedProfileFields: [] })
    .where(
      and(
        eq(bookings.shopId, shopId),
        inArray(bookings.customerProfileId, [profileId, duplicateId]),
      ),
    )
    .returning(stateColumns);
}

/** Until autovacuum does this, the planner assumes that no booking has a profile. */
export async function updateLinkStatistics(database: Database): Promise<void> {
  await database.execute(sql`analyze ${bookings}, ${customerProfiles}`);
}
