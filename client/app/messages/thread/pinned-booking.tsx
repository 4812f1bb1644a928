import type { Conversation } from '@dayline/core';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { RowIcon } from '@/components/display/icon-circle';
import {
  getStatusAppearance,
  StatusBadge,
} from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { useBookingNavigation } from '@/hooks/use-booking-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useStyles } from './pinned-booking-styles';

const MIN_WIDTH_FOR_ICON = 340;

interface PinnedBookingProps {
  bookingId: string;
  booking: Conversation['booking'];
}

export function PinnedBooking({
  bookingId,
  booking,
}: PinnedBookingProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { width } = useScaledWindowSize();
  const { nowMs, today } = useNow();
  const { openBooking } = useBookingNavigation(bookingId);
  const title = `${booking.serviceName} with ${booking.staffName}`;
  const time = formatter.formatDateTime(booking.startAt, today);
  const status = getStatusAppearance(booking, nowMs);

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Open booking: ${title}, ${time}, ${status.label}`}
        onPress={() => {
          Keyboard.dismiss();
          openBooking();
        }}
        style={styles.summary}
      >
        {width >= MIN_WIDTH_FOR_ICON && <RowIcon icon="calendar" />}
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1} isDense>
            {title}
          </Text>
          <Text variant="caption" isDense>
            {time}
          </Text>
        </View>
        <StatusBadge booking={booking} nowMs={nowMs} />
      </Touchable>
    </View>
  );
}
