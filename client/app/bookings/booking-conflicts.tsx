import {
  findDayOff,
  type Booking,
  type DayOff,
  type Formatter,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { TimezoneNote } from '@/components/display/timezone-note';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useBookingConflicts } from '@/hooks/data/bookings/bookings';
import { useDaysOff } from '@/hooks/data/schedule/hours';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { describeConflictCount } from '../hours/conflicts/wording';
import { useCoverableAbsence } from '../hours/conflicts/use-coverable-absence';
import { useStyles } from './booking-conflicts-styles';
import { ConflictCard } from './conflict-card';
import { BookingListSkeleton } from './list/booking-list-skeleton';
import { DaySectionList } from './list/day-section-list';

export function BookingConflictsScreen({
  navigation,
  route,
}: ScreenProps<'BookingConflicts'>): ReactNode {
  const { nowMs } = useNow();
  const query = useBookingConflicts(route.params.staffId);
  const getAbsence = useCoverableAbsence();
  const formatter = useFormatter();
  const { data: daysOff = [] } = useDaysOff();
  const dayOff = findDayOffToCover(query.data ?? [], daysOff, formatter);
  const absence = dayOff && getAbsence(dayOff);

  return (
    <Screen
      header={<StackHeader title="Bookings to move" />}
      query={query}
      footer={
        absence && (
          <Button
            variant="tinted"
            icon="users"
            label="Find cover"
            requiresNetwork
            onPress={() => navigation.navigate('Cover', absence)}
          />
        )
      }
    >
      <QueryView
        query={query}
        subject="these bookings"
        skeleton={<BookingListSkeleton rowCount={4} />}
      >
        {(conflicts) => (
          <DaySectionList
            bookings={conflicts}
            renderBooking={(booking) => (
              <ConflictCard booking={booking} nowMs={nowMs} />
            )}
            header={<ConflictSummary conflictCount={conflicts.length} />}
            emptyState={
              <EmptyState
                icon="check"
                title="All clear"
                message="Every upcoming booking fits your schedule."
                action={{ label: 'Done', onPress: navigation.goBack }}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/**
 * Finds the earliest personal day off that holds one of `conflicts` while the shop is open.
 * Cover takes every booking of its dates, so for another cause it would also move those that fit.
 */
function findDayOffToCover(
  conflicts: Booking[],
  daysOff: DayOff[],
  formatter: Formatter,
): DayOff | undefined {
  for (const { staffId, startAt } of conflicts) {
    const date = formatter.getDate(startAt);
    const dayOff = findDayOff(daysOff, staffId, date);
    if (dayOff && !findDayOff(daysOff, null, date)) return dayOff;
  }
  return undefined;
}

function ConflictSummary({
  conflictCount,
}: {
  conflictCount: number;
}): ReactNode {
  const styles = useStyles();
  if (conflictCount === 0) return null;
  return (
    <View style={styles.summary}>
      <Notice
        tone="warning"
        icon="alert-triangle"
        title={describeConflictCount(conflictCount)}
        message="Nothing changes until you reschedule, cancel or keep each one."
      />
      <TimezoneNote />
    </View>
  );
}
