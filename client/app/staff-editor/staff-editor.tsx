import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { combineQueries } from '@/hooks/data/loadable';
import { useServices } from '@/hooks/data/services';
import { useStaffMember } from '@/hooks/data/staff';
import type { ScreenProps } from '@/navigation/types';
import { DeletedStaffState } from './deleted-staff-state';
import { StaffEditorSkeleton } from './staff-editor-skeleton';
import { StaffForm } from './staff-form';

export function StaffEditorScreen({
  route,
}: ScreenProps<'StaffEditor'>): ReactNode {
  const { staffId = null } = route.params;
  const isNew = staffId === null;
  const query = combineQueries({
    staffMember: useStaffMember(staffId),
    services: useServices(),
  });
  const name = query.data?.staffMember?.displayName ?? 'Staff profile';
  const header = <StackHeader title={isNew ? 'New staff member' : name} />;

  if (query.data && (isNew || query.data.staffMember)) {
    return <StaffForm header={header} query={query} {...query.data} />;
  }
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        subject="this profile"
        skeleton={<StaffEditorSkeleton />}
      >
        {() => <DeletedStaffState />}
      </QueryView>
    </Screen>
  );
}
