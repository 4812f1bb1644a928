import { formatRange, listWeekdays, type WeeklyRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { ShopHoursNote } from '../week/shop-hours-note';
import { PERSONAL_WEEK_LABELS } from '../week/week-labels';
import { selectDay } from '../week/week-ranges';
import { useStyles } from './week-table-styles';

interface WeekTableProps {
  week: WeeklyRange[];
  shopWeek: WeeklyRange[];
}

/** A person's week, read-only. */
export function WeekTable({ week, shopWeek }: WeekTableProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { locale } = useRuntime();
  return (
    <RowGroup>
      {listWeekdays(locale.firstWeekday).map((weekday) => {
        const ranges = selectDay(week, weekday);
        return (
          <View key={weekday} accessible style={styles.row}>
            <View style={styles.line}>
              <Text weight="medium">
                {formatter.formatWeekday(weekday, 'weekday')}
              </Text>
              <View style={styles.ranges}>
                {ranges.map((range) => (
                  <Text
                    key={range.openMin}
                    variant="label"
                    weight="regular"
                    isTabular
                  >
                    {formatRange(formatter, range)}
                  </Text>
                ))}
                {ranges.length === 0 && (
                  <Text variant="detail">{PERSONAL_WEEK_LABELS.closedDay}</Text>
                )}
              </View>
            </View>
            <ShopHoursNote
              ranges={ranges}
              shopRanges={selectDay(shopWeek, weekday)}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}
