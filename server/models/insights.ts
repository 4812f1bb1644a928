/** The input of `computeInsights`. Deleted services and staff members are included. */
import {
  SCHEDULED_STATUSES,
  type BookedStaffMember,
  type InsightsRange,
  type NamedEntity,
  type PricedBooking,
  type VisitSpan,
} from '@dayline/core';
import { and, eq, inArray, isNotNull, max, min, sql } from 'drizzle-orm';
import { matchesFilter } from './bookings/filter';
import { groupColumns, sharedColumns } from './bookings/scheduled';
import { toEpochMs } from './columns';
import { getOnlyRow, type Database } from './database';
import { bookings } from './tables/bookings';
import { services, staffMembers } from './tables/catalog';
import { customerStats } from './tables/customers';

export async function selectPricedBookings(
  database: Database,
  shopId: string,
  range: InsightsRange,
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
  range: InsightsRange,
): Promise<VisitSpan[]> {
  const lastVisits = database
    .select({
      profileId: bookings.customerProfileId,
      startAt: max(bookings.startAt).as('last_start_at'),
    })
    .from(bookings)
    .where(
      matchesFilter(shopId, {
        ...range,
        statuses: ['completed'],
        endsByMs: range.markedByMs,
      }),
    )
    .groupBy(bookings.customerProfileId)
    .as('last_visits');
  const { visitSpans } = await database
    .select({
      visitSpans: sql<VisitSpan[] | null>`json_agg(array[
        ${toEpochMs(customerStats.firstVisitAt)},
        ${toEpochMs(lastVisits.startAt)}
      ])`,
    })
    .from(lastVisits)
    .innerJoin(
      customerStats,
      and(
        eq(customerStats.shopId, shopId),
        eq(customerStats.profileId, lastVisits.profileId),
      ),
    )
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
    .where(
      and(
        eq(bookings.staffId, staffMembers.id),
        inArray(bookings.status, SCHEDULED_STATUSES),
      ),
    )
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
