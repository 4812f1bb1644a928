/** Which profile each booking belongs to. A change of it leaves `updatedAt`, which the customer sees. */
import type { Booking, Contact } from '@dayline/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { stateColumns, type StateRow } from '../bookings/customer';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { bookings } from '../tables/bookings';

export interface ProfileLink {
  customerProfileId: string;
  suppliedProfileFields: (keyof Contact)[];
}

/** What a walk-in has in place of a `ProfileLink`. */
export const NO_PROFILE_LINK = {
  customerProfileId: null,
  suppliedProfileFields: [],
};

type LinkedBooking = StateRow &
  Pick<Booking, 'customerEmail'> &
  Pick<ProfileLink, 'suppliedProfileFields'>;

const getLinkedQuery = definePreparedQuery((database) =>
  database
    .select({
      ...stateColumns,
      customerEmail: bookings.customerEmail,
      suppliedProfileFields: bookings.suppliedProfileFields,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.shopId, sql.placeholder('shopId')),
        eq(bookings.customerProfileId, sql.placeholder('profileId')),
      ),
    )
    .prepare('select_linked_bookings'),
);

export function selectLinkedBookings(
  database: Database,
  shopId: string,
  profileId: string,
): Promise<LinkedBooking[]> {
  return getLinkedQuery(database).execute({ shopId, profileId });
}

export async function updateProfileLink(
  database: Database,
  bookingId: string,
  link: ProfileLink,
): Promise<void> {
  await database.update(bookings).set(link).where(eq(bookings.id, bookingId));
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
