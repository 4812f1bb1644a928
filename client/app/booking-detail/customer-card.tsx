import { formatPhone, isActiveStatus, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { StatusBadge } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useContactActions } from '@/hooks/use-contact-actions';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './customer-card-styles';

export function CustomerCard({ booking }: { booking: Booking }): ReactNode {
  const styles = useStyles();
  const { shop } = useCurrentShop();
  const { nowMs } = useNow();
  const actions = useCustomerActions(booking);
  const { customerName, customerPhone, customerEmail } = booking;
  const contact = customerPhone
    ? formatPhone(customerPhone, shop.countryCode)
    : customerEmail;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={customerName} size={52} />
        <View style={styles.texts}>
          <Text variant="section" isDense>
            {customerName}
          </Text>
          <Text variant="detail" isDense selectable>
            {contact ?? 'No phone or email'}
          </Text>
        </View>
        <StatusBadge booking={booking} nowMs={nowMs} />
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="tinted"
              size="small"
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

function useCustomerActions(booking: Booking): ButtonProps[] {
  const navigation = useStackNavigation();
  const { messageCustomer, callCustomer } = useContactActions(booking);
  const actions: ButtonProps[] = [];
  if (messageCustomer) {
    actions.push({
      label: 'Message',
      icon: 'message-circle',
      onPress: messageCustomer,
    });
  }
  if (callCustomer) {
    actions.push({ label: 'Call', icon: 'phone', onPress: callCustomer });
  }
  if (isActiveStatus(booking.status)) {
    actions.push({
      label: 'Reschedule',
      icon: 'repeat',
      requiresNetwork: true,
      onPress: () =>
        navigation.navigate('Reschedule', { bookingId: booking.id }),
    });
  }
  return actions;
}
