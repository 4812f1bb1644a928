import {
  OCCUPYING_STATUSES,
  toTimestamp,
  type Booking,
  type Interval,
} from '@dayline/core';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { bookings } from '../tables/bookings';
import { services } from '../tables/catalog';
import { calendarFeeds, memberships } from '../tables/memberships';
import { shops } from '../tables/shops';

/** Whose schedule a feed holds. */
interface FeedSource {
  shopId: string;
  shopName: string;
  staffId: string | null;
}

/** All that a feed may say about a booking. */
export interface FeedBooking extends Pick<
  Booking,
  | 'id'
  | 'serviceId'
  | 'serviceName'
  | 'staffId'
  | 'customerName'
  | 'isWalkIn'
  | 'startAt'
  | 'endAt'
  | 'partySize'
  | 'status'
  | 'updatedAt'
> {
  capacity: number;
}

export async function upsertCalendarFeed(
  database: Database,
  feed: typeof calendarFeeds.$inferInsert,
): Promise<void> {
  await database
    .insert(calendarFeeds)
    .values(feed)
    .onConflictDoUpdate({ target: calendarFeeds.membershipId, set: feed });
}

export function findCalendarFeed(
  database: Database,
  membershipId: string,
): Promise<{ createdAt: string } | undefined> {
  return database
    .select({ createdAt: calendarFeeds.createdAt })
    .from(calendarFeeds)
    .where(eq(calendarFeeds.membershipId, membershipId))
    .then(getOptionalRow);
}

export async function deleteCalendarFeed(
  database: Database,
  membershipId: string,
): Promise<void> {
  await database
    .delete(calendarFeeds)
    .where(eq(calendarFeeds.membershipId, membershipId));
}

export function findFeedSource(
  database: Database,
  tokenHash: string,
): Promise<FeedSource | undefined> {
  return database
    .select({
      shopId: shops.id,
      shopName: shops.name,
      staffId: memberships.staffId,
    })
    .from(calendarFeeds)
    .innerJoin(memberships, eq(memberships.id, calendarFeeds.membershipId))
    .innerJoin(shops, eq(shops.id, memberships.shopId))
    .where(eq(calendarFeeds.tokenHash, tokenHash))
    .then(getOptionalRow);
}

const getBookingsQuery = definePreparedQuery((database) =>
  database
    .select({
      id: bookings.id,
      serviceId: bookings.serviceId,
      serviceName: bookings.serviceName,
      staffId: bookings.staffId,
      customerName: bookings.customerName,
      isWalkIn: bookings.isWalkIn,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
      partySize: bookings.partySize,
      status: bookings.status,
      updatedAt: bookings.updatedAt,
      capacity: services.capacity,
    })
    .from(bookings)
    .innerJoin(services, eq(services.id, bookings.serviceId))
    .where(
      and(
        eq(bookings.staffId, sql.placeholder('staffId')),
        gte(bookings.startAt, sql.placeholder('startsFrom')),
        lt(bookings.startAt, sql.placeholder('startsBefore')),
        inArray(bookings.status, OCCUPYING_STATUSES).inlineParams(),
      ),
    )
    .orderBy(bookings.startAt, bookings.id)
    .prepare('select_feed_bookings'),
);

/** Selects the occupying bookings that start within `interval`. */
export function selectFeedBookings(
  database: Database,
  staffId: string,
  interval: Interval,
): Promise<FeedBooking[]> {
  return getBookingsQuery(database).execute({
    staffId,
    startsFrom: toTimestamp(interval.startMs),
    startsBefore: toTimestamp(interval.endMs),
  });
}
