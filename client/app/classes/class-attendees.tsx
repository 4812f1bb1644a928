import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/layout/section-header';
import { useDayBookings } from '@/hooks/data/day-bookings';
import { combineQueries } from '@/hooks/data/loadable';
import { useServices } from '@/hooks/data/services';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { radius } from '@/theme';
import { AttendeeRow } from './attendee-row';
import { ClassCard } from './class-card';
import { countSeats, getCapacity, listAttendees } from '@/app/schedule/entries';

export function ClassAttendeesScreen({
  navigation,
  route: { params },
}: ScreenProps<'ClassAttendees'>): ReactNode {
  const formatter = useFormatter();
  const { nowMs, today } = useNow();
  const query = combineQueries({
    bookings: useDayBookings(formatter.getDate(params.startAt)),
    services: useServices(),
  });

  return (
    <Screen header={<StackHeader title="Class" />} query={query}>
      <QueryView
        query={query}
        subject="this class"
        skeleton={<ClassSkeleton />}
      >
        {({ bookings, services }) => {
          const attendees = listAttendees(bookings, params);
          const capacity = getCapacity(services, params.serviceId);
          return attendees[0] ? (
            <ScrollContent onRefresh={query.refetch}>
              <ClassCard
                booking={attendees[0]}
                seats={countSeats(attendees, capacity)}
                today={today}
              />
              <SectionHeader title="Attendees" />
              <RowGroup>
                {attendees.map((booking) => (
                  <AttendeeRow
                    key={booking.id}
                    booking={booking}
                    nowMs={nowMs}
                  />
                ))}
              </RowGroup>
            </ScrollContent>
          ) : (
            <EmptyState
              icon="users"
              title="No one is booked"
              message="Every booking for this class was moved or cancelled."
              action={{
                label: 'New booking',
                requiresNetwork: true,
                onPress: () => navigation.navigate('NewBooking'),
              }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

function ClassSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={170} borderRadius={radius.card} />
      <SkeletonCard />
      <SkeletonCard />
    </Skeleton>
  );
}
