import type { PageLocator } from '@dayline/api-client';
import {
  addDays,
  DAYS_PER_WEEK,
  MAX_SLOT_RANGE_DAYS,
  type PublicService,
  type PublicSlotQuery,
  type SlotDatesQuery,
  type SlotList,
} from '@dayline/core';
import {
  useQueries,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { getAccountKey, getShopKey } from '@/services/query-keys';
import { usePageLocator } from './shop-page';

/** The free times of one service or one booking, for any dates. */
export interface SlotSource {
  queryKey: QueryKey;
  listSlots: (dates: SlotDatesQuery) => Promise<SlotList>;
}

type SlotCriteria = Omit<PublicSlotQuery, 'from' | 'to'>;

export function usePublicSlotSource(criteria: SlotCriteria): SlotSource {
  return getPublicSlotSource(usePageLocator(), criteria);
}

function getPublicSlotSource(
  locator: PageLocator,
  criteria: SlotCriteria,
): SlotSource {
  return {
    queryKey: getShopKey(locator.slug, 'slots', criteria),
    listSlots: (dates) =>
      api.listPublicSlots(locator, { ...criteria, ...dates }),
  };
}

export function getRescheduleSlotSource(bookingId: string): SlotSource {
  return {
    queryKey: getAccountKey('booking', bookingId, 'slots'),
    listSlots: (dates) => api.listRescheduleSlots(bookingId, dates),
  };
}

export function useSlots(
  source: SlotSource,
  dates: SlotDatesQuery,
): UseQueryResult<SlotList> {
  return useQuery(getQueryOptions(source, dates));
}

/** Like `useSlots`, with anyone, for each of `services`. */
export function useServiceSlots(
  services: PublicService[],
  dates: SlotDatesQuery,
): UseQueryResult<SlotList>[] {
  const locator = usePageLocator();
  return useQueries({
    queries: services.map(({ id: serviceId }) =>
      getQueryOptions(getPublicSlotSource(locator, { serviceId }), dates),
    ),
  });
}

/** Finds the first of `dates` that has a free time, or null. It asks for one week first, which usually has one. */
export function useFirstFreeDate(
  source: SlotSource,
  dates: SlotDatesQuery,
  { enabled } = { enabled: true },
): UseQueryResult<string | null> {
  return useQuery({
    queryKey: [...source.queryKey, 'first-free-date', dates],
    enabled,
    async queryFn({ client }) {
      let from = dates.from;
      let to = addDays(from, DAYS_PER_WEEK - 1);
      while (from <= dates.to) {
        const { days } = await client.fetchQuery(
          getQueryOptions(source, { from, to }),
        );
        const freeDay = days.find(({ slots }) => slots.length > 0);
        if (freeDay) return freeDay.date;
        from = addDays(to, 1);
        to = addDays(to, MAX_SLOT_RANGE_DAYS);
      }
      return null;
    },
  });
}

function getQueryOptions(
  source: SlotSource,
  dates: SlotDatesQuery,
): { queryKey: QueryKey; queryFn: () => Promise<SlotList> } {
  return {
    queryKey: [...source.queryKey, dates],
    queryFn: () => source.listSlots(dates),
  };
}
