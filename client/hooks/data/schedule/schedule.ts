import type { ApiClient } from '@dayline/api-client';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  INTEGER_BOUNDS,
  listDates,
  type DateHours,
  type DateRange,
  type DayOff,
  type HoursRange,
  type Interval,
  type Schedule,
  type TimeBlock,
} from '@dayline/core';
import {
  useQueries,
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { hasOfflineDate, SHORT_RETENTION } from '@/services/offline/retention';
import { getKeyArguments, getShopKey } from '@/services/query-keys';
import { useCurrentShop } from '../../use-current-shop';
import { useNow } from '../../use-now';
import { loadAllPages } from '../all-pages';
import { useDateHours, useDaysOff, useHours } from './hours';
import { combineQueries, type Loadable } from '../loadable';
import { useShopApi } from '../use-shop-api';

/** The slot rule's schedule, with the ids and labels that screens need. */
export interface ShopSchedule extends Schedule {
  hours: HoursRange[];
  daysOff: DayOff[];
  timeBlocks: (TimeBlock & Interval)[];
}

/** Loads a schedule that is complete for `dates`. `data` keeps its identity until the server's data changes. */
export function useSchedule(dates: DateRange): Loadable<ShopSchedule> {
  const { timezone } = useCurrentShop().shop;
  const { today } = useNow();
  const pastQuery = usePastDateHours(dates, today);
  const query = combineQueries<{
    hours: HoursRange[];
    daysOff: DayOff[];
    dateHours: DateHours[];
    pastDateHours?: DateHours[];
    timeBlocks: ShopSchedule['timeBlocks'];
  }>({
    hours: useHours(),
    daysOff: useDaysOff(),
    dateHours: useDateHours(),
    ...(dates.from < today && { pastDateHours: pastQuery }),
    timeBlocks: useTimeBlocks(dates),
  });
  const { hours, daysOff, dateHours, pastDateHours, timeBlocks } =
    query.data ?? {};

  const data = useMemo(() => {
    if (!hours || !daysOff || !dateHours || !timeBlocks) return;
    return {
      timezone,
      hours,
      daysOff,
      dateHours: pastDateHours ?? dateHours,
      timeBlocks,
    };
  }, [timezone, hours, daysOff, dateHours, pastDateHours, timeBlocks]);
  return { ...query, data };
}

/** Loads the blocks of the weeks that hold `dates`, one query per week from Sunday. */
export function useTimeBlocks({
  from,
  to,
}: DateRange): Loadable<ShopSchedule['timeBlocks']> {
  const { api, shopId } = useShopApi();
  const { today } = useNow();
  const sundays = listDates(getSunday(from), to).filter(
    (date) => getWeekday(date) === 0,
  );
  return useQueries({
    queries: sundays.map((sunday) =>
      createWeekQuery(api, shopId, sunday, today),
    ),
    combine: joinWeeks,
  });
}

/** Removes the cached weeks that end before `today` and that no screen uses. */
export function removePastTimeBlocks(
  queryClient: QueryClient,
  shopId: string,
  today: string,
): void {
  queryClient.removeQueries({
    queryKey: getShopKey(shopId, 'time-blocks'),
    type: 'inactive',
    predicate: ({ queryKey }) =>
      String(getKeyArguments(queryKey)[0]) < getSunday(today),
  });
}

/** Loads the date hours of the weeks that hold `dates` if those start in the past, which `useDateHours` leaves out. */
function usePastDateHours(
  { from, to }: DateRange,
  today: string,
): UseQueryResult<DateHours[]> {
  const { api, shopId } = useShopApi();
  const dates = {
    from: getSunday(from),
    to: addDays(getSunday(to), DAYS_PER_WEEK - 1),
  };
  return useQuery({
    queryKey: getShopKey(shopId, 'past-date-hours', dates),
    queryFn: async () => (await api.listDateHours(shopId, dates)).items,
    enabled: from < today,
  });
}

function getSunday(date: string): string {
  return addDays(date, -getWeekday(date));
}

function createWeekQuery(
  api: ApiClient,
  shopId: string,
  sunday: string,
  today: string,
): UseQueryOptions<TimeBlock[]> {
  const query = {
    from: sunday,
    to: addDays(sunday, DAYS_PER_WEEK - 1),
    limit: INTEGER_BOUNDS.pageSize.max,
  };
  return {
    queryKey: getShopKey(shopId, 'time-blocks', sunday),
    queryFn: () =>
      loadAllPages((cursor) =>
        api.listTimeBlocks(shopId, { ...query, cursor }),
      ),
    ...(!hasOfflineDate(query, today) && SHORT_RETENTION),
  };
}

function joinWeeks(
  weeks: UseQueryResult<TimeBlock[]>[],
): Loadable<ShopSchedule['timeBlocks']> {
  const query = combineQueries<Record<string, TimeBlock[]>>(
    Object.fromEntries(weeks.entries()),
  );
  if (!query.data) return { ...query, data: undefined };
  // A block across Saturday midnight is in both weeks.
  const blockById = new Map(
    Object.values(query.data)
      .flat()
      .map((block) => [block.id, block]),
  );
  const data = [...blockById.values()].map((block) => ({
    ...block,
    startMs: Date.parse(block.startAt),
    endMs: Date.parse(block.endAt),
  }));
  return { ...query, data };
}
