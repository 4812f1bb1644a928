import { formatRange, type MinuteRange, type WeeklyRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import {
  useActionMenu,
  type MenuAction,
} from '@/components/sheets/use-action-menu';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { useStyles } from './day-ranges-styles';
import { mergeRanges, proposeTwoRanges } from './week-ranges';

interface DayRangesProps {
  dayName: string;
  /** One or two. */
  ranges: WeeklyRange[];
  isInvalid: boolean;
  onChange: (ranges: MinuteRange[]) => void;
  onPressRange: (range: WeeklyRange) => void;
}

/** The ranges of an open day, and the button that adds or removes one. */
export function DayRanges({
  dayName,
  ranges,
  isInvalid,
  onChange,
  onPressRange,
}: DayRangesProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const showActionMenu = useActionMenu();
  const canAdd = ranges.length === 1;

  function addRange(): void {
    onChange(ranges.flatMap(proposeTwoRanges));
  }

  function showRemoveMenu(): void {
    showActionMenu([
      {
        label: 'Remove the break',
        icon: 'minimize-2',
        onPress: () => onChange([mergeRanges(ranges)]),
      },
      ...ranges.map((range): MenuAction => ({
        label: `Remove ${formatRange(formatter, range)}`,
        icon: 'minus-circle',
        onPress: () => onChange(ranges.filter((other) => other !== range)),
      })),
    ]);
  }

  return (
    <View style={styles.container}>
      <View style={styles.ranges}>
        {ranges.map((range, index) => (
          <Touchable
            key={index}
            aria-label={`${dayName}, ${formatRange(formatter, range)}`}
            disabled={!isOnline}
            onPress={() => onPressRange(range)}
            style={[
              styles.range,
              isInvalid && styles.invalidRange,
              !isOnline && styles.disabledRange,
            ]}
          >
            <Text
              variant="label"
              weight="medium"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              isTabular
              isDense
            >
              {formatRange(formatter, range)}
            </Text>
          </Touchable>
        ))}
      </View>
      <IconButton
        icon={canAdd ? 'plus-circle' : 'minus-circle'}
        label={`${canAdd ? 'Add' : 'Remove'} hours on ${dayName}`}
        color={colors.secondary}
        requiresNetwork
        onPress={canAdd ? addRange : showRemoveMenu}
      />
    </View>
  );
}
