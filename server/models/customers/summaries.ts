import type { CustomerSummary } from '@dayline/core';
import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database';
import { bookings } from '../tables/bookings';
import { customerProfiles } from '../tables/customers';

const selectedBookings = alias(bookings, 'selected_bookings');

/** Selects a summary for each of `bookingIds` that has a profile. With `staffIds`, only their bookings count. */
export function selectCustomerSummaries(
  database: Database,
  bookingIds: string[],
  staffIds: string[] | undefined,
): Promise<{ bookingId: string; summary: CustomerSummary }[]> {
  const countBookings = (condition: SQL | undefined): SQL<number> =>
    database.$count(
      bookings,
      and(
        eq(bookings.customerProfileId, customerProfiles.id),
        staffIds && inArray(bookings.staffId, staffIds),
        condition,
      ),
    );
  return database
    .select({
      bookingId: selectedBookings.id,
      summary: {
        notes: customerProfiles.notes,
        blocked: customerProfiles.blocked,
        visitCount: countBookings(eq(bookings.status, 'completed')),
        earlierNoShowCount: countBookings(
          and(
            eq(bookings.status, 'no_show'),
            lt(bookings.startAt, selectedBookings.startAt),
          ),
        ),
      },
    })
    .from(selectedBookings)
    .innerJoin(
      customerProfiles,
      and(
        eq(customerProfiles.shopId, selectedBookings.shopId),
        eq(customerProfiles.id, selectedBookings.customerProfileId),
      ),
    )
    .where(inArray(selectedBookings.id, bookingIds));
}
