import type { BookingQuery } from '@dayline/core';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useBookingPages } from '@/hooks/data/bookings/bookings';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { BookingListSkeleton } from './list/booking-list-skeleton';
import { PagedBookingList } from './list/paged-booking-list';

interface BookingListScreenProps {
  title: string;
  bookingQuery: Partial<BookingQuery>;
  emptyTitle: string;
  emptyMessage: string;
  /** Shown while there are bookings. */
  footer?: ReactNode;
}

/** A pushed screen of bookings to act on. When none is left, it offers to go back. */
export function BookingListScreen({
  title,
  bookingQuery,
  emptyTitle,
  emptyMessage,
  footer,
}: BookingListScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const query = useBookingPages(bookingQuery);
  const hasBookings = query.data?.pages.some(({ items }) => items.length > 0);
  return (
    <Screen
      footer={hasBookings && footer}
      header={<StackHeader title={title} />}
      query={query}
    >
      <QueryView
        query={query}
        subject="these bookings"
        skeleton={<BookingListSkeleton rowCount={6} />}
      >
        {() => (
          <PagedBookingList
            query={query}
            hasAttendanceActions={bookingQuery.ended}
            emptyState={
              <EmptyState
                icon="check"
                title={emptyTitle}
                message={emptyMessage}
                action={{ label: 'Done', onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
