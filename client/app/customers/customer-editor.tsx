import { hasErrorCode } from '@dayline/core';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { FormSkeleton } from '@/components/forms/form-skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useCustomerProfile } from '@/hooks/data/customers/customers';
import type { ScreenProps } from '@/navigation/types';
import { CustomerForm } from './customer-form';
import { CustomerNotFound } from './customer-not-found';

export function CustomerEditorScreen({
  route,
}: ScreenProps<'CustomerEditor'>): ReactNode {
  const { profileId, focusesNotes = false } = route.params;
  const isNew = profileId === undefined;
  const query = useCustomerProfile(profileId);
  const header = (
    <StackHeader
      title={isNew ? 'New customer' : 'Edit customer'}
      leading="close"
    />
  );

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <CustomerNotFound />
      </Screen>
    );
  }
  if (isNew || query.data) {
    return (
      <CustomerForm
        header={header}
        customer={query.data}
        focusesNotes={focusesNotes}
        query={query}
      />
    );
  }
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        subject="this customer"
        skeleton={<FormSkeleton fieldCount={4} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
