import {
  bookingCustomerSchema,
  walkInCustomerSchema,
  type BookingDetail,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { QueryView } from '@/components/feedback/query-view';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { FormSkeleton } from '@/components/forms/form-skeleton';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useUpdateBooking } from '@/hooks/data/bookings/booking-edits';
import { useLatestBooking } from '@/hooks/data/bookings/bookings';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import type { ScreenProps } from '@/navigation/types';
import { CustomerFields } from './customer-fields';

const HEADER = <StackHeader title="Customer details" leading="close" />;

export function BookingCustomerEditorScreen({
  route,
}: ScreenProps<'BookingCustomerEditor'>): ReactNode {
  const bookingQuery = useLatestBooking(route.params.bookingId);
  if (bookingQuery.data?.source === 'shop') {
    return <CustomerForm booking={bookingQuery.data} />;
  }
  return (
    <Screen header={HEADER} query={bookingQuery}>
      <QueryView
        query={bookingQuery}
        subject="this booking"
        skeleton={<FormSkeleton fieldCount={4} />}
      >
        {() => (
          <UnavailableState
            icon="lock"
            title="These details can't be edited"
            message="The customer entered them when they booked online."
          />
        )}
      </QueryView>
    </Screen>
  );
}

function CustomerForm({ booking }: { booking: BookingDetail }): ReactNode {
  const navigation = useStackNavigation();
  const [originalBooking] = useState(booking);
  const { save, isSaving } = useUpdateBooking(originalBooking);
  const { isWalkIn } = originalBooking;
  const schema = isWalkIn ? walkInCustomerSchema : bookingCustomerSchema;
  const form = useZodForm(schema, {
    customerName: booking.customerName,
    customerPhone: booking.customerPhone ?? '',
    customerEmail: booking.customerEmail ?? '',
    note: booking.note,
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function submit(): void {
    submitForm(form, (customer) =>
      save(customer, {
        onSuccess() {
          allowLeaving();
          navigation.goBack();
        },
        onRetry: submit,
      }),
    );
  }

  return (
    <Screen
      header={HEADER}
      footer={
        <Button
          label="Save"
          isLoading={isSaving}
          requiresNetwork
          onPress={submit}
        />
      }
    >
      <ScrollContent isForm>
        <CustomerFields
          control={form.control}
          autoFocus={isWalkIn}
          hasSavedEmail={originalBooking.customerId !== null}
        />
      </ScrollContent>
    </Screen>
  );
}
