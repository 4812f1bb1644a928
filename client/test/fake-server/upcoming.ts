import { ApiError, isActiveStatus } from '@dayline/core';

export function isUpcoming({ server }, booking) {
  return (
    isActiveStatus(booking.status) && Date.parse(booking.endAt) > server.nowMs
  );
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
