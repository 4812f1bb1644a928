import type { DayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import type { Loadable } from '@/hooks/data/loadable';
import { ConflictNotice } from './conflict-notice';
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

/** The screen around a week: Save, the conflict notice and the days off. */
export function HoursFrame<Data extends { daysOff: DayOff[] }>({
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
                daysOff={data.daysOff}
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
