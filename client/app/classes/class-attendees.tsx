import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/layout/section-header';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';
import { ClassMenuButton } from './actions/class-menu-button';
import { CompleteClassButton } from './actions/complete-class-button';
import { AttendeeRow } from './attendee-row';
import { ClassCard } from './class-card';
import { ClassNotice } from './class-notice';
import { ClassSkeleton } from './class-skeleton';
import type { ClassProps } from './scheduled-class';
import { useScheduledClass } from './use-scheduled-class';

export function ClassAttendeesScreen({
  route: { params },
}: ScreenProps<'ClassAttendees'>): ReactNode {
  const query = useScheduledClass(params);
  const scheduledClass = query.data;
  const hasConfirmed = scheduledClass?.attendees.some(
    ({ status }) => status === 'confirmed',
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Class"
          trailing={
            scheduledClass && (
              <ClassMenuButton scheduledClass={scheduledClass} />
            )
          }
        />
      }
      footer={
        scheduledClass &&
        hasConfirmed && <CompleteClassButton scheduledClass={scheduledClass} />
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="this class"
        skeleton={<ClassSkeleton />}
      >
        {() =>
          scheduledClass ? (
            <ScrollContent onRefresh={query.refetch}>
              <ClassCard scheduledClass={scheduledClass} />
              <ClassNotice scheduledClass={scheduledClass} />
              <AttendeeList scheduledClass={scheduledClass} />
            </ScrollContent>
          ) : (
            <UnavailableState
              icon="users"
              title="This class no longer exists"
              message="Its service or its teacher was deleted."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function AttendeeList({
  scheduledClass: { attendees, timeBlock },
}: ClassProps): ReactNode {
  const { nowMs } = useNow();
  if (attendees.length === 0) {
    return (
      <EmptyState
        icon="users"
        title="No one is booked"
        message={
          timeBlock
            ? 'Cancelled bookings stay under Bookings.'
            : 'People appear here when they book or you add them.'
        }
      />
    );
  }
  return (
    <>
      <SectionHeader title="Attendees" />
      <RowGroup>
        {attendees.map((booking) => (
          <AttendeeRow key={booking.id} booking={booking} nowMs={nowMs} />
        ))}
      </RowGroup>
    </>
  );
}
