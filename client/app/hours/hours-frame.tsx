import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import type { StoredHoursSchedule } from '@/hooks/data/schedule/hours';
import type { Loadable } from '@/hooks/data/loadable';
import { ConflictNotice } from './conflicts/conflict-notice';
import { DateHoursList } from './date-hours/date-hours-list';
import { DayOffList } from './days-off/day-off-list';
import { useStyles } from './hours-frame-styles';
import { HoursSkeleton } from './hours-skeleton';
import type { HoursForm } from './use-hours-form';

interface HoursFrameProps<Data> {
  /** Null for the shop's own hours. */
  staffId: string | null;
  query: Loadable<Data>;
  /** Null makes the screen read-only. */
  form: HoursForm | null;
  /** Renders the week. */
  children: (data: Data) => ReactNode;
}

/** The screen around a week: Save, the conflict notice, the days off and the hours for one date. */
export function HoursFrame<Data extends { schedule: StoredHoursSchedule }>({
  staffId,
  query,
  form,
  children,
}: HoursFrameProps<Data>): ReactNode {
  const styles = useStyles();
  const saveButton = form && (
    <Button
      variant="text"
      label="Save"
      isDisabled={!form.canSave}
      isLoading={form.isSaving}
      requiresNetwork
      isDense
      onPress={form.submit}
      style={styles.saveButton}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Hours" trailing={saveButton} />}
      query={query}
    >
      <QueryView
        query={query}
        subject={staffId === null ? 'your hours' : 'these hours'}
        skeleton={<HoursSkeleton hasPerson={staffId !== null} />}
      >
        {(data) => (
          <>
            <ConflictNotice staffId={staffId} />
            <ScrollContent onRefresh={query.refetch}>
              {children(data)}
              <DayOffList
                daysOff={data.schedule.daysOff}
                staffId={staffId}
                isReadOnly={form === null}
              />
              <DateHoursList
                schedule={data.schedule}
                staffId={staffId}
                isReadOnly={form === null}
              />
            </ScrollContent>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
