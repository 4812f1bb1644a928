/** The bookings that one user holds as a customer. */
import type { Booking } from '@dayline/core';
import { and, eq } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { bookings } from '../tables/bookings';
import { matchesFilter, type BookingFilter } from './filter';

export function selectCustomerBookings(
  database: Database,
  shopId: string,
  customerId: string,
  filter: BookingFilter,
): Promise<(typeof bookings.$inferSelect)[]> {
  return database
    .select()
    .from(bookings)
    .where(
      and(matchesFilter(shopId, filter), eq(bookings.customerId, customerId)),
    );
}

/** Clears the account and its email address from the bookings of every shop. */
export async function unlinkCustomerBookings(
  database: Database,
  customerId: string,
  updatedAt: string,
): Promise<void> {
  await database
    .update(bookings)
    .set({ customerId: null, customerEmail: null, updatedAt })
    .where(eq(bookings.customerId, customerId));
}

export type CustomerBooking = Pick<Booking, 'shopId' | 'status'>;

/** Finds a booking of `customerId` at any shop. */
export function findCustomerBooking(
  database: Database,
  customerId: string,
  bookingId: string,
): Promise<CustomerBooking | undefined> {
  return database
    .select({ shopId: bookings.shopId, status: bookings.status })
    .from(bookings)
    .where(and(eq(bookings.customerId, customerId), eq(bookings.id, bookingId)))
    .then(getOptionalRow);
}
