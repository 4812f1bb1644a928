import {
  INTEGER_BOUNDS,
  SCHEDULED_STATUSES,
  type Booking,
} from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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
