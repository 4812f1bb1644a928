import { addDays, DAYS_PER_WEEK } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateSheet } from '@/components/calendar/date-sheet';
import { IconButton } from '@/components/controls/icon-button';
import { Text } from '@/components/display/text';
import type { SlotCriteria } from '@/hooks/data/bookings/slots';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { useStyles } from './day-picker-styles';
import { WeekPager } from './week-pager';

interface DayPickerProps {
  criteria: SlotCriteria;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function DayPicker({
  criteria,
  selectedDate,
  onSelectDate,
}: DayPickerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { today } = useNow();
  const { openSheet } = useSheet();

  function openCalendar(): void {
    openSheet(
      <DateSheet
        title="Choose a date"
        selection={{ from: selectedDate, to: selectedDate }}
        onSelectDate={onSelectDate}
      />,
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text
          variant="label"
          role="heading"
          color={colors.body}
          style={styles.month}
        >
          {formatter.formatDate(selectedDate, 'month')}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          color={colors.secondary}
          onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          color={colors.secondary}
          onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
        />
        <IconButton
          icon="calendar"
          label="Choose a date"
          color={colors.primary}
          onPress={openCalendar}
        />
      </View>
      <WeekPager
        criteria={criteria}
        selectedDate={selectedDate}
        today={today}
        onSelectDate={onSelectDate}
      />
    </View>
  );
}
