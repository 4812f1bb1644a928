import { addDays, listDates, type Booking } from '@dayline/core';
import { useQuery } from '@tanstack/react-query';
import { useNow } from '../../use-now';
import {
  BACKGROUND_OPTIONS,
  createRangeQuery,
  selectScheduledBookings,
  type BookingRange,
} from './day-bookings';
import { useSchedule } from '../schedule/schedule';
import { useShopApi } from '../use-shop-api';

const NO_BOOKINGS: Booking[] = [];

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

/** Returns the bookings of the day or week before `range`, or none until they load. It shares the query of that period's prefetch. */
export function usePreviousBookings({
  from,
  to,
  staffId,
}: BookingRange): Booking[] {
  const { today } = useNow();
  const previousRange = {
    from: addDays(from, -listDates(from, to).length),
    to: addDays(from, -1),
    staffId,
  };
  const { data } = useQuery({
    ...BACKGROUND_OPTIONS,
    ...createRangeQuery(useShopApi(), previousRange, today),
    select: selectScheduledBookings,
  });
  return data ?? NO_BOOKINGS;
}
