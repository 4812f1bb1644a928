import { Fragment, type ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { combineQueries } from '@/hooks/data/loadable';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import type { ScreenProps } from '@/navigation/types';
import { radius } from '@/theme';
import { ServiceForm } from './service-form';

const SKELETON_FIELD_COUNT = 6;

export function ServiceEditorScreen({
  navigation,
  route,
}: ScreenProps<'ServiceEditor'>): ReactNode {
  const { serviceId } = route.params;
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
      />
    );
  }
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        subject="your services"
        skeleton={<FormSkeleton />}
      >
        {() => (
          <EmptyState
            icon="trash-2"
            tone="neutral"
            title="This service was deleted"
            message="It can no longer be edited or booked."
            action={{
              label: 'Go back',
              variant: 'tinted',
              onPress: navigation.goBack,
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <Fragment key={index}>
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={50} borderRadius={radius.control} />
        </Fragment>
      ))}
    </Skeleton>
  );
}
