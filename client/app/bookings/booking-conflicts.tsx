import { formatCount } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TimezoneNote } from '@/components/display/timezone-note';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useBookingConflicts } from '@/hooks/data/bookings';
import { useDaysOff } from '@/hooks/data/hours';
import { combineQueries } from '@/hooks/data/loadable';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { useStyles } from './booking-conflicts-styles';
import { ConflictCard } from './conflict-card';
import { BookingListSkeleton } from './list/booking-list-skeleton';
import { DaySectionList } from './list/day-section-list';

export function BookingConflictsScreen({
  navigation,
  route,
}: ScreenProps<'BookingConflicts'>): ReactNode {
  const { nowMs } = useNow();
  const query = combineQueries({
    conflicts: useBookingConflicts(route.params.staffId),
    daysOff: useDaysOff(),
  });

  return (
    <Screen header={<StackHeader title="Bookings to move" />} query={query}>
      <QueryView
        query={query}
        subject="these bookings"
        skeleton={<BookingListSkeleton rowCount={4} />}
      >
        {({ conflicts, daysOff }) => (
          <DaySectionList
            bookings={conflicts}
            renderBooking={(booking) => (
              <ConflictCard booking={booking} daysOff={daysOff} nowMs={nowMs} />
            )}
            header={<ConflictSummary conflictCount={conflicts.length} />}
            emptyState={
              <EmptyState
                icon="check"
                title="All clear"
                message="Every upcoming booking fits your hours and days off."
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
