import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { RequestActions } from '@/app/booking-detail/status/request-actions';
import { useMemberships } from '@/hooks/data/account';
import type { BookingPages } from '@/hooks/data/bookings';
import { useNow } from '@/hooks/use-now';
import { BookingCard } from './booking-card';
import { DaySectionList } from './day-section-list';
import { mergePages } from './merge-pages';
import { NextPageFooter } from './next-page-footer';
import { useNextPageRequest } from './use-next-page-request';

interface PagedBookingListProps {
  query: UseInfiniteQueryResult<BookingPages>;
  emptyState: ReactElement;
}

export function PagedBookingList({
  query,
  emptyState,
}: PagedBookingListProps): ReactNode {
  const { data, hasNextPage, isError, isFetching, fetchNextPage } = query;
  const { nowMs } = useNow();
  const membershipsQuery = useMemberships();
  const requestNextPage = useNextPageRequest(query);
  const bookings = useMemo(() => mergePages(data?.pages ?? []), [data]);

  // The membership holds the count on the tab's badge, which must agree with the list.
  function refreshList(): Promise<unknown> {
    return Promise.all([query.refetch(), membershipsQuery.refetch()]);
  }

  return (
    <DaySectionList
      bookings={bookings}
      renderBooking={(booking) => (
        <BookingCard
          booking={booking}
          nowMs={nowMs}
          footer={
            booking.status === 'pending' && (
              <RequestActions booking={booking} size="small" />
            )
          }
        />
      )}
      emptyState={emptyState}
      footer={
        hasNextPage ? (
          <NextPageFooter
            hasFailed={isError && !isFetching}
            onRetry={() => void fetchNextPage()}
          />
        ) : null
      }
      onRefresh={refreshList}
      hasNextPage={hasNextPage}
      onEndReached={hasNextPage ? requestNextPage : undefined}
    />
  );
}
