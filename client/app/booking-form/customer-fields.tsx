import type { BookingCustomer } from '@dayline/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import {
  EMAIL_FIELD_PROPS,
  PHONE_FIELD_PROPS,
} from '@/app/customers/contact-field-props';
import { TextField } from '@/components/forms/text-field';
import { NameField } from './customer-picker/name-field';
import { SearchField } from './customer-picker/search-field';
import type { CustomerPickerState } from './customer-picker/use-customer-picker';

interface CustomerFieldsProps {
  control: Control<BookingCustomer, unknown, unknown>;
  /** Adds suggestions, and shows the chosen customer. */
  picker?: CustomerPickerState;
  autoFocus?: boolean;
  /** Whether a customer already has access to the booking through its email. */
  hasSavedEmail?: boolean;
}

/** Autofill is off, since it would offer the user's own details rather than the customer's. */
export function CustomerFields({
  control,
  picker,
  autoFocus,
  hasSavedEmail,
}: CustomerFieldsProps): ReactNode {
  return (
    <>
      <NameField control={control} picker={picker} autoFocus={autoFocus} />
      <SearchField
        control={control}
        picker={picker}
        name="customerPhone"
        {...PHONE_FIELD_PROPS}
      />
      <TextField
        control={control}
        name="customerEmail"
        hint={
          hasSavedEmail
            ? 'If you change it, the old address loses this booking and its conversation.'
            : 'They get confirmations and reminders, and can message you.'
        }
        {...EMAIL_FIELD_PROPS}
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
