import { getRecoveryInterval, type ApiClient } from '@dayline/api-client';
import {
  INTEGER_BOUNDS,
  MS_PER_MINUTE,
  SCHEDULED_STATUSES,
  type Booking,
  type BookingDetail,
  type DateRange,
} from '@dayline/core';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasOfflineDate, SHORT_RETENTION } from '@/services/offline/retention';
import { patchQueries } from '@/services/query-client';
import { getKeyArguments, getShopKey } from '@/services/query-keys';
import { useNow } from '../../use-now';
import { loadAllPages } from '../all-pages';
import { shareItemsById } from './share-items';
import { useShopApi } from '../use-shop-api';

const BACKGROUND_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** One date of every staff member, or several dates of `staffId`. */
export interface BookingRange extends DateRange {
  staffId?: string;
}

type RangeQuery = UseQueryOptions<BookingDetail[]>;

/** For bookings that are on no screen: neither a save nor navigation refetches them. */
export const BACKGROUND_OPTIONS: Partial<RangeQuery> = {
  meta: { isBackground: true },
  staleTime: BACKGROUND_INTERVAL_MS,
  refetchInterval: (query) =>
    getRecoveryInterval(query) || BACKGROUND_INTERVAL_MS,
};

/** The query for every booking of `range`, of any status, earliest first. */
export function createRangeQuery(
  { api, shopId }: { api: ApiClient; shopId: string },
  { from, to, staffId }: BookingRange,
  today: string,
): RangeQuery {
  const query = { from, to, staffId, limit: INTEGER_BOUNDS.pageSize.max };
  const keyArguments = staffId ? [from, to, staffId] : [from];
  const isStored = !staffId && hasOfflineDate({ from, to }, today);
  return {
    queryKey: getShopKey(shopId, 'day-bookings', ...keyArguments),
    queryFn: () =>
      loadAllPages((cursor) =>
        api.listBookingDetails(shopId, { ...query, cursor }),
      ),
    structuralSharing: shareItemsById,
    ...(!isStored && SHORT_RETENTION),
  };
}

/** Loads every booking of `range` that was not declined or cancelled, earliest first. An unchanged booking keeps its identity. */
export function useRangeBookings(
  range: BookingRange,
): UseQueryResult<Booking[]> {
  const { today } = useNow();
  return useQuery({
    ...createRangeQuery(useShopApi(), range, today),
    select: selectScheduledBookings,
  });
}

export function useDayBookings(date: string): UseQueryResult<Booking[]> {
  return useRangeBookings({ from: date, to: date });
}

export function selectScheduledBookings(bookings: BookingDetail[]): Booking[] {
  return bookings.filter(({ status }) => SCHEDULED_STATUSES.includes(status));
}

export function hasCachedDays(
  queryClient: QueryClient,
  shopId: string,
): boolean {
  return queryClient
    .getQueriesData({ queryKey: getShopKey(shopId, 'day-bookings') })
    .some(([, bookings]) => bookings !== undefined);
}

/** Returns the bookings of the most recently loaded range that holds `date` of `staffId`. They can include other dates and staff. */
export function listCachedBookings(
  queryClient: QueryClient,
  shopId: string,
  date: string,
  staffId: string,
): Booking[] {
  const [query] = queryClient
    .getQueryCache()
    .findAll({ queryKey: getShopKey(shopId, 'day-bookings') })
    .filter(({ queryKey }) => isInKeyRange(queryKey, date, staffId))
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  return (query && queryClient.getQueryData<Booking[]>(query.queryKey)) ?? [];
}

/** Moves `booking` to `date` among the cached ranges, each of which keeps its age. */
export function cacheDayBooking(
  queryClient: QueryClient,
  booking: BookingDetail,
  date: string,
): void {
  patchQueries<BookingDetail[]>(
    queryClient,
    getShopKey(booking.shopId, 'day-bookings'),
    (bookings, queryKey) =>
      bookings
        .filter(({ id }) => id !== booking.id)
        .concat(isInKeyRange(queryKey, date, booking.staffId) ? [booking] : [])
        .sort(compareBookings),
  );
}

export function removeDayBooking(
  queryClient: QueryClient,
  shopId: string,
  bookingId: string,
): void {
  patchQueries<BookingDetail[]>(
    queryClient,
    getShopKey(shopId, 'day-bookings'),
    (bookings) => bookings.filter(({ id }) => id !== bookingId),
  );
}

/** Removes the cached ranges that end before `today` and that no screen uses. */
export function removePastDays(
  queryClient: QueryClient,
  shopId: string,
  today: string,
): void {
  queryClient.removeQueries({
    queryKey: getShopKey(shopId, 'day-bookings'),
    type: 'inactive',
    predicate: ({ queryKey }) => getKeyRange(queryKey).to < today,
  });
}

function getKeyRange(queryKey: QueryKey): BookingRange {
  const [from = '', to = from, staffId] = getKeyArguments(queryKey).map(String);
  return { from, to, staffId };
}

function isInKeyRange(
  queryKey: QueryKey,
  date: string,
  staffId: string,
): boolean {
  const range = getKeyRange(queryKey);
  const hasStaffMember = !range.staffId || range.staffId === staffId;
  return hasStaffMember && range.from <= date && date <= range.to;
}

/** The server's order. */
export function compareBookings(first: Booking, second: Booking): number {
  return (
    Date.parse(first.startAt) - Date.parse(second.startAt) ||
    (first.id < second.id ? -1 : 1)
  );
}
