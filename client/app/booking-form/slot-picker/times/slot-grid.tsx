import { getSlotLabels, type Slot } from '@dayline/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChoiceTileStyles } from '@/components/choices/choice-tile-styles';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { useFormatter } from '@/hooks/use-formatter';
import { playSelectionHaptic } from '@/services/haptics';
import { TOUCH_TARGET, useColors } from '@/theme';
import type { SlotPickerState } from '../use-slot-picker';
import { useStyles } from './slot-grid-styles';

const SKELETON_TILE_COUNT = 12;

interface SlotGridProps {
  slots: Slot[];
  picker: SlotPickerState;
}

export function SlotGrid({ slots, picker }: SlotGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot.startAt} style={styles.cell}>
          <SlotTile
            slot={slot}
            showsSeats={picker.service.capacity > 1}
            isSelected={slot.startAt === picker.choice?.startAt}
            isCurrent={slot.startAt === picker.currentStartAt}
            onPress={() => {
              playSelectionHaptic();
              picker.changeSelection({
                startAt: slot.startAt,
                isCustomTime: false,
              });
            }}
          />
        </View>
      ))}
    </View>
  );
}

interface SlotTileProps {
  slot: Slot;
  showsSeats: boolean;
  isSelected: boolean;
  /** Whether the booking that is being rescheduled starts here. */
  isCurrent: boolean;
  onPress: () => void;
}

function SlotTile({
  slot: { startAt, availableSeats },
  showsSeats,
  isSelected,
  isCurrent,
  onPress,
}: SlotTileProps): ReactNode {
  const styles = useStyles();
  const choiceStyles = useChoiceTileStyles();
  const colors = useColors();
  const formatter = useFormatter();
  // A day has up to 288 tiles, and each timezone conversion calls `Intl`.
  const time = useMemo(
    () => formatter.formatTime(startAt),
    [formatter, startAt],
  );
  const { label, digits, caption } = getSlotLabels({
    time,
    isCurrent,
    seatCount: showsSeats ? availableSeats : null,
  });
  const color = isSelected ? colors.onPrimary : undefined;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isCurrent}
      onPress={() => onPress()}
      style={[
        choiceStyles.tile,
        styles.tile,
        showsSeats && styles.withSeats,
        isSelected && choiceStyles.selected,
        isCurrent && styles.current,
      ]}
    >
      <Text weight="medium" color={color} isTabular isDense>
        {digits}
      </Text>
      {caption !== null && (
        <Text variant="caption" color={color} isDense>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

export function SlotGridSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <SlotGridPlaceholder />
    </Skeleton>
  );
}

/** The shape of a titled grid, for use inside a `Skeleton`. */
export function SlotGridPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <SkeletonBlock width={72} height={14} />
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <SkeletonBlock height={TOUCH_TARGET} />
          </View>
        ))}
      </View>
    </>
  );
}
