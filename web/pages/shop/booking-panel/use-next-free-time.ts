import { addDays, MS_PER_MINUTE, toWallClock } from '@dayline/core';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useServiceSlots } from '@/hooks/data/slots';
import { useNow } from '@/hooks/use-now';
import { listShortestServices } from './shortest-services';

const SEARCH_DAY_COUNT = 7;

interface NextFreeTime {
  isPending: boolean;
  /** Undefined if a request failed, or if the first `SEARCH_DAY_COUNT` bookable days have no slot. */
  startAt: string | undefined;
}

export function useNextFreeTime(): NextFreeTime {
  const { shop, services, bookingSettings } = usePublicPage();
  const { nowMs } = useNow(shop.timezone);
  const earliestMs = nowMs + bookingSettings.leadTimeMin * MS_PER_MINUTE;
  const from = toWallClock(earliestMs, shop.timezone).date;
  const to = addDays(from, SEARCH_DAY_COUNT - 1);
  const queries = useServiceSlots(listShortestServices(services), { from, to });

  const [startAt] = queries
    .flatMap(({ data }) => data?.days ?? [])
    .flatMap(({ slots }) => slots.map((slot) => slot.startAt))
    .filter((timestamp) => Date.parse(timestamp) >= earliestMs)
    .sort();
  return {
    isPending: queries.some(({ isPending }) => isPending),
    startAt: queries.every(({ data }) => data) ? startAt : undefined,
  };
}
