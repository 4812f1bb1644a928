import { ACTIVE_STATUSES, type InsightsQuery } from '@dayline/core';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useBookingPages } from '@/hooks/data/bookings';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { BookingListSkeleton } from '../bookings/list/booking-list-skeleton';
import { PagedBookingList } from '../bookings/list/paged-booking-list';

export function UnmarkedBookingsScreen({
  route,
}: {
  route: { params: InsightsQuery };
}): ReactNode {
  const navigation = useStackNavigation();
  const query = useBookingPages({ ...route.params, status: ACTIVE_STATUSES });
  return (
    <Screen header={<StackHeader title="Not marked yet" />} query={query}>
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
                title="All marked"
                message="Your figures for these dates are complete."
                action={{ label: 'Done', onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
