import { hasMinimumRole, type Shop } from '@dayline/core';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { Catalog } from './use-catalog';

export function isTakingBookings(shop: Shop, { hours }: Catalog): boolean {
  const hasShopHours = hours.some(({ staffId }) => staffId === null);
  return hasShopHours && shop.status !== 'suspended';
}

/**
 * Says why no time can be picked. Its buttons replace the modal screen,
 * because iOS cannot push a card on top of one.
 */
export function BookingBlocker({
  hasService,
}: {
  hasService: boolean;
}): ReactNode {
  const navigation = useStackNavigation();
  const { shop, membership } = useCurrentShop();

  if (shop.status === 'suspended') {
    return (
      <EmptyState
        icon="pause-circle"
        tone="warning"
        title="Bookings are paused"
        message="While the shop is suspended, bookings can't be added or moved."
      />
    );
  }
  if (!hasMinimumRole(membership, 'manager')) {
    return (
      <EmptyState
        icon="calendar"
        title="Nothing to book yet"
        message={
          hasService
            ? "Ask a manager to set the shop's opening hours."
            : 'Ask a manager to add you to a service.'
        }
      />
    );
  }
  if (!hasService) {
    return (
      <EmptyState
        icon="scissors"
        title="No service to book"
        message="Add a service, or turn one on and choose who performs it."
        action={{
          label: 'Go to Services',
          onPress: () => navigation.replace('Services'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="clock"
      title="No opening hours yet"
      message="Set the hours you're open, and your free times will show here."
      action={{
        label: 'Set opening hours',
        onPress: () => navigation.replace('Hours'),
      }}
    />
  );
}
