import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import type { ShopSchedule } from '@/hooks/data/schedule/schedule';
import { useFormatter } from '@/hooks/use-formatter';
import { playSelectionHaptic } from '@/services/haptics';
import { useColors, type Tone } from '@/theme';
import { ChoiceStrip } from '../slot-picker/choice-strip';
import type { StaffAvailability } from './availability';
import { useStyles } from './staff-tiles-styles';
import { describeStaffAvailability } from './wording';

const TONE_BY_STATE: Record<StaffAvailability['state'], Tone> = {
  free: 'primary',
  free_later: 'neutral',
  away: 'warning',
  day_off: 'warning',
  busy: 'neutral',
};

interface StaffTilesProps {
  staff: StaffAvailability[];
  schedule: ShopSchedule;
  selectedId: string | undefined;
  onSelect: (staffId: string) => void;
}

export function StaffTiles({
  staff,
  schedule,
  selectedId,
  onSelect,
}: StaffTilesProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();

  function renderTile(availability: StaffAvailability): ReactNode {
    const { placement, state } = availability;
    const label = describeStaffAvailability(availability, schedule, formatter);
    const { id, displayName, photoId } = placement.staffMember;
    const isBusy = state === 'busy';
    return (
      <Touchable
        role="radio"
        aria-label={`${displayName}, ${label}`}
        aria-checked={id === selectedId}
        disabled={isBusy}
        onPress={() => {
          playSelectionHaptic();
          onSelect(id);
        }}
        style={[
          styles.tile,
          isBusy && styles.busy,
          id === selectedId && styles.selected,
        ]}
      >
        <Avatar name={displayName} photoId={photoId} size={34} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1} isDense>
            {displayName}
          </Text>
          <Text
            variant="caption"
            color={colors.tones[TONE_BY_STATE[state]].foreground}
            numberOfLines={1}
            isDense
          >
            {label}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <ChoiceStrip
      label="Staff"
      choices={staff.map((availability) => ({
        id: availability.placement.staffMember.id,
        element: renderTile(availability),
      }))}
      selectedId={selectedId}
    />
  );
}
