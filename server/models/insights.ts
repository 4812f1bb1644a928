/** The input of `computeInsights`. Deleted services and staff members are included. */
import {
  SCHEDULED_STATUSES,
  type BookedStaffMember,
  type NamedEntity,
  type PricedBooking,
  type VisitSpan,
} from '@dayline/core';
import { and, eq, isNotNull, max, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { matchesFilter, type BookingFilter } from './bookings/filter';
import { groupColumns, sharedColumns } from './bookings/scheduled';
import { toEpochMs } from './columns';
import { getOnlyRow, type Database } from './database';
import { bookings } from './tables/bookings';
import { services, staffMembers } from './tables/catalog';

export async function selectPricedBookings(
  database: Database,
  shopId: string,
  range: BookingFilter,
): Promise<PricedBooking[]> {
  const groups = await database
    .select({ ...groupColumns, priceMinor: bookings.priceMinor })
    .from(bookings)
    .where(matchesFilter(shopId, { ...range, statuses: SCHEDULED_STATUSES }))
    .groupBy(...Object.values(sharedColumns), bookings.priceMinor);
  return groups.flatMap(({ startsMs, ...fields }) =>
    startsMs.map((startMs) => ({ startMs, ...fields })),
  );
}

export async function selectVisitSpans(
  database: Database,
  shopId: string,
  range: BookingFilter,
): Promise<VisitSpan[]> {
  const visits = alias(bookings, 'visits');
  const firstVisit = database
    .select({ startAt: min(visits.startAt) })
    .from(visits)
    .where(
      and(
        eq(visits.customerProfileId, bookings.customerProfileId),
        eq(visits.status, 'completed'),
      ),
    );
  const spans = database
    .select({
      span: sql`array[${toEpochMs(firstVisit)}, ${toEpochMs(max(bookings.startAt))}]`.as(
        'span',
      ),
    })
    .from(bookings)
    .where(
      and(
        matchesFilter(shopId, { ...range, statuses: ['completed'] }),
        isNotNull(bookings.customerProfileId),
      ),
    )
    .groupBy(bookings.customerProfileId)
    .as('spans');
  const { visitSpans } = await database
    .select({ visitSpans: sql<VisitSpan[] | null>`json_agg(${spans.span})` })
    .from(spans)
    .then(getOnlyRow);
  return visitSpans ?? [];
}

export function selectBookedStaff(
  database: Database,
  shopId: string,
): Promise<BookedStaffMember[]> {
  const starts = database
    .select({
      first: min(bookings.startAt).as('first'),
      last: max(bookings.startAt).as('last'),
    })
    .from(bookings)
    .where(eq(bookings.staffId, staffMembers.id))
    .as('starts');
  return database
    .select({
      id: staffMembers.id,
      name: staffMembers.displayName,
      active: sql<boolean>`${staffMembers.active} and ${staffMembers.deletedAt} is null`,
      firstStartMs: toEpochMs(starts.first),
      lastStartMs: toEpochMs(starts.last),
    })
    .from(staffMembers)
    .innerJoinLateral(starts, isNotNull(starts.first))
    .where(eq(staffMembers.shopId, shopId))
    .orderBy(staffMembers.creationOrder);
}

export function selectServiceNames(
  database: Database,
  shopId: string,
): Promise<NamedEntity[]> {
  return database
    .select({ id: services.id, name: services.name })
    .from(services)
    .where(eq(services.shopId, shopId))
    .orderBy(services.sortOrder, services.id);
}
