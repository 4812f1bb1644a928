import type { WeeklyRange } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { OptionRow } from '@/components/sheets/option-row';
import { Sheet } from '@/components/sheets/sheet';
import { TimeRangePicker } from '@/components/time/time-range-picker';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { formatRanges, type WeekLabels } from './week-labels';
import {
  findErrorMessage,
  listOpenWeekdays,
  replaceDays,
  selectDay,
} from './week-ranges';

interface RangeSheetProps {
  week: WeeklyRange[];
  /** The element of `week` to edit. */
  initialRange: WeeklyRange;
  labels: WeekLabels;
  onChange: (week: WeeklyRange[]) => void;
}

export function RangeSheet({
  week,
  initialRange,
  labels,
  onChange,
}: RangeSheetProps): ReactNode {
  const formatter = useFormatter();
  const { closeSheet } = useSheet();
  const [range, setRange] = useState(initialRange);
  const [appliesToAll, setAppliesToAll] = useState(false);

  const openWeekdays = listOpenWeekdays(week);
  const dayRanges = selectDay(week, range.weekday).map((dayRange) =>
    dayRange === initialRange ? range : dayRange,
  );
  // One day may overlap until its other range is edited, but an overlap is never copied.
  const errorMessage = findErrorMessage(appliesToAll ? dayRanges : [range]);

  function applyRange(): void {
    const weekdays = appliesToAll ? openWeekdays : [range.weekday];
    onChange(replaceDays(week, weekdays, dayRanges));
    closeSheet();
  }

  return (
    <Sheet
      title={formatter.formatWeekday(range.weekday, 'weekday')}
      footer={
        <Button
          label="Done"
          isDisabled={errorMessage !== undefined}
          onPress={applyRange}
        />
      }
    >
      <TimeRangePicker
        range={range}
        labels={labels}
        errorMessage={errorMessage}
        onChange={(times) => setRange({ ...range, ...times })}
      />
      {openWeekdays.length > 1 && (
        <OptionRow
          role="checkbox"
          label={labels.applyToAll}
          detail={formatRanges(formatter, dayRanges)}
          isSelected={appliesToAll}
          isLast
          onPress={() => setAppliesToAll(!appliesToAll)}
        />
      )}
    </Sheet>
  );
}
