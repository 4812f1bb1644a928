import { addDays, DAYS_PER_WEEK, MAX_DATE, MIN_DATE } from '@dayline/core';
import { useEffect, useState } from 'react';
import { getPeriod } from '@/app/insights/period/periods';
import type { BookingRange } from '@/hooks/data/bookings/day-bookings';
import { useStaff } from '@/hooks/data/staff';
import { useRuntime } from '@/hooks/use-runtime';
import type { TabScreenProps } from '@/navigation/types';

/** The day or week that Today shows. */
export interface CalendarPeriod {
  /** In a week, the date that the day view returns to. */
  date: string;
  /** Has a `staffId` in a week only. */
  range: BookingRange;
  /** Returns the range that is `step` days or weeks away. */
  getAdjacentRange: (step: number) => BookingRange;
  /** Moves by `step` days or weeks. */
  shiftPeriod: (step: number) => void;
  /** Shows the day or week of `date`, without changing the view. */
  selectDate: (date: string) => void;
  showDay: (date: string) => void;
  showWeek: (staffId: string) => void;
}

export function useCalendarPeriod(
  { navigation, route }: TabScreenProps<'Today'>,
  today: string,
): CalendarPeriod {
  const { firstWeekday } = useRuntime().locale;
  const { data: staff } = useStaff();
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [weekStaffId, setWeekStaffId] = useState<string | null>(null);
  if (selectedDate === today) setSelectedDate(null);

  const requestedDate = route.params?.date;
  const date = selectedDate ?? today;
  // The week of a deleted staff member ends.
  const staffId = staff?.find(({ id }) => id === weekStaffId)?.id;
  const dayCount = staffId ? DAYS_PER_WEEK : 1;

  if (requestedDate && (requestedDate !== date || weekStaffId)) {
    showDay(requestedDate);
  }
  useEffect(() => {
    if (requestedDate) navigation.setParams({ date: undefined });
  }, [navigation, requestedDate]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (!navigation.isFocused()) return;
        setSelectedDate(null);
        setWeekStaffId(null);
      }),
    [navigation],
  );

  function getRange(rangeDate: string): BookingRange {
    if (!staffId) return { from: rangeDate, to: rangeDate };
    const { from, to } = getPeriod('week', rangeDate, firstWeekday);
    return { from, to, staffId };
  }

  function shiftPeriod(step: number): void {
    // An updater, because a second swipe can end before the first has rendered.
    setSelectedDate((currentDate) => {
      const shiftedDate = addDays(currentDate ?? today, step * dayCount);
      const { from, to } = getRange(shiftedDate);
      return from < MIN_DATE || to > MAX_DATE ? currentDate : shiftedDate;
    });
  }

  function showDay(newDate: string): void {
    setSelectedDate(newDate);
    setWeekStaffId(null);
  }

  return {
    date,
    range: getRange(date),
    getAdjacentRange: (step) => getRange(addDays(date, step * dayCount)),
    shiftPeriod,
    selectDate: setSelectedDate,
    showDay,
    showWeek: setWeekStaffId,
  };
}
