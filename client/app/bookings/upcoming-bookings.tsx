import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import type { ScreenProps } from '@/navigation/types';
import { HANDOVER_LABEL, useOpenHandover } from '../cover/use-open-handover';
import { BookingListScreen } from './booking-list-screen';

export function UpcomingBookingsScreen({
  route,
}: ScreenProps<'UpcomingBookings'>): ReactNode {
  const openHandover = useOpenHandover(route.params.staffId);
  return (
    <BookingListScreen
      title="Upcoming bookings"
      bookingQuery={{ ...route.params, upcoming: true }}
      emptyTitle="No upcoming bookings"
      emptyMessage="There is nothing to move or cancel."
      footer={
        openHandover && (
          <Button
            label={HANDOVER_LABEL}
            requiresNetwork
            onPress={openHandover}
          />
        )
      }
    />
  );
}
