import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import { useStyles } from './booking-summary-styles';

interface BookingSummaryProps {
  booking: Booking;
  detail: string;
}

/** Names the booking that a sheet or a form acts on. */
export function BookingSummary({
  booking,
  detail,
}: BookingSummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <Avatar name={booking.customerName} />
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={1} isDense>
          {getCustomerLabel(booking)}
        </Text>
        <Text variant="detail" numberOfLines={2} isDense>
          {detail}
        </Text>
      </View>
    </View>
  );
}
