import {
  formatRangeTime,
  MINUTES_PER_DAY,
  type MinuteRange,
  type WeeklyRange,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { FieldError } from '@/components/forms/field-frame';
import { OptionRow } from '@/components/sheets/option-row';
import { Sheet } from '@/components/sheets/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { useStyles } from './range-sheet-styles';
import { TimePicker } from './time-picker';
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
  const styles = useStyles();
  const formatter = useFormatter();
  const { closeSheet } = useSheet();
  const [range, setRange] = useState(initialRange);
  const [activeField, setActiveField] = useState<keyof MinuteRange>('openMin');
  const [appliesToAll, setAppliesToAll] = useState(false);

  const openWeekdays = listOpenWeekdays(week);
  const dayRanges = selectDay(week, range.weekday).map((dayRange) =>
    dayRange === initialRange ? range : dayRange,
  );
  // One day may overlap until its other range is edited, but an overlap is never copied.
  const errorMessage = findErrorMessage(appliesToAll ? dayRanges : [range]);

  function setTime(minuteOfDay: number): void {
    const isEndOfDay = activeField === 'closeMin' && minuteOfDay === 0;
    setRange({
      ...range,
      [activeField]: isEndOfDay ? MINUTES_PER_DAY : minuteOfDay,
    });
  }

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
      <View style={styles.summary}>
        <View style={styles.tabs}>
          <TimeTab
            label={labels.openTime}
            minuteOfDay={range.openMin}
            isSelected={activeField === 'openMin'}
            onPress={() => setActiveField('openMin')}
          />
          <TimeTab
            label={labels.closeTime}
            minuteOfDay={range.closeMin}
            isSelected={activeField === 'closeMin'}
            onPress={() => setActiveField('closeMin')}
          />
        </View>
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
      </View>
      <TimePicker
        minuteOfDay={range[activeField] % MINUTES_PER_DAY}
        onChange={setTime}
      />
      {openWeekdays.length > 1 && (
        <OptionRow
          role="checkbox"
          label={labels.applyToAll}
          detail={formatRanges(formatter, dayRanges)}
          isSelected={appliesToAll}
          onPress={() => setAppliesToAll(!appliesToAll)}
        />
      )}
    </Sheet>
  );
}

interface TimeTabProps {
  label: string;
  minuteOfDay: number;
  isSelected: boolean;
  onPress: () => void;
}

function TimeTab({
  label,
  minuteOfDay,
  isSelected,
  onPress,
}: TimeTabProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const time = formatRangeTime(useFormatter(), minuteOfDay);
  const color = isSelected ? colors.tones.primary.foreground : colors.body;
  return (
    <Touchable
      aria-label={`${label}: ${time}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text variant="caption" weight="medium" color={color} isDense>
        {label}
      </Text>
      <Text variant="section" color={color} isTabular isDense>
        {time}
      </Text>
    </Touchable>
  );
}
