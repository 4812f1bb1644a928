/** The bookings that one user holds as a customer. */
import {
  ACTIVE_STATUSES,
  toTimestamp,
  type Booking,
  type BookingSettings,
  type CustomerBooking,
  type CustomerBookingQuery,
  type Shop,
} from '@dayline/core';
import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  inArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { shopColumns } from '../shops';
import { bookings } from '../tables/bookings';
import { staffMembers } from '../tables/catalog';
import { conversations } from '../tables/chat';
import { reviews } from '../tables/reviews';
import { bookingSettings, shops } from '../tables/shops';
import { bookingColumns } from './bookings';
import { isUpcoming } from './filter';
import { getSortColumns, isAfter, type BookingPage } from './page';

/** Holds more than the customer may see. */
export interface StoredCustomerBooking
  extends Booking, Pick<CustomerBooking, 'unreadCount' | 'review'> {
  shop: Shop;
  bookingSettings: BookingSettings;
}

interface PeriodFilter extends Pick<CustomerBookingQuery, 'period'> {
  nowMs: number;
}

const customerBookingColumns = {
  ...bookingColumns,
  shop: shopColumns,
  bookingSettings: getTableColumns(bookingSettings),
  unreadCount: sql<number>`coalesce((
    select ${conversations.customerUnreadCount} from ${conversations}
    where ${conversations.bookingId} = ${bookings.id}
      and ${conversations.customerId} is not null
  ), 0)`,
  review: {
    id: reviews.id,
    rating: reviews.rating,
    text: reviews.text,
    reply: reviews.reply,
    repliedAt: reviews.repliedAt,
    createdAt: reviews.createdAt,
  },
};

export const stateColumns = {
  id: bookings.id,
  shopId: bookings.shopId,
  staffId: bookings.staffId,
  customerId: bookings.customerId,
  customerProfileId: bookings.customerProfileId,
  status: bookings.status,
  startAt: bookings.startAt,
};

export type StateRow = Pick<Booking, keyof typeof stateColumns>;

const isOwnUpcomingBooking = and(
  eq(bookings.customerId, sql.placeholder('customerId')),
  inArray(bookings.status, ACTIVE_STATUSES),
  gt(bookings.endAt, sql.placeholder('now')),
);

const getUpcomingQuery = definePreparedQuery((database) =>
  database
    .select({
      ...stateColumns,
      serviceName: bookings.serviceName,
      staffName: staffMembers.displayName,
    })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(isOwnUpcomingBooking)
    .prepare('select_upcoming_customer_bookings'),
);

/** Selects the bookings of `customerId` at every shop that are upcoming at `nowMs`. */
export function selectUpcomingCustomerBookings(
  database: Database,
  customerId: string,
  nowMs: number,
): Promise<(StateRow & Pick<Booking, 'serviceName' | 'staffName'>)[]> {
  return getUpcomingQuery(database).execute({
    customerId,
    now: toTimestamp(nowMs),
  });
}

const getSelfMadeCountQuery = definePreparedQuery((database) =>
  database
    .select({ bookingCount: count() })
    .from(bookings)
    .where(
      and(
        eq(bookings.shopId, sql.placeholder('shopId')),
        eq(bookings.source, 'customer'),
        isOwnUpcomingBooking,
      ),
    )
    .prepare('count_self_made_bookings'),
);

/** Counts only the bookings that are upcoming at `nowMs`. */
export async function countSelfMadeBookings(
  database: Database,
  shopId: string,
  customerId: string,
  nowMs: number,
): Promise<number> {
  const { bookingCount } = await getSelfMadeCountQuery(database)
    .execute({ shopId, customerId, now: toTimestamp(nowMs) })
    .then(getOnlyRow);
  return bookingCount;
}

const getUnlinkQuery = definePreparedQuery((database) =>
  database
    .update(bookings)
    .set({
      customerId: null,
      customerEmail: null,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(eq(bookings.customerId, sql.placeholder('customerId')))
    .returning(stateColumns)
    .prepare('unlink_customer_bookings'),
);

/** Clears the account and its email address from the bookings of every shop, and returns them. */
export function unlinkCustomerBookings(
  database: Database,
  customerId: string,
  updatedAt: string,
): Promise<StateRow[]> {
  return getUnlinkQuery(database).execute({ customerId, updatedAt });
}

/** Selects the bookings of `customerId` at every shop. */
export function selectCustomerBookingPage(
  database: Database,
  customerId: string,
  filter: PeriodFilter,
  page: BookingPage,
): Promise<StoredCustomerBooking[]> {
  return database
    .select(customerBookingColumns)
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .innerJoin(shops, eq(shops.id, bookings.shopId))
    .innerJoin(bookingSettings, eq(bookingSettings.shopId, bookings.shopId))
    .leftJoin(reviews, eq(reviews.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.customerId, customerId),
        matchesPeriod(filter),
        page.after && isAfter(page.after, page.order),
      ),
    )
    .orderBy(...getSortColumns(page))
    .limit(page.limit);
}

const isOwnBooking = and(
  eq(bookings.customerId, sql.placeholder('customerId')),
  eq(bookings.id, sql.placeholder('bookingId')),
);

const getCustomerBookingQuery = definePreparedQuery((database) =>
  database
    .select(customerBookingColumns)
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .innerJoin(shops, eq(shops.id, bookings.shopId))
    .innerJoin(bookingSettings, eq(bookingSettings.shopId, bookings.shopId))
    .leftJoin(reviews, eq(reviews.bookingId, bookings.id))
    .where(isOwnBooking)
    .prepare('find_customer_booking'),
);

/** Finds a booking of `customerId` at any shop. */
export function findCustomerBooking(
  database: Database,
  customerId: string,
  bookingId: string,
): Promise<StoredCustomerBooking | undefined> {
  return getCustomerBookingQuery(database)
    .execute({ customerId, bookingId })
    .then(getOptionalRow);
}

const getShopIdQuery = definePreparedQuery((database) =>
  database
    .select({ shopId: bookings.shopId })
    .from(bookings)
    .where(isOwnBooking)
    .prepare('find_shop_id_by_customer_booking'),
);

export async function findCustomerBookingShopId(
  database: Database,
  customerId: string,
  bookingId: string,
): Promise<string | undefined> {
  const row = await getShopIdQuery(database)
    .execute({ customerId, bookingId })
    .then(getOptionalRow);
  return row?.shopId;
}

function matchesPeriod({ period, nowMs }: PeriodFilter): SQL | undefined {
  if (!period) return undefined;
  return period === 'upcoming'
    ? isUpcoming(nowMs)
    : sql`not ${isUpcoming(nowMs)}`;
}
