import { listWeekdays } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { IconButton } from '../controls/icon-button';
import { Text } from '../display/text';
import { useStyles } from './calendar-header-styles';

/** What react-native-calendars passes to a `customHeader`. */
interface CalendarHeaderProps {
  month: { toString(format: string): string };
  firstDay: number;
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({
  month,
  firstDay,
  addMonth,
}: CalendarHeaderProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text variant="row" align="center" isDense style={styles.cell}>
          {formatter.formatDate(month.toString('yyyy-MM-dd'), 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdays(firstDay).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            align="center"
            isDense
            style={styles.cell}
          >
            {formatter.formatWeekday(weekday, 'shortWeekday')}
          </Text>
        ))}
      </View>
    </View>
  );
}
