import type { DateRange } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { ListSkeleton } from '@/components/feedback/skeleton';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useStaff } from '@/hooks/data/staff';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { AbsenceBar } from './absence-bar';
import { AbsentMemberList } from './absent-member-list';
import { CoverReview } from './cover-review';

export function CoverScreen({
  navigation,
  route,
}: ScreenProps<'Cover'>): ReactNode {
  const { today } = useNow();
  const [openingDate] = useState(today);
  const { staffId, from = openingDate, to = from } = route.params;
  const query = useStaff();
  const staff = query.data ?? [];
  const absentMember = staff.find(({ id }) => id === staffId);
  const header = <StackHeader title="Cover an absence" />;

  function selectStaff(staffId: string): void {
    navigation.setParams({ staffId });
  }

  function selectDates(dates: DateRange): void {
    navigation.setParams(dates);
  }

  if (absentMember) {
    const absence = { member: absentMember, dates: { from, to } };
    return (
      <CoverReview
        // Another absence starts with no edits.
        key={`${staffId} ${from} ${to}`}
        header={header}
        absence={absence}
        staff={staff}
        absenceBar={
          <AbsenceBar
            absence={absence}
            staff={staff}
            onSelectStaff={selectStaff}
            onSelectDates={selectDates}
          />
        }
      />
    );
  }
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        subject="your staff"
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {() => <AbsentMemberList staff={staff} onSelect={selectStaff} />}
      </QueryView>
    </Screen>
  );
}
