import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import {
  useActionMenu,
  type MenuAction,
} from '@/components/sheets/use-action-menu';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { isCustomerErased } from './customer/is-customer-erased';
import { CancelSheet } from './status/cancel-sheet';
import { DeclineSheet } from './status/decline-sheet';

/** Renders nothing when no action applies to `booking`. */
export function BookingMenuButton({
  booking,
}: {
  booking: Booking;
}): ReactNode {
  const navigation = useStackNavigation();
  const showActionMenu = useActionMenu();
  const { openSheet } = useSheet();

  const actions: MenuAction[] = [];
  if (booking.source === 'shop' && !isCustomerErased(booking)) {
    actions.push({
      label: 'Edit customer details',
      icon: 'edit-2',
      onPress: () =>
        navigation.navigate('BookingCustomerEditor', { bookingId: booking.id }),
    });
  }
  if (booking.status === 'pending') {
    actions.push({
      label: 'Decline request',
      icon: 'slash',
      isDestructive: true,
      onPress: () => openSheet(<DeclineSheet booking={booking} />),
    });
  }
  if (booking.status === 'confirmed') {
    actions.push({
      label: 'Cancel booking',
      icon: 'slash',
      isDestructive: true,
      onPress: () => openSheet(<CancelSheet booking={booking} />),
    });
  }

  if (actions.length === 0) return null;
  return (
    <IconButton
      icon="more-horizontal"
      label="More actions"
      requiresNetwork
      onPress={() => showActionMenu(actions)}
    />
  );
}
