import type { DateRange } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { extendDateRange } from '@/components/calendar/date-range';
import { MonthCalendar } from '@/components/calendar/month-calendar';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Sheet } from '@/components/sheets/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';

interface DateRangeSheetProps {
  initialRange: DateRange | null;
  onApply: (range: DateRange) => void;
}

export function DateRangeSheet({
  initialRange,
  onApply,
}: DateRangeSheetProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { closeSheet } = useSheet();
  const [range, setRange] = useState(initialRange);
  const buttonLabel = range
    ? `Show ${formatter.formatDateRange(range.from, range.to, today)}`
    : 'Show bookings';

  function applyRange(): void {
    closeSheet();
    if (range) onApply(range);
  }

  return (
    <Sheet
      title="Choose dates"
      footer={
        <Button label={buttonLabel} isDisabled={!range} onPress={applyRange} />
      }
    >
      <Text variant="detail">Tap one day, or the first and the last.</Text>
      <MonthCalendar
        selection={range}
        onSelectDate={(date) => setRange(extendDateRange(range, date))}
      />
    </Sheet>
  );
}
