import type { MembershipSummary } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useStaffMember } from '@/hooks/data/staff';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { CalendarFeedRow } from '../calendar-feed/calendar-feed-row';
import { HoursRow, WorkPhotosRow } from '../staff-editor/work-rows';
import { getBookingWarning } from '../team/booking-warning';
import { useScheduleAction } from '../team/members/use-schedule-action';

/** The rows of the user's work in the open shop. */
export function ShopSection({
  membership,
}: {
  membership: MembershipSummary;
}): ReactNode {
  const scheduleAction = useScheduleAction(membership.id);
  if (membership.staffId !== null)
    return <StaffRows staffId={membership.staffId} />;
  return (
    <>
      <Button
        variant="tinted"
        icon="plus"
        {...scheduleAction}
        label="Add me to the schedule"
      />
      <RowGroup>
        <CalendarFeedRow />
      </RowGroup>
    </>
  );
}

function StaffRows({ staffId }: { staffId: string }): ReactNode {
  const navigation = useStackNavigation();
  const { data: staffMember } = useStaffMember(staffId);
  return (
    <RowGroup>
      <Row
        title="Staff profile"
        subtitle={
          staffMember
            ? (getBookingWarning(staffMember) ??
              `Customers see you as ${staffMember.displayName}`)
            : 'What customers see'
        }
        leading={<RowIcon icon="scissors" />}
        onPress={() => navigation.navigate('StaffEditor', { staffId })}
      />
      <HoursRow staffId={staffId} />
      <WorkPhotosRow staffId={staffId} />
      <CalendarFeedRow />
    </RowGroup>
  );
}
