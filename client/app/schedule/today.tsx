import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { QueryView } from '@/components/feedback/query-view';
import { Screen } from '@/components/layout/screen';
import { useMemberships } from '@/hooks/data/account';
import { combineQueries } from '@/hooks/data/loadable';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import type { TabScreenProps } from '@/navigation/types';
import { useColors } from '@/theme';
import { StaffDaySheet } from './controls/action-sheets';
import { CalendarToolbar } from './controls/calendar-toolbar';
import { TodayHeader } from './controls/today-header';
import { WeekStaffSwitcher } from './controls/week-staff-switcher';
import type { ColumnKey } from './layout/timeline-view';
import { PeriodSummary } from './summary/period-summary';
import { Timeline } from './timeline/timeline';
import { TodaySkeleton } from './today-skeleton';
import { useStyles } from './today-styles';
import { useCalendarPeriod, type CalendarPeriod } from './use-calendar-period';
import { useTimelineView } from './use-timeline-view';

export function TodayScreen(props: TabScreenProps<'Today'>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const now = useNow();
  const { openSheet } = useSheet();
  const [isSummaryVisible, setIsSummaryVisible] = useState(true);
  const period = useCalendarPeriod(props, now.today);
  const viewQuery = useTimelineView(period);
  const query = combineQueries({
    view: viewQuery,
    // Included so that a refresh also updates the number of requests.
    memberships: useMemberships(),
  });
  const weekStaffId = period.range.staffId;
  const bookingId = props.route.params?.bookingId;

  function clearBookingId(): void {
    props.navigation.setParams({ bookingId: undefined });
  }

  function openColumn({ date, staffId }: ColumnKey): void {
    if (weekStaffId) period.showDay(date);
    else openSheet(<StaffDaySheet period={period} staffId={staffId} />);
  }

  return (
    <Screen
      header={<TodayHeader period={period} today={now.today} />}
      query={query}
    >
      <CalendarToolbar period={period} today={now.today} />
      {weekStaffId && (
        <WeekStaffSwitcher period={period} staffId={weekStaffId} />
      )}
      <QueryView
        query={query}
        subject={describePeriod(period, now.today)}
        skeleton={<TodaySkeleton />}
      >
        {({ view }) => (
          <>
            {isSummaryVisible && (
              <PeriodSummary
                period={period}
                view={viewQuery.isPlaceholder ? undefined : view}
                now={now}
                onOpenRequests={() =>
                  props.navigation.navigate('Bookings', { preset: 'requests' })
                }
              />
            )}
            <TimezoneNote style={styles.timezoneNote} />
            <Timeline
              view={view}
              isLoading={viewQuery.isPlaceholder}
              now={now}
              revealRequest={
                bookingId
                  ? { bookingId, onRevealed: clearBookingId }
                  : undefined
              }
              onRefresh={query.refetch}
              onSwipe={period.shiftPeriod}
              onPressColumn={openColumn}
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

function describePeriod(
  { date, range }: CalendarPeriod,
  today: string,
): string {
  if (range.staffId) return 'this week';
  return date === today ? "today's schedule" : 'this day';
}
