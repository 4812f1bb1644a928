import {
  INTEGER_BOUNDS,
  SCHEDULED_STATUSES,
  type Booking,
} from '@dayline/core';
import {
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useShopApi } from './use-shop-api';

/** Loads every booking of `date` that was not declined or cancelled, earliest first. */
export function useDayBookings(date: string): UseQueryResult<Booking[]> {
  const { api, shopId } = useShopApi();

  async function loadAllPages(): Promise<Booking[]> {
    const bookings: Booking[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.listBookings(shopId, {
        from: date,
        to: date,
        status: SCHEDULED_STATUSES,
        limit: INTEGER_BOUNDS.pageSize.max,
        cursor,
      });
      bookings.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return bookings;
  }

  return useQuery({
    queryKey: getShopKey(shopId, 'day-bookings', date),
    queryFn: loadAllPages,
  });
}

/** Removes `booking` from every cached day, and lists it under `date` if it is still scheduled. */
export function cacheDayBooking(
  queryClient: QueryClient,
  booking: Booking,
  date: string,
): void {
  queryClient.setQueriesData<Booking[]>(
    { queryKey: getShopKey(booking.shopId, 'day-bookings') },
    (bookings) => bookings?.filter(({ id }) => id !== booking.id),
  );
  if (!SCHEDULED_STATUSES.includes(booking.status)) return;
  queryClient.setQueryData<Booking[]>(
    getShopKey(booking.shopId, 'day-bookings', date),
    (bookings) => bookings && [...bookings, booking].sort(compareBookings),
  );
}

/** The server's order. */
function compareBookings(first: Booking, second: Booking): number {
  return (
    Date.parse(first.startAt) - Date.parse(second.startAt) ||
    first.id.localeCompare(second.id)
  );
}
