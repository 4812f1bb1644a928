import { MS_PER_MINUTE, toTimestamp, type Booking } from '@dayline/core';
import { useBookingSettings } from '@/hooks/data/booking-settings';
import { useDayBookings } from '@/hooks/data/bookings/day-bookings';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useSchedule } from '@/hooks/data/schedule/schedule';
import { useServices } from '@/hooks/data/services';
import { useFormatter } from '@/hooks/use-formatter';
import type { PlacementRules } from './placement';

/** Loads what decides a placement at `startMs`. The time of `movedBookingId` counts as free. */
export function usePlacementRules(
  startMs: number,
  movedBookingId?: string,
): Loadable<PlacementRules> {
  const date = useFormatter().getDate(toTimestamp(startMs));
  const query = combineQueries<PlacementRules>({
    schedule: useSchedule({ from: date, to: date }),
    settings: useBookingSettings(),
    bookings: useDayBookings(date),
  });
  // Bookings can overlap across midnight.
  const longestMs = useLongestOccupiedMs();
  const earlierBookings = useOtherDateBookings(startMs - longestMs, date);
  const laterBookings = useOtherDateBookings(startMs + longestMs, date);

  if (!query.data) return query;
  const bookings = [
    ...earlierBookings,
    ...query.data.bookings,
    ...laterBookings,
  ].filter(({ id }) => id !== movedBookingId);
  return { ...query, data: { ...query.data, bookings } };
}

function useLongestOccupiedMs(): number {
  const { data: services = [] } = useServices();
  const occupiedMinutes = services.map(
    ({ durationMin, bufferMin }) => durationMin + bufferMin,
  );
  return Math.max(0, ...occupiedMinutes) * MS_PER_MINUTE;
}

/** Returns the bookings of the date of `instantMs`, or none if that is `excludedDate` or has not loaded. */
function useOtherDateBookings(
  instantMs: number,
  excludedDate: string,
): Booking[] {
  const date = useFormatter().getDate(toTimestamp(instantMs));
  const { data: bookings = [] } = useDayBookings(date);
  return date === excludedDate ? [] : bookings;
}
