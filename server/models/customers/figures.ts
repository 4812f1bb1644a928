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
  notExists,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { isUpcoming } from '../bookings/filter';
import { getOptionalRow, type Database } from '../database';
import { bookings } from '../tables/bookings';
import { customerProfiles, customerStats } from '../tables/customers';
import { profileColumns } from './profiles';

export const isStatsOfProfile = and(
  eq(customerStats.shopId, customerProfiles.shopId),
  eq(customerStats.profileId, customerProfiles.id),
);

const isBookingOfProfile = and(
  eq(bookings.shopId, customerProfiles.shopId),
  eq(bookings.customerProfileId, customerProfiles.id),
);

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
      upcomingCount: database.$count(
        bookings,
        and(isBookingOfProfile, isUpcoming(nowMs)),
      ),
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
  const upcomingBookings = new QueryBuilder()
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(isBookingOfProfile, isUpcoming(nowMs)));
  return and(
    lte(customerStats.dueAt, toTimestamp(nowMs)),
    not(customerProfiles.blocked),
    notExists(upcomingBookings),
  );
}

export function getDueSince(nowMs: number): SQL<CustomerProfile['dueSince']> {
  const { dueAt } = customerStats;
  return sql`case when ${isDue(nowMs)} then ${dueAt} end`.mapWith(dueAt);
}

function coalesceToZero(column: Column): SQL<number> {
  return sql`coalesce(${column}, 0)`.mapWith(Number);
}
