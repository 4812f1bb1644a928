import type { ReactNode } from 'react';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { SelectButton } from '../controls/select-button';
import { FieldFrame } from '../forms/field-frame';
import { DateSheet } from './date-sheet';

interface DateFieldProps {
  date: string;
  /** Earlier dates are disabled. */
  minDate?: string;
  onChange: (date: string) => void;
}

export function DateField({
  date,
  minDate,
  onChange,
}: DateFieldProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { openSheet } = useSheet();
  return (
    <FieldFrame label="Date">
      <SelectButton
        label="Date"
        value={formatter.formatRelativeDate(date, today)}
        icon="calendar"
        onPress={() =>
          openSheet(
            <DateSheet
              title="Choose a date"
              selection={{ from: date, to: date }}
              minDate={minDate}
              onSelectDate={onChange}
            />,
          )
        }
      />
    </FieldFrame>
  );
}
