import type { BookingCustomer } from '@dayline/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { TextField } from '@/components/forms/text-field';

interface CustomerFieldsProps {
  control: Control<BookingCustomer, unknown, unknown>;
  autoFocus?: boolean;
  /** Whether a customer already has access to the booking through its email. */
  hasSavedEmail?: boolean;
}

/** Autofill is off, since it would offer the user's own details rather than the customer's. */
export function CustomerFields({
  control,
  autoFocus,
  hasSavedEmail,
}: CustomerFieldsProps): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="customerName"
        label="Customer name"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="customerPhone"
        label="Phone"
        isOptional
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="customerEmail"
        label="Email"
        hint={
          hasSavedEmail
            ? 'If you change it, the old address loses this booking and its conversation.'
            : 'They get confirmations and reminders, and can message you.'
        }
        isOptional
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        isOptional
        placeholder="Anything to remember for this visit"
        multiline
      />
    </>
  );
}
