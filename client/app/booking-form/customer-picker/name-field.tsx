import type { BookingCustomer } from '@dayline/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { NAME_FIELD_PROPS } from '@/app/customers/contact-field-props';
import type { TextInputProps } from '@/components/controls/text-input';
import { ChosenCustomerCard } from './chosen-customer-card';
import { SearchField } from './search-field';
import type { CustomerPickerState } from './use-customer-picker';

interface NameFieldProps extends TextInputProps {
  control: Control<BookingCustomer, unknown, unknown>;
  /** Adds suggestions, and shows the chosen customer. */
  picker?: CustomerPickerState;
  isOptional?: boolean;
}

export function NameField(props: NameFieldProps): ReactNode {
  const { picker } = props;
  return (
    <SearchField
      name="customerName"
      label="Customer name"
      {...NAME_FIELD_PROPS}
      {...props}
    >
      {picker?.customer && (
        <ChosenCustomerCard
          customer={picker.customer}
          onRemove={picker.undoChoice}
        />
      )}
    </SearchField>
  );
}
