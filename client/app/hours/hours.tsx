import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { Notice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useDaysOff, useHours } from '@/hooks/data/hours';
import { combineQueries } from '@/hooks/data/loadable';
import { ConflictNotice } from './conflict-notice';
import { DayOffList } from './days-off/day-off-list';
import { HoursSkeleton } from './hours-skeleton';
import { useStyles } from './hours-styles';
import { useHoursForm } from './use-hours-form';
import { WeekField } from './week/week-field';
import type { WeekLabels } from './week/week-labels';

const SHOP_WEEK_LABELS: WeekLabels = {
  openTime: 'Opens',
  closeTime: 'Closes',
  closedDay: 'Closed',
  applyToAll: 'Apply to all open days',
};

export function HoursScreen(): ReactNode {
  const styles = useStyles();
  const query = combineQueries({ hours: useHours(), daysOff: useDaysOff() });
  const { control, isSuggested, canSave, isSaving, submit } = useHoursForm(
    query.data?.hours,
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Hours"
          trailing={
            <Button
              variant="text"
              label="Save"
              isDisabled={!canSave}
              isLoading={isSaving}
              requiresNetwork
              onPress={submit}
              style={styles.saveButton}
            />
          }
        />
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="your hours"
        skeleton={<HoursSkeleton />}
      >
        {({ daysOff }) => (
          <>
            <ConflictNotice />
            <ScrollContent onRefresh={query.refetch}>
              {isSuggested && (
                <Notice
                  tone="blue"
                  icon="info"
                  title="Suggested hours, not saved yet"
                  message="Adjust them if you like, then tap Save."
                />
              )}
              <TimezoneNote />
              <WeekField
                control={control}
                name="ranges"
                labels={SHOP_WEEK_LABELS}
              />
              <DayOffList daysOff={daysOff} />
            </ScrollContent>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
