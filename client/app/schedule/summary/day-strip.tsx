import { getShopRanges, listDates } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayTile } from '@/app/booking-form/slot-picker/days/day-tile';
import { getPeriod } from '@/app/insights/period/periods';
import { useSchedule } from '@/hooks/data/schedule/schedule';
import { useRuntime } from '@/hooks/use-runtime';
import { useStyles } from './day-strip-styles';

interface DayStripProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** A tile for each date in the week of `selectedDate`, with the shop's closed days struck through. */
export function DayStrip({
  selectedDate,
  onSelectDate,
}: DayStripProps): ReactNode {
  const styles = useStyles();
  const { firstWeekday } = useRuntime().locale;
  const week = getPeriod('week', selectedDate, firstWeekday);
  const { data: schedule } = useSchedule(week);
  return (
    <View role="radiogroup" aria-label="Date" style={styles.strip}>
      {listDates(week.from, week.to).map((date) => {
        const isClosed = schedule && getShopRanges(schedule, date).length === 0;
        return (
          <DayTile
            key={date}
            date={date}
            day={isClosed ? { date, closed: true, slots: [] } : undefined}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        );
      })}
    </View>
  );
}
