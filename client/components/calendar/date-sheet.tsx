import type { DateRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/use-sheet';
import { Sheet } from '../sheets/sheet';
import { MonthCalendar } from './month-calendar';

interface DateSheetProps {
  title: string;
  selection: DateRange;
  /** Earlier dates are disabled. */
  minDate?: string;
  onSelectDate: (date: string) => void;
}

/** Picks one date and closes. */
export function DateSheet({
  title,
  selection,
  minDate,
  onSelectDate,
}: DateSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title}>
      <MonthCalendar
        selection={selection}
        minDate={minDate}
        onSelectDate={(date) => {
          closeSheet();
          onSelectDate(date);
        }}
      />
    </Sheet>
  );
}
