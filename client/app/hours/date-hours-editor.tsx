import { useState, type ReactNode } from 'react';
import { MonthCalendar } from '@/components/calendar/month-calendar';
import { QueryView } from '@/components/feedback/query-view';
import { FieldFrame } from '@/components/forms/field-frame';
import { FormSkeleton } from '@/components/forms/form-skeleton';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useHoursSchedule } from '@/hooks/data/schedule/hours';
import { combineQueries } from '@/hooks/data/loadable';
import { useStaff } from '@/hooks/data/staff';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { DeletedStaffState } from '../staff-editor/deleted-staff-state';
import { DateHoursForm, DateHoursHeader } from './date-hours/date-hours-form';
import { useStyles } from './date-hours/date-hours-styles';

export function DateHoursEditorScreen({
  route: { params },
}: ScreenProps<'DateHoursEditor'>): ReactNode {
  const styles = useStyles();
  const { today } = useNow();
  const query = combineQueries({
    schedule: useHoursSchedule(),
    staff: useStaff(),
  });
  // Past dates are not edited, so for one of those the user picks another.
  const [date, setDate] = useState(
    params.date && params.date >= today ? params.date : undefined,
  );
  const staffMember =
    params.staffId === null
      ? null
      : query.data?.staff.find(({ id }) => id === params.staffId);

  if (query.data && date && staffMember !== undefined) {
    return (
      <DateHoursForm
        {...query.data}
        staffMember={staffMember}
        date={date}
        onChangeDate={setDate}
      />
    );
  }
  return (
    <Screen header={<DateHoursHeader />} query={query}>
      <QueryView
        query={query}
        subject="your hours"
        skeleton={<FormSkeleton fieldCount={3} />}
      >
        {() =>
          staffMember === undefined ? (
            <DeletedStaffState />
          ) : (
            <ScrollContent isForm>
              <FieldFrame
                label={
                  staffMember
                    ? `When does ${staffMember.displayName} work different hours?`
                    : 'When are your hours different?'
                }
                hint="Only this date changes. The usual week stays as it is."
              >
                <Card style={styles.calendar}>
                  <MonthCalendar
                    selection={null}
                    minDate={today}
                    onSelectDate={setDate}
                  />
                </Card>
              </FieldFrame>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
