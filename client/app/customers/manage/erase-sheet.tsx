import type { CustomerProfile } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StillBookedSheet } from '@/app/shop/still-booked-sheet';
import { Notice } from '@/components/feedback/notice';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
import { useHasUpcomingBookings } from '@/hooks/data/bookings/bookings';
import { useEraseCustomer } from '@/hooks/data/customers/customers';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './erase-sheet-styles';

const TITLE = 'Erase this customer?';

export function EraseSheet({
  customer,
}: {
  customer: CustomerProfile;
}): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { save, isSaving } = useEraseCustomer();
  const bookingsQuery = useHasUpcomingBookings({
    customerProfileId: customer.id,
  });

  function closeWithToast(message: string): void {
    showToast({ kind: 'success', message });
    // A booking or a thread lower in the stack still shows the customer.
    navigation.popToTop();
  }

  function eraseCustomer(): void {
    save(customer.id, {
      onSuccess: () => closeWithToast('Customer erased'),
      onRefusal: {
        not_found: () => closeWithToast('Customer already erased or merged'),
      },
      failureMessage: "Couldn't erase this customer.",
    });
  }

  if (bookingsQuery.data === undefined) {
    return (
      <LoadingSheet
        title={TITLE}
        query={bookingsQuery}
        subject="the bookings"
      />
    );
  }
  if (bookingsQuery.data) {
    return (
      <StillBookedSheet
        title="This customer is still booked"
        message={`Cancel or finish these bookings before you erase ${customer.name}.`}
        filter={{ customerProfileId: customer.id }}
        stopAction={null}
        cancelLabel="Keep customer"
      />
    );
  }

  return (
    <ConfirmSheet
      title={TITLE}
      message={`${customer.name} will be erased from your shop. This can't be undone.`}
      action={{
        label: 'Erase for good',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: eraseCustomer,
      }}
      cancelLabel="Keep customer"
    >
      <View style={styles.notices}>
        <Notice
          tone="danger"
          icon="trash-2"
          title="What goes"
          message={`Their name, phone number, email, notes, messages and the text of their reviews.${customer.blocked ? " They'll be able to book online again." : ''}`}
        />
        <Notice
          tone="neutral"
          icon="archive"
          title="What stays"
          message="Their past bookings and ratings, with no name, so your totals still add up."
        />
      </View>
    </ConfirmSheet>
  );
}
