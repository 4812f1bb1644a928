import { addDays, getWeekday, MAX_DATE, type DateRange } from '@dayline/core';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import { useColors } from '@/theme';
import { Touchable } from '../controls/touchable';
import { Text } from '../display/text';
import { useStyles } from './calendar-day-styles';

interface CalendarSelection {
  selection: DateRange | null;
  today: string;
  minDate: string;
  onSelectDate: (date: string) => void;
}

/** The library passes no props of ours to a `dayComponent`. */
export const CalendarSelectionContext = createContext<CalendarSelection | null>(
  null,
);

export function CalendarDay({
  date: dateData,
}: {
  date?: DateData;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { firstWeekday } = useRuntime().locale;
  const context = use(CalendarSelectionContext);
  if (!dateData || !context) return null;

  const { selection, today, minDate, onSelectDate } = context;
  const date = dateData.dateString;
  const isSelected =
    selection !== null && selection.from <= date && date <= selection.to;
  const isFirst = date === selection?.from;
  const isLast = date === selection?.to;
  const isEndpoint = isFirst || isLast;
  const isDisabled = date < minDate || date > MAX_DATE;

  return (
    <Touchable
      aria-label={formatter.formatDate(date, 'heading')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelectDate(date)}
      style={[styles.cell, isDisabled && styles.disabledCell]}
    >
      {isSelected && (
        <View
          style={[
            styles.band,
            isRowStart(date, firstWeekday) && styles.rowStartBand,
            isRowStart(addDays(date, 1), firstWeekday) && styles.rowEndBand,
            isFirst && styles.firstBand,
            isLast && styles.lastBand,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          date === today && styles.today,
          isEndpoint && styles.endpoint,
        ]}
      >
        <Text
          weight={isEndpoint ? 'semibold' : 'regular'}
          color={isEndpoint ? colors.onPrimary : colors.heading}
          isTabular
          isDense
        >
          {dateData.day}
        </Text>
      </View>
    </Touchable>
  );
}

function isRowStart(date: string, firstWeekday: number): boolean {
  return getWeekday(date) === firstWeekday || date.endsWith('-01');
}
