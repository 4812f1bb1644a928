import { MIN_DATE, type DateRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { Calendar } from 'react-native-calendars';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { CalendarDay, CalendarSelectionContext } from './calendar-day';
import { CalendarHeader } from './calendar-header';
import { calendarTheme } from './month-calendar-styles';

interface MonthCalendarProps {
  /** For one date, `from` equals `to`. */
  selection: DateRange | null;
  /** Earlier dates are disabled. */
  minDate?: string;
  onSelectDate: (date: string) => void;
}

/**
 * The library lays out the month. Its header and days are replaced, because
 * they use English names and the phone's date as today.
 */
export function MonthCalendar({
  selection,
  minDate = MIN_DATE,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const { locale } = useRuntime();
  const { today } = useNow();
  return (
    <CalendarSelectionContext
      value={{ selection, today, minDate, onSelectDate }}
    >
      <Calendar
        current={selection?.from ?? today}
        firstDay={locale.firstWeekday}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={calendarTheme}
      />
    </CalendarSelectionContext>
  );
}
