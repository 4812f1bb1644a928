import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { FinalStatusSheet } from './final-status-sheet';
import { ReasonField } from './reason-field';
import { useStatusForm } from './use-status-form';

const SUGGESTED_REASONS = [
  'Fully booked',
  'Staff unavailable',
  'Closed that day',
  'Service not offered',
];

export function DeclineSheet({ booking }: { booking: Booking }): ReactNode {
  const { form, isComplete, hasReason, isSaving, submit } = useStatusForm(
    booking,
    'declined',
  );
  return (
    <FinalStatusSheet
      title="Decline this request?"
      booking={booking}
      hasTypedText={hasReason}
      action={{
        label: 'Decline request',
        isDisabled: !isComplete,
        isLoading: isSaving,
        onPress: submit,
      }}
    >
      <ReasonField
        booking={booking}
        form={form}
        suggestions={SUGGESTED_REASONS}
      />
    </FinalStatusSheet>
  );
}
