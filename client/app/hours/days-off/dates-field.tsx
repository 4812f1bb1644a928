import {
  countDates,
  formatCount,
  type CreateDayOffRequest,
  type DateRange,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { extendDateRange } from '@/components/calendar/date-range';
import { MonthCalendar } from '@/components/calendar/month-calendar';
import { Text } from '@/components/display/text';
import { FormField } from '@/components/forms/form-field';
import { Card } from '@/components/layout/card';
import { useStaffMember } from '@/hooks/data/staff';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStyles } from './dates-field-styles';

interface DatesFieldProps {
  control: Control<CreateDayOffRequest, unknown, CreateDayOffRequest>;
  /** Null for a day off of the shop. */
  staffId: string | null;
  minDate: string;
}

/** Sets `startDate` and `endDate`, which are both empty until a date is picked. */
export function DatesField({
  control,
  staffId,
  minDate,
}: DatesFieldProps): ReactNode {
  const styles = useStyles();
  const {
    field: { value: endDate, onChange: setEndDate },
  } = useController({ control, name: 'endDate' });
  const { data: staffMember } = useStaffMember(staffId);
  const label = staffMember
    ? `When is ${staffMember.displayName} away?`
    : 'When are you closed?';

  return (
    <FormField control={control} name="startDate" label={label}>
      {({ value: startDate, onChange: setStartDate, isInvalid }) => {
        const selection = startDate ? { from: startDate, to: endDate } : null;
        return (
          <Card style={[styles.card, isInvalid && styles.invalidCard]}>
            <MonthCalendar
              selection={selection}
              minDate={minDate}
              onSelectDate={(date) => {
                const { from, to } = extendDateRange(selection, date);
                setEndDate(to);
                setStartDate(from);
              }}
            />
            <SelectionSummary
              selection={selection}
              status={staffId === null ? 'Closed' : 'Away'}
            />
          </Card>
        );
      }}
    </FormField>
  );
}

interface SelectionSummaryProps {
  selection: DateRange | null;
  status: 'Closed' | 'Away';
}

function SelectionSummary({
  selection,
  status,
}: SelectionSummaryProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { today } = useNow();
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <Text variant="row">
        {selection
          ? formatter.formatDateRange(selection.from, selection.to, today)
          : 'No dates yet'}
      </Text>
      <Text variant="detail">{describeSelection(selection, status)}</Text>
    </View>
  );
}

function describeSelection(
  selection: DateRange | null,
  status: string,
): string {
  if (!selection) return 'Tap the first day off.';
  if (selection.from === selection.to)
    return `${status} longer? Tap the last day.`;
  return `${status} for ${formatCount(countDates(selection.from, selection.to), 'day')}`;
}
