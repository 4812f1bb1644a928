import { ApiError, isUpcoming as isUpcomingAt } from '@dayline/core';

export function isUpcoming({ server }, booking) {
  return isUpcomingAt(booking, server.nowMs);
}

export function requireNoUpcomingBookings(shop, isAffected = () => true) {
  if (
    shop.bookings.some(
      (booking) => isAffected(booking) && isUpcoming(shop, booking),
    )
  ) {
    throw new ApiError('has_future_bookings', 'A booking is upcoming');
  }
}
