import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { QueryView } from '@/components/feedback/query-view';
import { ListSkeleton } from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useStaff } from '@/hooks/data/staff';
import type { ScreenProps } from '@/navigation/types';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactNode {
  const query = useStaff();
  return (
    <Screen
      header={
        <StackHeader
          title="Staff"
          trailing={
            <IconButton
              icon="plus"
              variant="primary"
              label="Add a person"
              requiresNetwork
              onPress={() => navigation.navigate('StaffEditor', {})}
            />
          }
        />
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="your staff"
        skeleton={<ListSkeleton rowCount={4} />}
      >
        {(staff) => (
          <ScrollContent onRefresh={query.refetch}>
            <RowGroup>
              {staff.map(({ id, displayName, title }) => (
                <Row
                  key={id}
                  title={displayName}
                  subtitle={title}
                  onPress={() =>
                    navigation.navigate('StaffEditor', { staffId: id })
                  }
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
