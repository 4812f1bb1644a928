import {
  findDayOff,
  getCustomerLabel,
  type Booking,
  type DayOff,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { ButtonPair } from '@/components/controls/button-pair';
import { CancelSheet } from '../booking-detail/status/cancel-sheet';
import { DeclineSheet } from '../booking-detail/status/decline-sheet';
import { useStyles } from './conflict-card-styles';
import { BookingCard } from './list/booking-card';

interface ConflictCardProps {
  booking: Booking;
  daysOff: DayOff[];
  nowMs: number;
}

export function ConflictCard({
  booking,
  daysOff,
  nowMs,
}: ConflictCardProps): ReactNode {
  const styles = useStyles();
  const color = useColors().tones.warning.foreground;
  const date = useFormatter().getDate(booking.startAt);
  return (
    <BookingCard
      booking={booking}
      nowMs={nowMs}
      footer={
        <>
          <View style={styles.cause}>
            <Icon name="alert-circle" size={16} color={color} />
            <Text
              variant="detail"
              color={color}
              numberOfLines={2}
              style={styles.causeText}
            >
              {describeCause(booking, date, daysOff)}
            </Text>
          </View>
          <ConflictActions booking={booking} />
        </>
      }
    />
  );
}

function ConflictActions({ booking }: { booking: Booking }): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const customerLabel = getCustomerLabel(booking);
  const isPending = booking.status === 'pending';
  const cancelLabel = isPending ? 'Decline' : 'Cancel';
  const SheetComponent = isPending ? DeclineSheet : CancelSheet;
  return (
    <ButtonPair
      size="small"
      leading={{
        variant: 'outline',
        label: cancelLabel,
        accessibilityLabel: `${cancelLabel} ${customerLabel}`,
        onPress: () => openSheet(<SheetComponent booking={booking} />),
      }}
      trailing={{
        label: 'Reschedule',
        accessibilityLabel: `Reschedule ${customerLabel}`,
        onPress: () =>
          navigation.navigate('Reschedule', { bookingId: booking.id }),
      }}
    />
  );
}

function describeCause(
  { staffId, staffName }: Booking,
  date: string,
  daysOff: DayOff[],
): string {
  const shopDayOff = findDayOff(daysOff, null, date);
  if (shopDayOff) return `Shop closed: ${shopDayOff.label || 'day off'}`;
  if (findDayOff(daysOff, staffId, date)) return `${staffName} has the day off`;
  return 'Outside working hours';
}
