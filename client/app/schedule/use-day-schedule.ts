import { canActForStaff, type Booking, type StaffMember } from '@dayline/core';
import { useMemo } from 'react';
import { useDayBookings } from '@/hooks/data/day-bookings';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useSchedule, type ShopSchedule } from '@/hooks/data/schedule';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { listEntries, type ScheduleEntry } from './entries';

export interface DaySchedule {
  date: string;
  schedule: ShopSchedule;
  /** Those whose bookings the user may see. */
  staff: StaffMember[];
  bookings: Booking[];
  entries: ScheduleEntry[];
}

/** `data` keeps its identity until the server's data changes, so the timeline's layout can be memoized. */
export function useDaySchedule(date: string): Loadable<DaySchedule> {
  const { membership } = useCurrentShop();
  const query = combineQueries({
    bookings: useDayBookings(date),
    services: useServices(),
    staff: useStaff(),
    schedule: useSchedule({ from: date, to: date }),
  });
  const { bookings, services, staff, schedule } = query.data ?? {};

  const data = useMemo(() => {
    if (!bookings || !services || !staff || !schedule) return;
    return {
      date,
      schedule,
      staff: staff.filter(({ id }) => canActForStaff(membership, id)),
      bookings,
      entries: listEntries(bookings, services),
    };
  }, [date, membership, bookings, services, staff, schedule]);

  return { ...query, data };
}
