import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import type { IconName } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import type { Tone } from '@/theme';
import { useIsCompact } from '../use-is-compact';
import { getBookedMinor } from './booked-total';
import { useStyles } from './stat-tiles-styles';

const LOADING_VALUE = '–';

interface StatTilesProps {
  /** Undefined while they load. */
  bookings: Booking[] | undefined;
  onOpenRequests: () => void;
}

export function StatTiles({
  bookings,
  onOpenRequests,
}: StatTilesProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { shop, membership } = useCurrentShop();

  return (
    <View style={styles.tiles}>
      <StatTile
        icon="inbox"
        tone="warning"
        value={String(membership.pendingCount)}
        label={membership.pendingCount === 1 ? 'Request' : 'Requests'}
        onPress={onOpenRequests}
      />
      <StatTile
        icon="calendar"
        tone="blue"
        value={bookings ? String(bookings.length) : LOADING_VALUE}
        label={bookings?.length === 1 ? 'Booking' : 'Bookings'}
      />
      <StatTile
        icon="trending-up"
        tone="primary"
        value={
          bookings
            ? formatter.formatPrice(getBookedMinor(bookings), shop.currency)
            : LOADING_VALUE
        }
        label="Booked"
      />
    </View>
  );
}

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?: () => void;
}

function StatTile({
  icon,
  tone,
  value,
  label,
  onPress,
}: StatTileProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const tileProps = {
    accessible: true,
    'aria-label': `${value} ${label}`,
    style: [styles.tile, isCompact && styles.compactTile],
  };
  const content = (
    <>
      {!isCompact && <IconCircle icon={icon} tone={tone} size={30} />}
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={1} adjustsFontSizeToFit isDense>
          {value}
        </Text>
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit isDense>
          {label}
        </Text>
      </View>
    </>
  );

  if (!onPress) return <View {...tileProps}>{content}</View>;
  return (
    <Touchable {...tileProps} onPress={onPress}>
      {content}
    </Touchable>
  );
}
