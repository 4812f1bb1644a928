import type { Booking, BookingEvent, Shop } from '@dayline/core';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { findBooking } from '../bookings/bookings';
import { selectBookingEvents } from '../bookings/events';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { shopColumns } from '../shops';
import { bookings } from '../tables/bookings';
import { reviews } from '../tables/reviews';
import { shops } from '../tables/shops';

/** The current state of a booking, from which every notification is written. */
export interface BookingSnapshot {
  shop: Shop;
  booking: Booking;
  /** Oldest first. */
  events: BookingEvent[];
  hasReview: boolean;
}

const getBookingShopQuery = definePreparedQuery((database) =>
  database
    .select({
      shop: shopColumns,
      hasReview: isNotNull(reviews.id).mapWith(Boolean),
    })
    .from(bookings)
    .innerJoin(shops, eq(shops.id, bookings.shopId))
    .leftJoin(reviews, eq(reviews.bookingId, bookings.id))
    .where(eq(bookings.id, sql.placeholder('bookingId')))
    .prepare('find_shop_by_booking'),
);

export async function findBookingSnapshot(
  database: Database,
  bookingId: string,
): Promise<BookingSnapshot | undefined> {
  const row = await getBookingShopQuery(database)
    .execute({ bookingId })
    .then(getOptionalRow);
  if (!row) return undefined;

  // In this order, a concurrent change cannot give the old times the new SEQUENCE.
  const events = await selectBookingEvents(database, row.shop.id, [bookingId]);
  const booking = await findBooking(database, row.shop.id, bookingId);
  return booking && { ...row, booking, events };
}
