import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { StatusBadge } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface AttendeeRowProps {
  booking: Booking;
  nowMs: number;
}

export function AttendeeRow({ booking, nowMs }: AttendeeRowProps): ReactNode {
  const navigation = useStackNavigation();
  const { id: bookingId, customerName, partySize } = booking;
  return (
    <WrappingRow
      leading={<Avatar name={customerName} />}
      accessory={<StatusBadge booking={booking} nowMs={nowMs} />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId })}
    >
      <Text weight="medium" numberOfLines={2}>
        {getCustomerLabel(booking)}
      </Text>
      {partySize > 1 && <Text variant="detail">{partySize} people</Text>}
    </WrappingRow>
  );
}
