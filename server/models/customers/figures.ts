/** Reads profiles with the figures of their bookings. */
import {
  toTimestamp,
  type CustomerProfile,
  type CustomerProfileDetail,
} from '@dayline/core';
import {
  and,
  desc,
  eq,
  lte,
  not,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { canEndAfter, isUpcoming } from '../bookings/filter';
import { getOptionalRow, type Database } from '../database';
import { bookings } from '../tables/bookings';
import { customerProfiles, customerStats } from '../tables/customers';
import { profileColumns } from './profiles';

export const isStatsOfProfile = and(
  eq(customerStats.shopId, customerProfiles.shopId),
  eq(customerStats.profileId, customerProfiles.id),
);

/** Leaves out `shopId`: for a shop that is newer than its statistics, the planner would read all of its bookings. */
const isBookingOfProfile = eq(bookings.customerProfileId, customerProfiles.id);

export const listColumns = {
  ...profileColumns,
  visitCount: coalesceToZero(customerStats.visitCount),
  lastVisitAt: customerStats.lastVisitAt,
  usualIntervalDays: customerStats.usualIntervalDays,
};

export function findProfileDetail(
  database: Database,
  shopId: string,
  profileId: string,
  nowMs: number,
): Promise<CustomerProfileDetail | undefined> {
  const lastBooking = database
    .select({ serviceId: bookings.serviceId, staffId: bookings.staffId })
    .from(bookings)
    .where(isBookingOfProfile)
    .orderBy(
      desc(eq(bookings.status, 'completed')),
      desc(bookings.startAt),
      desc(bookings.id),
    )
    .limit(1)
    .as('last_booking');
  return database
    .select({
      ...listColumns,
      dueSince: getDueSince(nowMs),
      spentMinor: coalesceToZero(customerStats.spentMinor),
      noShowCount: coalesceToZero(customerStats.noShowCount),
      upcomingCount: countUpcomingBookings(nowMs),
      lastServiceId: lastBooking.serviceId,
      lastStaffId: lastBooking.staffId,
    })
    .from(customerProfiles)
    .leftJoin(customerStats, isStatsOfProfile)
    .leftJoinLateral(lastBooking, sql`true`)
    .where(
      and(
        eq(customerProfiles.shopId, shopId),
        eq(customerProfiles.id, profileId),
      ),
    )
    .then(getOptionalRow);
}

export function isDue(nowMs: number): SQL | undefined {
  return and(
    lte(customerStats.dueAt, toTimestamp(nowMs)),
    not(customerProfiles.blocked),
    // The planner expects almost no row to match `= 0`, and would then sort all regulars.
    lte(countUpcomingBookings(nowMs), 0),
  );
}

export function getDueSince(nowMs: number): SQL<CustomerProfile['dueSince']> {
  const { dueAt } = customerStats;
  return sql`case when ${isDue(nowMs)} then ${dueAt} end`.mapWith(dueAt);
}

/** With the status in `where`, the planner can read all of the shop's active bookings for each profile. */
function countUpcomingBookings(nowMs: number): SQL<number> {
  return sql`(
    select count(*) filter (where ${isUpcoming(nowMs)})
    from ${bookings}
    where ${isBookingOfProfile} and ${canEndAfter(nowMs)}
  )`.mapWith(Number);
}

function coalesceToZero(column: Column): SQL<number> {
  return sql`coalesce(${column}, 0)`.mapWith(Number);
}
