import type { Booking } from '@dayline/core';
import { and, eq } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { bookings } from '../tables/bookings';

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
