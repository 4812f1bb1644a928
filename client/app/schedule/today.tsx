import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { QueryView } from '@/components/feedback/query-view';
import { Screen } from '@/components/layout/screen';
import { useMemberships } from '@/hooks/data/account';
import { combineQueries } from '@/hooks/data/loadable';
import { useNow } from '@/hooks/use-now';
import type { TabScreenProps } from '@/navigation/types';
import { useColors } from '@/theme';
import { DaySummary } from './summary/day-summary';
import { Timeline } from './timeline/timeline';
import { TodayHeader } from './today-header';
import { TodaySkeleton } from './today-skeleton';
import { useStyles } from './today-styles';
import { useDaySchedule } from './use-day-schedule';

export function TodayScreen({
  navigation,
}: TabScreenProps<'Today'>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const now = useNow();
  const [isSummaryVisible, setIsSummaryVisible] = useState(true);
  const query = combineQueries({
    day: useDaySchedule(now.today),
    // Included so that a refresh also updates the number of requests.
    memberships: useMemberships(),
  });

  return (
    <Screen header={<TodayHeader date={now.today} />} query={query}>
      <QueryView
        query={query}
        subject="today's schedule"
        skeleton={<TodaySkeleton />}
      >
        {({ day }) => (
          <>
            {isSummaryVisible && (
              <DaySummary
                day={day}
                now={now}
                onOpenRequests={() =>
                  navigation.navigate('Bookings', { preset: 'requests' })
                }
              />
            )}
            <TimezoneNote style={styles.timezoneNote} />
            <Timeline
              view={{ kind: 'day', day }}
              now={now}
              onRefresh={query.refetch}
              cornerButton={
                <IconButton
                  icon={isSummaryVisible ? 'chevrons-up' : 'chevrons-down'}
                  label={isSummaryVisible ? 'Hide summary' : 'Show summary'}
                  color={colors.secondary}
                  onPress={() => setIsSummaryVisible(!isSummaryVisible)}
                />
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
