import { useBookingSettings } from '@/hooks/data/booking-settings';
import { useDayBookings } from '@/hooks/data/day-bookings';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useSchedule } from '@/hooks/data/schedule';
import type { PlacementRules } from './placement';

/** Loads what decides a placement on `date`. The time of `movedBookingId` counts as free. */
export function usePlacementRules(
  date: string,
  movedBookingId?: string,
): Loadable<PlacementRules> {
  const query = combineQueries<PlacementRules>({
    schedule: useSchedule({ from: date, to: date }),
    settings: useBookingSettings(),
    bookings: useDayBookings(date),
  });
  if (!query.data) return query;
  const bookings = query.data.bookings.filter(
    ({ id }) => id !== movedBookingId,
  );
  return { ...query, data: { ...query.data, bookings } };
}
