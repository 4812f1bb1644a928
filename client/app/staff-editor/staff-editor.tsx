import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useStaff } from '@/hooks/data/staff';
import type { ScreenProps } from '@/navigation/types';
import { AccessSection } from '../team/access-section';

export function StaffEditorScreen({
  route,
}: ScreenProps<'StaffEditor'>): ReactNode {
  const { data: staff } = useStaff();
  const staffMember = staff?.find(({ id }) => id === route.params.staffId);
  return (
    <Screen header={<StackHeader title="Staff profile" />}>
      <ScrollContent isForm>
        {staffMember && <AccessSection staffMember={staffMember} />}
      </ScrollContent>
    </Screen>
  );
}
