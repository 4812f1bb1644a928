import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryFreshness } from '@/components/feedback/stale-data-banner';
import { useBookingPages, type BookingPages } from '@/hooks/data/bookings';
import type { CachedList } from '@/hooks/offline/cached-list';
import { useCachedList } from '@/hooks/offline/offline-bookings';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsSlow } from '@/hooks/use-is-slow';
import { useNow } from '@/hooks/use-now';
import {
  toBookingQuery,
  type BookingFilters,
} from '../filters/booking-filters';
import { mergePages } from './merge-pages';

/** A query that has no data forgets its error while it tries again. */
const EARLIER_FAILURE = new Error('An earlier request for the list failed');

interface BookingList {
  query: UseInfiniteQueryResult<BookingPages>;
  /** What to show in place of the pages of `query`, if anything. */
  cachedList: CachedList | undefined;
  isServerUnreachable: boolean;
  freshness: QueryFreshness;
}

/** Loads the bookings of `filters`, and falls back on the cached days while they hold more. */
export function useBookingList(filters: BookingFilters): BookingList {
  const { today } = useNow();
  const bookingQuery = useMemo(
    () => toBookingQuery(filters, today),
    [filters, today],
  );
  const query = useBookingPages(bookingQuery);
  const cachedList = useCachedList(bookingQuery);
  const isOnline = useIsOnline();
  const isFetching = query.isFetching && !query.isFetchingNextPage;
  const isSlow = useIsSlow(isFetching);
  const isRetrying = query.isPending && query.errorUpdateCount > 0;
  const error = isRetrying ? EARLIER_FAILURE : query.error;
  const isServerUnreachable = !isOnline || isSlow || error !== null;

  function isPreferred({ bookings }: CachedList): boolean {
    if (query.data) {
      return (
        isServerUnreachable &&
        query.hasNextPage &&
        bookings.length > mergePages(query.data.pages).length
      );
    }
    // In ascending order the cached rows are the likely start of the first page.
    return (
      isServerUnreachable ||
      (bookingQuery.order === 'asc' && bookings.length > 0)
    );
  }

  const shownList =
    cachedList && isPreferred(cachedList) ? cachedList : undefined;
  return {
    query,
    cachedList: shownList,
    isServerUnreachable,
    freshness: {
      dataUpdatedAt: (shownList ?? query).dataUpdatedAt,
      // The list's footer reports a later page that failed.
      error: shownList || query.isRefetchError ? error : null,
      isFetching,
    },
  };
}
