import {
  bookingCustomerSchema,
  hasErrorCode,
  hasMinimumRole,
  type BookingCustomer,
} from '@dayline/core';
import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useLatestCustomerProfile } from '@/hooks/data/customers/customers';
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
  rebookedCustomer: ChosenCustomer | undefined,
  schema: z.ZodType<BookingCustomer, BookingCustomer> = bookingCustomerSchema,
): CustomerPickerState {
  const { shop, membership } = useCurrentShop();
  const canReadProfiles = hasMinimumRole(membership, 'manager');
  const form = useZodForm(schema, {
    ...(rebookedCustomer
      ? toContactFields(rebookedCustomer, shop.countryCode)
      : EMPTY_CONTACT_FIELDS),
    note: '',
  });
  const [choice, setChoice] = useState<Choice | undefined>(
    rebookedCustomer && {
      customer: rebookedCustomer,
      previousFields: EMPTY_CONTACT_FIELDS,
    },
  );
  const [customerName, customerPhone, customerEmail] = useWatch({
    control: form.control,
    name: CONTACT_FIELD_NAMES,
  });
  const fields = { customerName, customerPhone, customerEmail };
  const editedFieldName = useEditedFieldName(form);
  useChosenDetails(form, choice?.customer, fields);

  const profileQuery = useLatestCustomerProfile(
    canReadProfiles ? choice?.customer.id : undefined,
  );
  const profile = hasErrorCode(profileQuery.error, 'not_found')
    ? undefined
    : (profileQuery.data ?? choice?.customer);
  // For the staff role, `rebookedCustomer` follows a merge or an erasure.
  const latestCustomer = canReadProfiles ? profile : rebookedCustomer;
  const isLinked =
    choice !== undefined &&
    latestCustomer !== undefined &&
    isSamePerson(choice.customer, fields, shop.countryCode);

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
      // Searched digits are only part of a number.
      if (editedFieldName !== 'customerPhone')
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
    customer: isLinked ? latestCustomer : null,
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
 * Keeps the phone number and email of `customer` in the form only while their
 * name is. Another person's booking would otherwise be saved with them.
 */
function useChosenDetails(
  { getValues, setValue }: CustomerForm,
  customer: ChosenCustomer | undefined,
  fields: ContactFields,
): void {
  const { countryCode } = useCurrentShop().shop;
  const hasName = customer !== undefined && hasSameName(customer, fields);
  useEffect(() => {
    if (!customer) return;
    const details = toContactFields(customer, countryCode);
    const [oldValues, newValues] = hasName
      ? [EMPTY_CONTACT_FIELDS, details]
      : [details, EMPTY_CONTACT_FIELDS];
    for (const name of ['customerPhone', 'customerEmail'] as const) {
      if (getValues(name) === oldValues[name]) {
        setValue(name, newValues[name], { shouldDirty: true });
      }
    }
  }, [customer, countryCode, hasName, getValues, setValue]);
}
