import { getRecoveryInterval } from '@dayline/api-client';
import {
  addDays,
  INTEGER_BOUNDS,
  listDates,
  MS_PER_MINUTE,
  type BookingDetail,
  type BookingQuery,
  type List,
} from '@dayline/core';
import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getShopKey } from '@/services/query-keys';
import { useUser } from '../data/account';
import { createDayQuery, removePastDays } from '../data/day-bookings';
import { useTimeBlocks } from '../data/schedule';
import { useShopApi } from '../data/use-shop-api';
import { useCurrentShop } from '../use-current-shop';
import { useNow } from '../use-now';
import {
  selectCachedList,
  type BookingSnapshot,
  type CachedList,
} from './cached-list';

export const FUTURE_DAY_COUNT = 7;
const BACKGROUND_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** A later day is on no screen while online, so neither a save nor navigation refetches it. */
const BACKGROUND_OPTIONS: Partial<UseQueryOptions<BookingDetail[]>> = {
  meta: { isBackground: true },
  staleTime: BACKGROUND_INTERVAL_MS,
  refetchInterval: (query) =>
    getRecoveryInterval(query) || BACKGROUND_INTERVAL_MS,
};

/** Keeps loaded what offline reading needs, beyond what Today itself loads. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const { shopId } = useShopApi();
  const { today } = useNow();
  useUser();
  useRequests();
  useOfflineDays(today);
  useTimeBlocks({ from: today, to: addDays(today, FUTURE_DAY_COUNT) });
  useEffect(
    () => removePastDays(queryClient, shopId, today),
    [queryClient, shopId, today],
  );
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
  const { api, shopId } = useShopApi();
  return useQueries({
    queries: listDates(today, addDays(today, FUTURE_DAY_COUNT)).map((date) => ({
      ...(date !== today && BACKGROUND_OPTIONS),
      ...createDayQuery(api, shopId, date),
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
