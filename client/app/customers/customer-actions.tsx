import type { CustomerProfile } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/controls/button';
import { useContactLinks } from '@/hooks/device/use-contact-actions';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './customer-actions-styles';

const MAX_CONTACT_ACTIONS_BESIDE_BOOK = 2;

interface CustomerActionsProps {
  customer: CustomerProfile;
  hasBookings: boolean;
  /** Names the customer to screen readers, and offers email only without a phone number. */
  isInList?: boolean;
}

export function CustomerActions({
  customer,
  hasBookings,
  isInList,
}: CustomerActionsProps): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { callCustomer, textCustomer, emailCustomer } =
    useContactLinks(customer);

  const contactActions: ButtonProps[] = [];
  if (callCustomer && textCustomer) {
    contactActions.push(
      { label: 'Call', icon: 'phone', onPress: callCustomer },
      { label: 'Text', icon: 'message-square', onPress: textCustomer },
    );
  }
  if (emailCustomer && !(isInList && callCustomer)) {
    contactActions.push({
      label: 'Email',
      icon: 'mail',
      onPress: emailCustomer,
    });
  }
  const bookAction: ButtonProps = {
    label: hasBookings ? 'Book again' : 'Book',
    icon: 'plus',
    variant: isInList ? 'tinted' : 'primary',
    requiresNetwork: true,
    style: [
      styles.action,
      contactActions.length > MAX_CONTACT_ACTIONS_BESIDE_BOOK &&
        styles.fullWidth,
    ],
    onPress: () =>
      navigation.navigate('NewBooking', { customerProfileId: customer.id }),
  };

  return (
    <View style={styles.actions}>
      {[bookAction, ...contactActions].map((action) => (
        <Button
          key={action.label}
          variant="tinted"
          size="small"
          accessibilityLabel={
            isInList ? `${action.label}: ${customer.name}` : action.label
          }
          style={styles.action}
          {...action}
        />
      ))}
    </View>
  );
}
