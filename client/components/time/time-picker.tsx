import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChoiceTileStyles } from '../choices/choice-tile-styles';
import { Touchable } from '../controls/touchable';
import { Text } from '../display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { playSelectionHaptic } from '@/services/haptics';
import { useColors } from '@/theme';
import {
  listHourOptions,
  listMinuteOptions,
  listPeriodOptions,
  type TimeOption,
} from './time-options';
import { useStyles } from './time-picker-styles';

interface TimePickerProps {
  /** From 0 to 1439. */
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

/** Picks a time of day on the phone's 12-hour or 24-hour clock. */
export function TimePicker(props: TimePickerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const periodOptions = listPeriodOptions(formatter, props.minuteOfDay);
  const hourOptions = listHourOptions(formatter, props.minuteOfDay);
  const minuteOptions = listMinuteOptions(props.minuteOfDay);

  return (
    <View style={styles.picker}>
      <View style={styles.group}>
        <Text variant="label" color={colors.body}>
          Hour
        </Text>
        <OptionGrid label="Hour" options={hourOptions} {...props} />
        {periodOptions.length > 0 && (
          <OptionGrid label="Time of day" options={periodOptions} {...props} />
        )}
      </View>
      <View style={styles.group}>
        <Text variant="label" color={colors.body}>
          Minutes
        </Text>
        <OptionGrid label="Minutes" options={minuteOptions} {...props} />
      </View>
    </View>
  );
}

interface OptionGridProps extends TimePickerProps {
  /** For screen readers. */
  label: string;
  options: TimeOption[];
}

function OptionGrid({
  label,
  options,
  minuteOfDay,
  onChange,
}: OptionGridProps): ReactNode {
  const styles = useStyles();
  const choiceStyles = useChoiceTileStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.minuteOfDay === minuteOfDay;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.minuteOfDay);
            }}
            style={styles.cell}
          >
            <View
              style={[choiceStyles.tile, isSelected && choiceStyles.selected]}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? colors.onPrimary : colors.heading}
                isTabular
                isDense
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
