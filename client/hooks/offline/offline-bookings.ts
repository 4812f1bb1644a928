import {
  INTEGER_BOUNDS,
  listDates,
  type BookingDetail,
  type BookingQuery,
  type List,
} from '@dayline/core';
import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getOfflineDates } from '@/services/offline/retention';
import { getShopKey } from '@/services/query-keys';
import { useUser } from '../data/account';
import {
  BACKGROUND_OPTIONS,
  createRangeQuery,
  removePastDays,
} from '../data/bookings/day-bookings';
import { removePastTimeBlocks, useTimeBlocks } from '../data/schedule/schedule';
import { useShopApi } from '../data/use-shop-api';
import { useCurrentShop } from '../use-current-shop';
import { useNow } from '../use-now';
import {
  selectCachedList,
  type BookingSnapshot,
  type CachedList,
} from './cached-list';

/** Keeps loaded what offline reading needs, beyond what Today itself loads. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const { shopId } = useShopApi();
  const { today } = useNow();
  useUser();
  useRequests();
  useOfflineDays(today);
  useTimeBlocks(getOfflineDates(today));
  useEffect(() => {
    removePastDays(queryClient, shopId, today);
    removePastTimeBlocks(queryClient, shopId, today);
  }, [queryClient, shopId, today]);
}

/** Answers `query` from the cached days and requests. Undefined if they hold none of its dates. */
export function useCachedList(
  query: Partial<BookingQuery>,
): CachedList | undefined {
  const { countryCode } = useCurrentShop().shop;
  const { today } = useNow();
  const days = useOfflineDays(today);
  const { data: requestPage, dataUpdatedAt } = useRequests();
  return useMemo(() => {
    const requests =
      requestPage?.nextCursor === null
        ? { bookings: requestPage.items, dataUpdatedAt }
        : undefined;
    return selectCachedList({ today, days, requests }, query, countryCode);
  }, [today, days, requestPage, dataUpdatedAt, query, countryCode]);
}

/** Loads one page of the pending bookings of any date. */
function useRequests(): UseQueryResult<List<BookingDetail>> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'requests'),
    queryFn: () =>
      api.listBookingDetails(shopId, {
        status: ['pending'],
        limit: INTEGER_BOUNDS.pageSize.max,
      }),
  });
}

/** Returns `today` and the following days, up to the first that has not loaded. */
function useOfflineDays(today: string): BookingSnapshot[] {
  const shopApi = useShopApi();
  const { from, to } = getOfflineDates(today);
  return useQueries({
    queries: listDates(from, to).map((date) => ({
      ...(date !== today && BACKGROUND_OPTIONS),
      ...createRangeQuery(shopApi, { from: date, to: date }, today),
    })),
    combine: listLoadedDays,
  });
}

function listLoadedDays(
  results: UseQueryResult<BookingDetail[]>[],
): BookingSnapshot[] {
  const days: BookingSnapshot[] = [];
  for (const { data: bookings, dataUpdatedAt } of results) {
    if (!bookings) break;
    days.push({ bookings, dataUpdatedAt });
  }
  return days;
}
