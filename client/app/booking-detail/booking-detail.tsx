import { hasErrorCode, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { TimezoneNote } from '@/components/display/timezone-note';
import { QueryView } from '@/components/feedback/query-view';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useBooking } from '@/hooks/data/bookings/bookings';
import type { ScreenProps } from '@/navigation/types';
import { AppointmentCard } from './appointment-card';
import { BookAgainButton, BookAgainRow } from './book-again';
import { BookingDetailSkeleton } from './booking-detail-skeleton';
import { BookingMenuButton } from './booking-menu-button';
import { BookingNotices } from './booking-notices';
import { CustomerCard } from './customer/customer-card';
import { HistoryCard } from './history-card';
import { AttendanceActions } from './status/attendance-actions';
import { RequestActions } from './status/request-actions';

export function BookingDetailScreen({
  route,
}: ScreenProps<'BookingDetail'>): ReactNode {
  const query = useBooking(route.params.bookingId);

  // Takes precedence over cached data: a staff member loses a booking that moves to a colleague.
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={<StackHeader title="Booking" />}>
        <UnavailableState
          icon="calendar"
          title="Booking not found"
          message="It may have been moved to someone else on the team."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Booking"
          trailing={query.data && <BookingMenuButton booking={query.data} />}
        />
      }
      footer={query.data && renderFooter(query.data)}
      query={query}
    >
      <QueryView
        query={query}
        subject="this booking"
        skeleton={<BookingDetailSkeleton />}
      >
        {(booking) => (
          <ScrollContent onRefresh={query.refetch}>
            <CustomerCard booking={booking} />
            <AppointmentCard booking={booking} />
            <TimezoneNote />
            <BookingNotices booking={booking} />
            {booking.status === 'confirmed' && booking.customerProfileId && (
              <BookAgainRow
                bookingId={booking.id}
                customerProfileId={booking.customerProfileId}
              />
            )}
            <HistoryCard booking={booking} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function renderFooter(booking: Booking): ReactNode {
  switch (booking.status) {
    case 'pending':
      return <RequestActions booking={booking} size="large" />;
    case 'confirmed':
      return <AttendanceActions booking={booking} />;
    default:
      return (
        booking.customerProfileId && (
          <BookAgainButton
            bookingId={booking.id}
            customerProfileId={booking.customerProfileId}
          />
        )
      );
  }
}
