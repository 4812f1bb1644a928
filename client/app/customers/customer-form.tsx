import { formatPhone, type CustomerProfile } from '@dayline/core';
import { useMemo, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import type { QueryFreshness } from '@/components/feedback/stale-data-banner';
import { TextField } from '@/components/forms/text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useSaveCustomer } from '@/hooks/data/customers/customers';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm, useStoredValues, useZodForm } from '@/hooks/use-zod-form';
import { describeError } from '@/services/error-messages';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
  PHONE_FIELD_PROPS,
} from './contact-field-props';
import {
  createCustomerFormSchema,
  getCustomerValues,
} from './customer-form-schema';

interface CustomerFormProps {
  header: ReactNode;
  /** Undefined for a new customer. */
  customer: CustomerProfile | undefined;
  focusesNotes: boolean;
  query: QueryFreshness;
}

export function CustomerForm({
  header,
  customer,
  focusesNotes,
  query,
}: CustomerFormProps): ReactNode {
  const { countryCode } = useCurrentShop().shop;
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const isNew = customer === undefined;
  const original = useMemo(
    () =>
      customer && {
        ...customer,
        phone: customer.phone && formatPhone(customer.phone, countryCode),
      },
    [customer, countryCode],
  );
  const storedValues = useMemo(() => getCustomerValues(original), [original]);
  const form = useZodForm(createCustomerFormSchema(original), storedValues);
  useStoredValues(form, storedValues);
  const { save, isSaving } = useSaveCustomer(original);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function closeEditor({ id: profileId }: CustomerProfile): void {
    showToast({
      kind: 'success',
      message: isNew ? 'Customer added' : 'Customer saved',
    });
    allowLeaving();
    if (isNew) {
      navigation.replace('CustomerProfile', { profileId });
    } else {
      navigation.goBack();
    }
  }

  function submit(): void {
    submitForm(form, (values) =>
      save(values, {
        onSuccess: closeEditor,
        onRefusal: {
          email_taken: (error) =>
            form.setError(
              'email',
              { message: describeError(error) },
              { shouldFocus: true },
            ),
        },
        onRetry: submit,
      }),
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Save"
          isLoading={isSaving}
          requiresNetwork
          onPress={submit}
        />
      }
      query={query}
    >
      <ScrollContent isForm>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          autoFocus={isNew}
          {...NAME_FIELD_PROPS}
        />
        <TextField control={form.control} name="phone" {...PHONE_FIELD_PROPS} />
        <TextField
          control={form.control}
          name="email"
          hint={
            isNew
              ? undefined
              : 'Existing bookings keep the details they were made with.'
          }
          {...EMAIL_FIELD_PROPS}
        />
        <TextField
          control={form.control}
          name="notes"
          label="Team notes"
          hint="Only your team sees this."
          isOptional
          autoFocus={focusesNotes}
          placeholder="Preferences, allergies, anything to remember"
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
