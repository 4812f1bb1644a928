import { formatCount, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { StatusBadge } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './attendee-row-styles';

interface AttendeeRowProps {
  booking: Booking;
  nowMs: number;
}

export function AttendeeRow({ booking, nowMs }: AttendeeRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { id: bookingId, customerName, partySize } = booking;
  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      style={styles.row}
    >
      <Avatar name={customerName} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text weight="medium" numberOfLines={2}>
            {customerName}
          </Text>
          <Text variant="detail">
            {formatCount(partySize, 'person', 'people')}
          </Text>
        </View>
        <StatusBadge booking={booking} nowMs={nowMs} />
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
