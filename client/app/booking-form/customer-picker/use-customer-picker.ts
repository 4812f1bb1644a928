import {
  bookingCustomerSchema,
  hasErrorCode,
  hasMinimumRole,
  type BookingCustomer,
} from '@dayline/core';
import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useCustomerProfile } from '@/hooks/data/customers';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useZodForm } from '@/hooks/use-zod-form';
import {
  CONTACT_FIELD_NAMES,
  EMPTY_CONTACT_FIELDS,
  hasSameName,
  isSamePerson,
  toContactFields,
  type ChosenCustomer,
  type ContactFields,
} from './chosen-customer';

type CustomerForm = UseFormReturn<BookingCustomer, unknown, BookingCustomer>;

interface Choice {
  customer: ChosenCustomer;
  /** What undoing the choice restores. */
  previousFields: ContactFields;
}

export interface CustomerPickerState {
  form: CustomerForm;
  /** Null unless a customer is chosen and the fields still describe them. */
  customer: ChosenCustomer | null;
  /** The field whose text gets suggestions, if any does. */
  searchFieldName: string | undefined;
  chooseCustomer: (customer: ChosenCustomer) => void;
  undoChoice: () => void;
}

/** Holds a new booking's customer fields, and the profile that they were filled from. */
export function useCustomerPicker(
  initialCustomer: ChosenCustomer | undefined,
): CustomerPickerState {
  const { shop, membership } = useCurrentShop();
  const canReadProfiles = hasMinimumRole(membership, 'manager');
  const form = useZodForm(bookingCustomerSchema, {
    ...(initialCustomer
      ? toContactFields(initialCustomer, shop.countryCode)
      : EMPTY_CONTACT_FIELDS),
    note: '',
  });
  const [choice, setChoice] = useState<Choice | undefined>(
    initialCustomer && {
      customer: initialCustomer,
      previousFields: EMPTY_CONTACT_FIELDS,
    },
  );
  const [customerName, customerPhone, customerEmail] = useWatch({
    control: form.control,
    name: CONTACT_FIELD_NAMES,
  });
  const fields = { customerName, customerPhone, customerEmail };
  const editedFieldName = useEditedFieldName(form);
  useChosenEmail(form, choice?.customer, fields);

  const profileQuery = useCustomerProfile(
    canReadProfiles ? choice?.customer.id : undefined,
  );
  const isLinked =
    choice !== undefined &&
    isSamePerson(choice.customer, fields, shop.countryCode) &&
    !hasErrorCode(profileQuery.error, 'not_found');

  function setFields(values: ContactFields): void {
    for (const name of CONTACT_FIELD_NAMES) {
      form.setValue(name, values[name], { shouldDirty: true });
    }
    form.clearErrors(CONTACT_FIELD_NAMES);
  }

  function chooseCustomer(customer: ChosenCustomer): void {
    const values = toContactFields(customer, shop.countryCode);
    // What an earlier choice filled in belongs to someone else.
    if (!choice) {
      values.customerPhone ||= customerPhone;
      values.customerEmail ||= customerEmail;
    }
    setChoice({
      customer,
      previousFields: choice ? EMPTY_CONTACT_FIELDS : fields,
    });
    setFields(values);
  }

  function undoChoice(): void {
    if (choice) setFields(choice.previousFields);
    setChoice(undefined);
  }

  return {
    form,
    customer: isLinked ? (profileQuery.data ?? choice.customer) : null,
    searchFieldName: canReadProfiles && !isLinked ? editedFieldName : undefined,
    chooseCustomer,
    undoChoice,
  };
}

/** Returns the name of the field that the user last typed in. */
function useEditedFieldName({ subscribe }: CustomerForm): string | undefined {
  const [fieldName, setFieldName] = useState<string>();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (type === 'change') setFieldName(name);
        },
      }),
    [subscribe],
  );
  return fieldName;
}

/**
 * Keeps the email of `customer` in the form only while their name is. The
 * server matches by email, and would give them another person's booking.
 */
function useChosenEmail(
  { getValues, setValue }: CustomerForm,
  customer: ChosenCustomer | undefined,
  fields: ContactFields,
): void {
  const email = customer?.email;
  const hasName = customer !== undefined && hasSameName(customer, fields);
  useEffect(() => {
    if (email && getValues('customerEmail') === (hasName ? '' : email)) {
      setValue('customerEmail', hasName ? email : '', { shouldDirty: true });
    }
  }, [email, hasName, getValues, setValue]);
}
