import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ButtonProps } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import {
  areFiltersEqual,
  DEFAULT_FILTERS,
  getSearchTerm,
  REQUEST_FILTERS,
  type BookingFilters,
} from './filters/booking-filters';

interface NoBookingsProps {
  filters: BookingFilters;
  onCreateBooking: () => void;
  onClearFilters: () => void;
}

/** The empty state of the list that `filters` select. */
export function NoBookings({
  filters,
  onCreateBooking,
  onClearFilters,
}: NoBookingsProps): ReactNode {
  if (areFiltersEqual(filters, DEFAULT_FILTERS)) {
    return (
      <EmptyState
        icon="calendar"
        title="No upcoming bookings"
        message="Add a walk-in or a phone booking, and it will show up here."
        action={{
          label: 'New booking',
          icon: 'plus',
          requiresNetwork: true,
          onPress: onCreateBooking,
        }}
      />
    );
  }

  const clearAction: ButtonProps = {
    label: 'Clear filters',
    variant: 'tinted',
    onPress: onClearFilters,
  };
  if (areFiltersEqual(filters, REQUEST_FILTERS)) {
    return (
      <EmptyState
        icon="check"
        title="You're all caught up"
        message="No requests are waiting for an answer."
        action={clearAction}
      />
    );
  }
  // The wrapper does not grow, so the message stays at the top, above the keyboard.
  return (
    <View>
      <EmptyState
        icon="search"
        tone="neutral"
        title="No bookings found"
        message={
          getSearchTerm(filters)
            ? 'Try part of the name or phone number.'
            : 'Nothing matches these filters.'
        }
        action={clearAction}
      />
    </View>
  );
}
