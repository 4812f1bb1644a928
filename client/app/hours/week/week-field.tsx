import { listWeekdays, type WeeklyRange } from '@dayline/core';
import { use, useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { View } from 'react-native';
import { RowGroup } from '@/components/layout/card';
import { ScrollToViewContext } from '@/components/layout/scroll-content';
import { useRuntime } from '@/hooks/use-runtime';
import { DayRow } from './day-row';
import type { WeekLabels } from './week-labels';
import { findErrorMessage, selectDay } from './week-ranges';

interface WeekFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  /** A value that the form validates with `weeklyRangeListSchema`. */
  name: FieldPathByValue<Values, WeeklyRange[]>;
  labels: WeekLabels;
  /** For a person's week: each day that exceeds it gets a note. */
  shopWeek?: WeeklyRange[];
}

/** A form field for the weekly hours of a shop or a person. */
export function WeekField<Values extends FieldValues>({
  control,
  name,
  labels,
  shopWeek,
}: WeekFieldProps<Values>): ReactNode {
  const {
    field: { ref, value: week, onChange },
  } = useController({ control, name });
  const { locale } = useRuntime();
  const scrollToView = use(ScrollToViewContext);
  const invalidRowRef = useRef<View>(null);

  const weekdays = listWeekdays(locale.firstWeekday);
  const firstInvalidWeekday = weekdays.find((weekday) =>
    findErrorMessage(selectDay(week, weekday)),
  );

  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus(): void {
      if (invalidRowRef.current) scrollToView?.(invalidRowRef.current);
    },
  }));

  return (
    <RowGroup>
      {weekdays.map((weekday) => (
        <DayRow
          key={weekday}
          ref={weekday === firstInvalidWeekday ? invalidRowRef : undefined}
          week={week}
          weekday={weekday}
          labels={labels}
          shopWeek={shopWeek}
          onChange={onChange}
        />
      ))}
    </RowGroup>
  );
}
