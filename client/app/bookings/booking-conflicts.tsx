import {
  findDayOff,
  formatCount,
  type Booking,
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
import { useBookingConflicts } from '@/hooks/data/bookings';
import { useDaysOff } from '@/hooks/data/hours';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps, StackParams } from '@/navigation/types';
import { useCanFindCover } from '../hours/conflicts/use-can-find-cover';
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
  const canFindCover = useCanFindCover();
  const formatter = useFormatter();
  const { data: daysOff = [] } = useDaysOff();
  // No colleague works on a day off of the shop.
  const coverableConflicts = (query.data ?? []).filter(
    ({ startAt }) => !findDayOff(daysOff, null, formatter.getDate(startAt)),
  );

  return (
    <Screen
      header={<StackHeader title="Bookings to move" />}
      query={query}
      footer={
        canFindCover &&
        coverableConflicts.length > 0 && (
          <Button
            variant="tinted"
            icon="users"
            label="Find cover"
            requiresNetwork
            onPress={() =>
              navigation.navigate(
                'Cover',
                getAbsence(coverableConflicts, formatter),
              )
            }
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

/** Returns the person and the dates of `conflicts`, which are earliest first. For several people the user picks. */
function getAbsence(
  conflicts: Booking[],
  formatter: Formatter,
): StackParams['Cover'] {
  const staffIds = [...new Set(conflicts.map(({ staffId }) => staffId))];
  const dates = conflicts.map(({ startAt }) => formatter.getDate(startAt));
  return {
    staffId: staffIds.length === 1 ? staffIds[0] : undefined,
    from: dates[0],
    to: dates.at(-1),
  };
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
        title={`${formatCount(conflictCount, 'booking')} outside your hours`}
        message="A booking keeps its time until you reschedule or cancel it."
      />
      <TimezoneNote />
    </View>
  );
}
