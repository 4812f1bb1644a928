import { listWeekdays } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChoiceTileStyles } from '@/components/choices/choice-tile-styles';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { playSelectionHaptic } from '@/services/haptics';
import { useColors } from '@/theme';
import { useStyles } from './weekday-picker-styles';

interface WeekdayPickerProps {
  weekdays: number[];
  firstWeekday: number;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  weekdays,
  firstWeekday,
  onChange,
}: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const choiceStyles = useChoiceTileStyles();
  const colors = useColors();
  const formatter = useFormatter();

  function toggleWeekday(weekday: number): void {
    playSelectionHaptic();
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    );
  }

  return (
    <View role="group" aria-label="Weekdays" style={styles.week}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatter.formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.cell}
          >
            <View
              style={[choiceStyles.tile, isSelected && choiceStyles.selected]}
            >
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? colors.onPrimary : colors.heading}
                numberOfLines={1}
                adjustsFontSizeToFit
                isDense
              >
                {formatter.formatWeekday(weekday, 'shortWeekday')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
