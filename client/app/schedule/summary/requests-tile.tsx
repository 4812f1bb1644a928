import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useColors } from '@/theme';
import { useIsNarrow } from '../use-breakpoints';
import { useStyles } from './requests-tile-styles';

/** The number of pending bookings on all dates. */
export function RequestsTile({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const { pendingCount } = useCurrentShop().membership;
  const hasRequests = pendingCount > 0;
  const color = hasRequests
    ? colors.tones.warning.foreground
    : colors.secondary;
  const label = pendingCount === 1 ? 'Request' : 'Requests';

  return (
    <Touchable
      aria-label={`${pendingCount} ${label}`}
      onPress={() => onPress()}
      style={[styles.tile, hasRequests && styles.pending]}
    >
      <View style={isNarrow ? styles.narrowCount : styles.count}>
        <Icon name="inbox" size={18} color={color} />
        <Text variant="section" color={color} isDense>
          {pendingCount}
        </Text>
      </View>
      {!isNarrow && (
        <Text variant="caption" weight="medium" color={color} isDense>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
