import type { MinuteRange, WeeklyRange } from '@dayline/core';
import { useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Switch } from '@/components/controls/switch';
import { Text } from '@/components/display/text';
import { FieldError } from '@/components/forms/field-frame';
import { useFormatter } from '@/hooks/use-formatter';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useSheet } from '@/hooks/use-sheet';
import { DayRanges } from './day-ranges';
import { useStyles } from './day-row-styles';
import { RangeSheet } from './range-sheet';
import { ShopHoursNote } from './shop-hours-note';
import type { WeekLabels } from './week-labels';
import {
  findErrorMessage,
  proposeDay,
  replaceDays,
  selectDay,
} from './week-ranges';

/** The window width, at the default text size, that fits a day on one line. */
const MIN_SINGLE_LINE_WIDTH = 350;

/** Aligns the switches, at the default text size. */
const SHORT_NAME_WIDTH = 40;

interface DayRowProps {
  ref?: Ref<View>;
  week: WeeklyRange[];
  weekday: number;
  labels: WeekLabels;
  shopWeek?: WeeklyRange[];
  onChange: (week: WeeklyRange[]) => void;
}

export function DayRow({
  ref,
  week,
  weekday,
  labels,
  shopWeek,
  onChange,
}: DayRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { openSheet } = useSheet();
  const { fontScale } = useWindowDimensions();
  const [rangesBeforeClosing, setRangesBeforeClosing] =
    useState<MinuteRange[]>();

  const isStacked = useScaledWindowSize().width < MIN_SINGLE_LINE_WIDTH;
  const dayName = formatter.formatWeekday(weekday, 'weekday');
  const ranges = selectDay(week, weekday);
  const isOpen = ranges.length > 0;
  const errorMessage = findErrorMessage(ranges);

  function setRanges(dayRanges: MinuteRange[]): void {
    onChange(replaceDays(week, [weekday], dayRanges));
  }

  function toggleDay(): void {
    if (isOpen) {
      setRangesBeforeClosing(ranges);
      setRanges([]);
    } else {
      setRanges(rangesBeforeClosing ?? proposeDay(week));
    }
  }

  function editRange(range: WeeklyRange): void {
    openSheet(
      <RangeSheet
        week={week}
        initialRange={range}
        labels={labels}
        onChange={onChange}
      />,
    );
  }

  const hours = isOpen ? (
    <DayRanges
      dayName={dayName}
      ranges={ranges}
      isInvalid={errorMessage !== undefined}
      onChange={setRanges}
      onPressRange={editRange}
    />
  ) : (
    <Text variant="detail" style={!isStacked && styles.closed}>
      {labels.closedDay}
    </Text>
  );

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <View style={styles.line}>
        <Text
          variant="row"
          style={
            isStacked
              ? styles.remainingWidth
              : { minWidth: SHORT_NAME_WIDTH * fontScale }
          }
        >
          {isStacked
            ? dayName
            : formatter.formatWeekday(weekday, 'shortWeekday')}
        </Text>
        <Switch label={dayName} value={isOpen} onChange={toggleDay} />
        {!isStacked && <View style={styles.remainingWidth}>{hours}</View>}
      </View>
      {isStacked && hours}
      {shopWeek && (
        <ShopHoursNote
          ranges={ranges}
          shopRanges={selectDay(shopWeek, weekday)}
        />
      )}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}
