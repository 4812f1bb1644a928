import type { Booking } from '@dayline/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AttendanceActions } from '@/app/booking-detail/status/attendance-actions';
import { RequestActions } from '@/app/booking-detail/status/request-actions';
import { NextPageFooter } from '@/components/feedback/next-page-footer';
import { useMemberships } from '@/hooks/data/account';
import type { BookingPages } from '@/hooks/data/bookings/bookings';
import { useNextPageRequest } from '@/hooks/data/use-next-page-request';
import type { CachedList } from '@/hooks/offline/cached-list';
import { useNow } from '@/hooks/use-now';
import { BookingCard } from './booking-card';
import { DaySectionList } from './day-section-list';
import { mergePages } from './merge-pages';

interface PagedBookingListProps {
  query: UseInfiniteQueryResult<BookingPages>;
  /** Shown in place of the pages of `query`. */
  cachedList?: CachedList;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Adds Mark no-show and Mark completed to each confirmed booking. */
  hasAttendanceActions?: boolean;
}

export function PagedBookingList({
  query,
  cachedList,
  emptyState,
  header,
  hasAttendanceActions,
}: PagedBookingListProps): ReactNode {
  const { data, isError, isFetching } = query;
  const { nowMs } = useNow();
  const membershipsQuery = useMemberships();
  const requestNextPage = useNextPageRequest(query);
  const pagedBookings = useMemo(() => mergePages(data?.pages ?? []), [data]);
  const bookings = cachedList?.bookings ?? pagedBookings;
  const hasNextPage = !cachedList && query.hasNextPage;
  const isPartial = hasNextPage || Boolean(cachedList?.partialRange);
  const loadMore = cachedList ? query.refetch : query.fetchNextPage;

  // The membership holds the count on the tab's badge, which must agree with the list.
  function refreshList(): Promise<unknown> {
    return Promise.all([query.refetch(), membershipsQuery.refetch()]);
  }

  function renderActions(booking: Booking): ReactNode {
    if (booking.status === 'pending') {
      return <RequestActions booking={booking} size="small" />;
    }
    if (booking.status === 'confirmed' && hasAttendanceActions) {
      return <AttendanceActions booking={booking} isInList />;
    }
    return null;
  }

  return (
    <DaySectionList
      bookings={bookings}
      renderBooking={(booking) => (
        <BookingCard
          booking={booking}
          nowMs={nowMs}
          footer={renderActions(booking)}
        />
      )}
      emptyState={emptyState}
      header={header}
      footer={
        isPartial && bookings.length > 0 ? (
          <NextPageFooter
            subject="bookings"
            hasFailed={isError && !isFetching}
            onRetry={() => void loadMore()}
          />
        ) : null
      }
      onRefresh={refreshList}
      hasNextPage={hasNextPage}
      onEndReached={hasNextPage ? requestNextPage : undefined}
    />
  );
}
