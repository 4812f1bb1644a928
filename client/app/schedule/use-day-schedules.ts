import {
  canActForStaff,
  listDates,
  SCHEDULED_STATUSES,
  toTimestamp,
  type Booking,
  type DateRange,
  type Formatter,
  type Service,
  type StaffMember,
} from '@dayline/core';
import { useMemo } from 'react';
import {
  useRangeBookings,
  type BookingRange,
} from '@/hooks/data/bookings/day-bookings';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { usePreviousBookings } from '@/hooks/data/bookings/range-prefetch';
import { useSchedule, type ShopSchedule } from '@/hooks/data/schedule/schedule';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useCachedList } from '@/hooks/offline/offline-bookings';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { listEntries, type ScheduleEntry } from './entries';

export interface DaySchedule {
  date: string;
  schedule: ShopSchedule;
  /** Those whose bookings the user may see. */
  staff: StaffMember[];
  services: Service[];
  bookings: Booking[];
  entries: ScheduleEntry[];
  /** The entries of the day before that end on `date`. They are not in `bookings`. */
  continuedEntries: ScheduleEntry[];
}

/** Loads a schedule for each date of `range`. `data` keeps its identity until the server's data changes, so the timeline's layout can be memoized. */
export function useDaySchedules(range: BookingRange): Loadable<DaySchedule[]> {
  const { membership } = useCurrentShop();
  const formatter = useFormatter();
  const { bookingsQuery, dates } = useAvailableBookings(range);
  const query = combineQueries({
    bookings: bookingsQuery,
    services: useServices(),
    staff: useStaff(),
    schedule: useSchedule(dates),
  });
  const { bookings, services, staff, schedule } = query.data ?? {};
  const { from, to } = dates;
  const previousBookings = usePreviousBookings(range);

  const data = useMemo(() => {
    if (!bookings || !services || !staff || !schedule) return;
    const visibleStaff = staff.filter(({ id }) =>
      canActForStaff(membership, id),
    );
    const bookingsByDate = groupByDate(bookings, formatter);
    const overnightBookings = listOvernightBookings(
      previousBookings,
      bookings,
      formatter,
    );
    return listDates(from, to).map((date) => {
      const dayBookings = bookingsByDate.get(date) ?? [];
      const continuedBookings = overnightBookings.filter(
        ({ endAt }) => formatter.getDate(endAt) === date,
      );
      return {
        date,
        schedule,
        staff: visibleStaff,
        services,
        bookings: dayBookings,
        entries: listEntries(dayBookings, services),
        continuedEntries: listEntries(continuedBookings, services).map(
          (entry) => ({ ...entry, isContinuation: true }),
        ),
      };
    });
  }, [
    from,
    to,
    membership,
    formatter,
    bookings,
    previousBookings,
    services,
    staff,
    schedule,
  ]);

  return { ...query, data };
}

/** A week that cannot be loaded falls back on those of its dates that are stored for offline reading. */
function useAvailableBookings({ from, to, staffId }: BookingRange): {
  bookingsQuery: Loadable<Booking[]>;
  dates: DateRange;
} {
  const isOnline = useIsOnline();
  const query = useRangeBookings({ from, to, staffId });
  const cachedList = useCachedList(
    useMemo(
      () => ({ from, to, staffId, status: SCHEDULED_STATUSES }),
      [from, to, staffId],
    ),
  );
  const isUnavailable = !query.data && (!isOnline || query.error !== null);
  if (!isUnavailable || !cachedList) {
    return { bookingsQuery: query, dates: { from, to } };
  }
  const { bookings, dataUpdatedAt, partialRange } = cachedList;
  return {
    bookingsQuery: { ...query, data: bookings, dataUpdatedAt },
    dates: partialRange ?? { from, to },
  };
}

/** Lists the bookings that run past a midnight. One that has just moved can be in both arguments, and `bookings` is the newer. */
function listOvernightBookings(
  previousBookings: Booking[],
  bookings: Booking[],
  formatter: Formatter,
): Booking[] {
  const bookingById = new Map(
    [...previousBookings, ...bookings].map((booking) => [booking.id, booking]),
  );
  return [...bookingById.values()].filter(({ startAt, endAt }) => {
    const lastInstant = toTimestamp(Date.parse(endAt) - 1);
    return formatter.getDate(lastInstant) !== formatter.getDate(startAt);
  });
}

function groupByDate(
  bookings: Booking[],
  formatter: Formatter,
): Map<string, Booking[]> {
  const bookingsByDate = new Map<string, Booking[]>();
  for (const booking of bookings) {
    const date = formatter.getDate(booking.startAt);
    bookingsByDate.set(date, [...(bookingsByDate.get(date) ?? []), booking]);
  }
  return bookingsByDate;
}
