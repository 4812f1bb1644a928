import {
  formatDuration,
  getCustomerLabel,
  splitDayPeriod,
  type Booking,
} from '@dayline/core';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import {
  getStatusAppearance,
  StatusBadge,
} from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { useStyles } from './booking-card-styles';

const NO_BREAK_SPACE = '\u00A0';

interface BookingCardProps {
  booking: Booking;
  nowMs: number;
  /** Controls under the summary. */
  footer?: ReactNode;
}

/** A booking in a list. Memoized, because each keystroke of a search renders the list again. */
export const BookingCard = memo(function BookingCard({
  booking,
  nowMs,
  footer,
}: BookingCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const time = formatter.formatTime(booking.startAt);
  const { digits, dayPeriod } = splitDayPeriod(time);
  const status = getStatusAppearance(booking, nowMs);
  const statusColor = colors.tones[status.tone].foreground;
  const details = [
    booking.serviceName,
    formatDuration(booking.durationMin).replaceAll(' ', NO_BREAK_SPACE),
    booking.staffName,
    booking.partySize > 1 && `${booking.partySize} people`,
  ].filter(Boolean);
  const customerLabel = getCustomerLabel(booking);
  const labelParts = [customerLabel, time, status.label, ...details];

  function openBooking(): void {
    Keyboard.dismiss();
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.join(', ')}
        onPress={openBooking}
        style={styles.summary}
      >
        <View style={styles.time}>
          <Text variant="row" isTabular isDense>
            {digits}
          </Text>
          <Text variant="caption" isDense>
            {dayPeriod}
          </Text>
        </View>
        <View style={[styles.statusBar, { backgroundColor: statusColor }]} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="row" numberOfLines={2} style={styles.name}>
              {customerLabel}
            </Text>
            <StatusBadge booking={booking} nowMs={nowMs} />
          </View>
          <Text variant="detail" numberOfLines={3}>
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
});
