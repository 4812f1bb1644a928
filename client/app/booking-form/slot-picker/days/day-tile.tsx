import { formatDayLabel, type SlotDay } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChoiceTileStyles } from '@/components/choices/choice-tile-styles';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { useStyles } from './day-tile-styles';

interface DayTileProps {
  date: string;
  /** Undefined until the slots have loaded. */
  day: SlotDay | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function DayTile({
  date,
  day,
  isSelected,
  onPress,
}: DayTileProps): ReactNode {
  const styles = useStyles();
  const choiceStyles = useChoiceTileStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const isUnavailable = day?.slots.length === 0;
  const isClosed = day?.closed === true;
  const hasNoFreeTimes = isUnavailable && !isClosed && day.hasClass !== false;

  function getTextColor(defaultColor: string): string {
    if (isSelected) return colors.onPrimary;
    return isUnavailable ? colors.secondary : defaultColor;
  }

  return (
    <Touchable
      role="radio"
      aria-label={formatDayLabel(date, day, formatter)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <View
        style={[
          choiceStyles.tile,
          styles.tile,
          isUnavailable && styles.unavailable,
          isSelected && choiceStyles.selected,
        ]}
      >
        <Text
          variant="caption"
          color={getTextColor(colors.secondary)}
          numberOfLines={1}
          isDense
        >
          {formatter.formatDate(date, 'shortWeekday')}
        </Text>
        <Text
          variant="section"
          weight={isUnavailable ? 'regular' : 'semibold'}
          color={getTextColor(colors.heading)}
          isDense
          style={isClosed && styles.closedNumber}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      {hasNoFreeTimes && (
        <View style={styles.tag}>
          <Text
            weight="semibold"
            color={colors.tones.warning.foreground}
            isDense
            style={styles.tagLabel}
          >
            Full
          </Text>
        </View>
      )}
    </Touchable>
  );
}
