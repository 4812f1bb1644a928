import {
  getCustomerLabel,
  isActiveStatus,
  type Booking,
  type BookingDetail,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getContactLine } from '@/app/customers/contact-line';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { StatusBadge } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { useContactActions } from '@/hooks/device/use-contact-actions';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './customer-card-styles';
import { isCustomerErased } from './is-customer-erased';
import { TeamNotes } from './team-notes';
import { VisitRow } from './visit-row';

export function CustomerCard({
  booking,
}: {
  booking: BookingDetail;
}): ReactNode {
  const styles = useStyles();
  const { shop } = useCurrentShop();
  const { nowMs } = useNow();
  const actions = useCustomerActions(booking);
  const { customerName: name, customerSummary: summary } = booking;

  return (
    <RowGroup>
      <View style={styles.identity}>
        <View style={styles.header}>
          <Avatar name={name} size={52} />
          <View style={styles.texts}>
            <Text variant="section" isDense>
              {getCustomerLabel(booking)}
            </Text>
            <Text variant="detail" isDense selectable>
              {describeContact(booking, shop.countryCode)}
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
      </View>
      {summary && <VisitRow booking={booking} summary={summary} />}
      {summary && summary.notes !== '' && <TeamNotes notes={summary.notes} />}
    </RowGroup>
  );
}

function describeContact(booking: Booking, countryCode: string | null): string {
  if (booking.isWalkIn) return 'No name given';
  if (isCustomerErased(booking)) return 'Details erased';
  const {
    customerName: name,
    customerPhone: phone,
    customerEmail: email,
  } = booking;
  return getContactLine({ name, phone, email }, countryCode);
}

function useCustomerActions(booking: Booking): ButtonProps[] {
  const navigation = useStackNavigation();
  const { messageCustomer, callCustomer } = useContactActions(booking);
  const actions: ButtonProps[] = [];
  if (booking.isWalkIn) {
    actions.push({
      label: 'Add name',
      icon: 'user-plus',
      requiresNetwork: true,
      onPress: () =>
        navigation.navigate('BookingCustomerEditor', { bookingId: booking.id }),
    });
  }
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
  if (isActiveStatus(booking.status) && !isCustomerErased(booking)) {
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
