import { ACTIVE_STATUSES } from '@dayline/core';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { BookingListScreen } from '../bookings/booking-list-screen';

export function UnmarkedBookingsScreen({
  route,
}: ScreenProps<'UnmarkedBookings'>): ReactNode {
  return (
    <BookingListScreen
      title="Not marked yet"
      bookingQuery={{ ...route.params, status: ACTIVE_STATUSES, ended: true }}
      emptyTitle="Nothing left to mark"
      emptyMessage="Your figures for these dates are up to date."
    />
  );
}
