import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { FormSkeleton } from '@/components/forms/form-skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { combineQueries } from '@/hooks/data/loadable';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import type { ScreenProps } from '@/navigation/types';
import { ServiceForm } from './service-form';

export function ServiceEditorScreen({
  route,
}: ScreenProps<'ServiceEditor'>): ReactNode {
  const { serviceId, continuesToHours = false } = route.params;
  const isNew = serviceId === undefined;
  const query = combineQueries({ services: useServices(), staff: useStaff() });
  const service = query.data?.services.find(({ id }) => id === serviceId);
  const header = (
    <StackHeader
      title={isNew ? 'New service' : 'Edit service'}
      leading="close"
    />
  );

  if (query.data && (isNew || service)) {
    return (
      <ServiceForm
        header={header}
        service={service}
        staff={query.data.staff}
        query={query}
        continuesToHours={continuesToHours}
      />
    );
  }
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        subject="your services"
        skeleton={<FormSkeleton fieldCount={6} />}
      >
        {() => (
          <UnavailableState
            icon="trash-2"
            title="This service was deleted"
            message="It can no longer be edited or booked."
          />
        )}
      </QueryView>
    </Screen>
  );
}
