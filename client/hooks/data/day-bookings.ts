import type { ApiClient } from '@dayline/api-client';
import {
  INTEGER_BOUNDS,
  SCHEDULED_STATUSES,
  type Booking,
  type BookingDetail,
} from '@dayline/core';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { patchQueries } from '@/services/query-client';
import { getShopKey } from '@/services/query-keys';
import { loadAllPages } from './all-pages';
import { useShopApi } from './use-shop-api';

interface DayQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<BookingDetail[]>;
}

/** The query for every booking of `date`, of any status, earliest first. */
export function createDayQuery(
  api: ApiClient,
  shopId: string,
  date: string,
): DayQuery {
  const query = { from: date, to: date, limit: INTEGER_BOUNDS.pageSize.max };
  return {
    queryKey: getShopKey(shopId, 'day-bookings', date),
    queryFn: () =>
      loadAllPages((cursor) =>
        api.listBookingDetails(shopId, { ...query, cursor }),
      ),
  };
}

/** Loads every booking of `date` that was not declined or cancelled, earliest first. */
export function useDayBookings(date: string): UseQueryResult<Booking[]> {
  const { api, shopId } = useShopApi();
  return useQuery({
    ...createDayQuery(api, shopId, date),
    select: selectScheduledBookings,
  });
}

function selectScheduledBookings(bookings: BookingDetail[]): Booking[] {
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

/** Moves `booking` to `date` among the cached days, each of which keeps its age. */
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
        .concat(getKeyDate(queryKey) === date ? [booking] : [])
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

/** Removes the cached days before `today` that no screen shows. */
export function removePastDays(
  queryClient: QueryClient,
  shopId: string,
  today: string,
): void {
  queryClient.removeQueries({
    queryKey: getShopKey(shopId, 'day-bookings'),
    type: 'inactive',
    predicate: ({ queryKey }) => getKeyDate(queryKey) < today,
  });
}

function getKeyDate(queryKey: QueryKey): string {
  return String(queryKey.at(-1));
}

/** The server's order. */
export function compareBookings(first: Booking, second: Booking): number {
  return (
    Date.parse(first.startAt) - Date.parse(second.startAt) ||
    (first.id < second.id ? -1 : 1)
  );
}
