import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useBookingPages } from '@/hooks/data/bookings';
import type { ScreenProps } from '@/navigation/types';
import { BookingListSkeleton } from './list/booking-list-skeleton';
import { PagedBookingList } from './list/paged-booking-list';

export function UpcomingBookingsScreen({
  navigation,
  route,
}: ScreenProps<'UpcomingBookings'>): ReactNode {
  const query = useBookingPages({ ...route.params, upcoming: true });
  return (
    <Screen header={<StackHeader title="Upcoming bookings" />} query={query}>
      <QueryView
        query={query}
        subject="these bookings"
        skeleton={<BookingListSkeleton rowCount={6} />}
      >
        {() => (
          <PagedBookingList
            query={query}
            emptyState={
              <EmptyState
                icon="check"
                title="No upcoming bookings"
                message="There is nothing to move or cancel."
                action={{ label: 'Done', onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
