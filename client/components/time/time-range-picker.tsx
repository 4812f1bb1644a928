import {
  formatRangeTime,
  MINUTES_PER_DAY,
  type MinuteRange,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { Touchable } from '../controls/touchable';
import { Text } from '../display/text';
import { FieldError } from '../forms/field-frame';
import { TimePicker } from './time-picker';
import { toRangeTime, type TimeRangeLabels } from './time-range';
import { useStyles } from './time-range-picker-styles';

interface TimeRangePickerProps {
  range: MinuteRange;
  labels: TimeRangeLabels;
  errorMessage: string | undefined;
  onChange: (range: MinuteRange) => void;
}

/** Picks both times of `range`, one at a time. */
export function TimeRangePicker({
  range,
  labels,
  errorMessage,
  onChange,
}: TimeRangePickerProps): ReactNode {
  const styles = useStyles();
  const [activeField, setActiveField] = useState<keyof MinuteRange>('openMin');

  function setTime(minuteOfDay: number): void {
    onChange({
      ...range,
      [activeField]: toRangeTime(activeField, minuteOfDay),
    });
  }

  return (
    <>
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
    </>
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
