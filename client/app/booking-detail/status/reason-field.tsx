import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SuggestionChips } from '@/components/forms/suggestion-chips';
import { TextField } from '@/components/forms/text-field';
import type { StatusForm } from './use-status-form';

interface ReasonFieldProps {
  booking: Booking;
  form: StatusForm;
  /** Reasons that one tap fills in. */
  suggestions: string[];
  isOptional?: boolean;
}

export function ReasonField({
  booking,
  form,
  suggestions,
  isOptional,
}: ReasonFieldProps): ReactNode {
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Type or pick one"
        hint={booking.customerId ? 'The customer sees this.' : undefined}
        isOptional={isOptional}
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="done"
      />
      <SuggestionChips
        suggestions={suggestions}
        value={reason}
        onSelect={(suggestion) =>
          form.setValue('reason', suggestion, { shouldValidate: true })
        }
      />
    </>
  );
}
