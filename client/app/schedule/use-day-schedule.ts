import {
  canActForStaff,
  type Booking,
  type Schedule,
  type StaffMember,
} from '@dayline/core';
import { useMemo } from 'react';
import { useDayBookings } from '@/hooks/data/day-bookings';
import { useDaysOff, useHours } from '@/hooks/data/hours';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { listEntries, type ScheduleEntry } from './entries';

export interface DaySchedule {
  date: string;
  schedule: Schedule;
  /** Those whose bookings the user may see. */
  staff: StaffMember[];
  bookings: Booking[];
  entries: ScheduleEntry[];
}

/** `data` keeps its identity until the server's data changes, so the timeline's layout can be memoized. */
export function useDaySchedule(date: string): Loadable<DaySchedule> {
  const { shop, membership } = useCurrentShop();
  const query = combineQueries({
    bookings: useDayBookings(date),
    services: useServices(),
    staff: useStaff(),
    hours: useHours(),
    daysOff: useDaysOff(),
  });
  const { bookings, services, staff, hours, daysOff } = query.data ?? {};

  const data = useMemo(() => {
    if (!bookings || !services || !staff || !hours || !daysOff) return;
    return {
      date,
      schedule: { timezone: shop.timezone, hours, daysOff },
      staff: staff.filter(({ id }) => canActForStaff(membership, id)),
      bookings,
      entries: listEntries(bookings, services),
    };
  }, [date, shop, membership, bookings, services, staff, hours, daysOff]);

  return { ...query, data };
}
