import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryFreshness } from '@/components/feedback/stale-data-banner';
import {
  useBookingPages,
  type BookingPages,
} from '@/hooks/data/bookings/bookings';
import {
  extendLoadedPages,
  type CachedList,
} from '@/hooks/offline/cached-list';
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

/** Loads the bookings of `filters`, and takes from the cached days what has not loaded. */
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

  const { data, dataUpdatedAt, hasNextPage } = query;
  const shownList = useMemo(() => {
    if (!cachedList) return undefined;
    if (!data) {
      // In ascending order the cached rows are the likely start of the first page.
      const previewsFirstPage =
        bookingQuery.order === 'asc' && cachedList.bookings.length > 0;
      return isServerUnreachable || previewsFirstPage ? cachedList : undefined;
    }
    if (!isServerUnreachable || !hasNextPage) return undefined;
    const loadedPages = { bookings: mergePages(data.pages), dataUpdatedAt };
    return extendLoadedPages(loadedPages, cachedList, bookingQuery);
  }, [
    bookingQuery,
    cachedList,
    data,
    dataUpdatedAt,
    hasNextPage,
    isServerUnreachable,
  ]);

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
