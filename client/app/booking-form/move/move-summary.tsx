import { formatDuration, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BookingSummary } from '@/app/booking-detail/booking-summary';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/theme';
import type { Placement } from '../placement/placement';
import { useStyles } from './move-summary-styles';

interface MoveSummaryProps {
  booking: Booking;
  placement: Placement;
}

export function MoveSummary({
  booking,
  placement,
}: MoveSummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <BookingSummary
        booking={booking}
        detail={`${booking.serviceName} · ${formatDuration(booking.durationMin)}`}
      />
      <View style={styles.tiles}>
        <PlacementTile
          side="From"
          startAt={booking.startAt}
          staffName={booking.staffName}
        />
        <View style={styles.arrow}>
          <Icon name="arrow-right" />
        </View>
        <PlacementTile
          side="To"
          startAt={placement.startAt}
          staffName={placement.staffMember.displayName}
        />
      </View>
    </>
  );
}

interface PlacementTileProps {
  side: 'From' | 'To';
  startAt: string;
  staffName: string;
}

function PlacementTile({
  side,
  startAt,
  staffName,
}: PlacementTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { today } = useNow();
  const isTarget = side === 'To';
  const accentColor = isTarget ? colors.tones.primary.foreground : colors.body;
  const date = formatter.formatRelativeDate(formatter.getDate(startAt), today);
  const time = formatter.formatTime(startAt);
  return (
    <View
      accessible
      aria-label={`${side} ${date}, ${time} with ${staffName}`}
      style={[styles.tile, isTarget && styles.target]}
    >
      <Text variant="caption" color={colors.body} isDense>
        {date}
      </Text>
      <Text variant="section" color={accentColor} isTabular isDense>
        {time}
      </Text>
      <Text variant="detail" color={colors.body} numberOfLines={1} isDense>
        {staffName}
      </Text>
    </View>
  );
}
