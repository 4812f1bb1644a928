import { ACTIVE_STATUSES, type InsightsQuery } from '@dayline/core';
import type { ReactNode } from 'react';
import { BookingListScreen } from '../bookings/booking-list-screen';

export function UnmarkedBookingsScreen({
  route,
}: {
  route: { params: InsightsQuery };
}): ReactNode {
  return (
    <BookingListScreen
      title="Not marked yet"
      bookingQuery={{ ...route.params, status: ACTIVE_STATUSES }}
      emptyTitle="Nothing left to mark"
      emptyMessage="Your figures for these dates are up to date."
    />
  );
}
