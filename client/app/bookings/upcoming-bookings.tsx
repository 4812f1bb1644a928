import type { ReactNode } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { BookingListScreen } from './booking-list-screen';

export function UpcomingBookingsScreen({
  route,
}: ScreenProps<'UpcomingBookings'>): ReactNode {
  return (
    <BookingListScreen
      title="Upcoming bookings"
      bookingQuery={{ ...route.params, upcoming: true }}
      emptyTitle="No upcoming bookings"
      emptyMessage="There is nothing to move or cancel."
    />
  );
}
