import {
  requiresReason,
  type Booking,
  type BookingStatus,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { FieldFrame } from '@/components/forms/field-frame';
import { FinalStatusSheet } from './final-status-sheet';
import { ReasonField } from './reason-field';
import { useStatusForm } from './use-status-form';

interface CancelOption {
  status: BookingStatus;
  label: string;
  suggestedReasons: string[];
}

const QUESTION = 'Who called it off?';

const CANCEL_OPTIONS: CancelOption[] = [
  {
    status: 'cancelled_by_customer',
    label: 'The customer',
    suggestedReasons: ['Change of plans', 'Feeling unwell'],
  },
  {
    status: 'cancelled_by_shop',
    label: 'The shop',
    suggestedReasons: [
      'Staff unavailable',
      'Closed that day',
      'Booked by mistake',
    ],
  },
];

export function CancelSheet({ booking }: { booking: Booking }): ReactNode {
  const { form, status, isComplete, hasReason, isSaving, submit } =
    useStatusForm(booking);
  const selectedOption = CANCEL_OPTIONS.find(
    (option) => option.status === status,
  );

  function selectOption(option: CancelOption): void {
    if (option === selectedOption) return;
    // A typed reason stays; a suggested one fits only the option that offered it.
    const { reason = '' } = form.getValues();
    if (selectedOption?.suggestedReasons.includes(reason)) {
      form.setValue('reason', '');
    }
    form.setValue('status', option.status);
  }

  return (
    <FinalStatusSheet
      title="Cancel this booking?"
      booking={booking}
      hasTypedText={hasReason}
      action={{
        label: 'Cancel booking',
        isDisabled: !isComplete,
        isLoading: isSaving,
        onPress: submit,
      }}
    >
      <FieldFrame label={QUESTION}>
        <ChipGroup label={QUESTION}>
          {CANCEL_OPTIONS.map((option) => (
            <Chip
              key={option.status}
              role="radio"
              label={option.label}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {selectedOption && (
        <ReasonField
          booking={booking}
          form={form}
          suggestions={selectedOption.suggestedReasons}
          isOptional={!requiresReason(selectedOption.status)}
        />
      )}
    </FinalStatusSheet>
  );
}
