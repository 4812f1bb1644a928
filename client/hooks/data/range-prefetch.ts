import { useQuery } from '@tanstack/react-query';
import { useNow } from '../use-now';
import {
  BACKGROUND_OPTIONS,
  createRangeQuery,
  type BookingRange,
} from './day-bookings';
import { useSchedule } from './schedule';
import { useShopApi } from './use-shop-api';

/** Keeps the bookings and the schedule of `range` loaded. */
export function useRangePrefetch(range: BookingRange): void {
  const { today } = useNow();
  useQuery({
    ...BACKGROUND_OPTIONS,
    ...createRangeQuery(useShopApi(), range, today),
    notifyOnChangeProps: [],
  });
  useSchedule(range);
}
