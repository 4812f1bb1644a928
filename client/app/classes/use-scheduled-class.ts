import type { ClassKey } from '@dayline/core';
import { useDayBookings } from '@/hooks/data/bookings/day-bookings';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useSchedule } from '@/hooks/data/schedule/schedule';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useFormatter } from '@/hooks/use-formatter';
import { buildScheduledClass, type ScheduledClass } from './scheduled-class';

/** `data` is null when the class no longer exists. */
export function useScheduledClass(
  key: ClassKey,
): Loadable<ScheduledClass | null> {
  const date = useFormatter().getDate(key.startAt);
  const query = combineQueries({
    bookings: useDayBookings(date),
    services: useServices(),
    staff: useStaff(),
    schedule: useSchedule({ from: date, to: date }),
  });
  return { ...query, data: query.data && buildScheduledClass(key, query.data) };
}
