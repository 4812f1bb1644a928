import { isOccupyingStatus, type Booking } from '@dayline/core';

/** Sums the prices of `bookings`, without the no-shows. */
export function getBookedMinor(bookings: Booking[]): number {
  return bookings
    .filter(({ status }) => isOccupyingStatus(status))
    .reduce((sum, { priceMinor }) => sum + priceMinor, 0);
}
