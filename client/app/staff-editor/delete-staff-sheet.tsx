import type { Role, StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
import { useHasUpcomingBookings } from '@/hooks/data/bookings/bookings';
import { useDeleteStaffMember, useSetStaffActive } from '@/hooks/data/staff';
import { useTeamMembers } from '@/hooks/data/team';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { StillBookedSheet } from '../shop/still-booked-sheet';

const TITLE = 'Delete this staff member?';

const ACCESS_NOTE_BY_ROLE: Record<Role, string> = {
  owner: 'Their account stays an owner of this shop.',
  manager: 'Their account stays a manager of this shop.',
  staff: 'They will also lose their access to this shop.',
};

interface DeleteStaffSheetProps {
  staffMember: StaffMember;
  onDeleted: () => void;
}

export function DeleteStaffSheet({
  staffMember,
  onDeleted,
}: DeleteStaffSheetProps): ReactNode {
  const { save, isSaving } = useDeleteStaffMember();
  const accessNote = useAccessNote(staffMember.id);
  const bookingsQuery = useHasUpcomingBookings({ staffId: staffMember.id });
  if (bookingsQuery.data === undefined)
    return (
      <LoadingSheet
        title={TITLE}
        query={bookingsQuery}
        subject="the bookings"
      />
    );
  if (bookingsQuery.data)
    return <BlockedDeleteSheet staffMember={staffMember} />;

  const sentences = [
    `${staffMember.displayName} will be deleted for good, with their photo, hours and days off.`,
    accessNote,
    'Past bookings and work photos stay.',
  ];
  return (
    <ConfirmSheet
      title={TITLE}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: 'Delete staff member',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: () =>
          save(staffMember.id, {
            onSuccess: onDeleted,
            onRefusal: { not_found: onDeleted },
            failureMessage: "Couldn't delete this staff member.",
          }),
      }}
      cancelLabel="Keep staff member"
    />
  );
}

/** Says what a delete does to the account of `staffId`, if they have one. */
function useAccessNote(staffId: string): string | undefined {
  const { membership } = useCurrentShop();
  const { data: teamMembers } = useTeamMembers();
  if (staffId === membership.staffId) {
    return 'You keep your role, and can rejoin the schedule from My profile.';
  }
  if (!teamMembers) {
    return 'If they have the Staff role, they will also lose their access to this shop.';
  }
  const teamMember = teamMembers.find((member) => member.staffId === staffId);
  return teamMember && ACCESS_NOTE_BY_ROLE[teamMember.role];
}

function BlockedDeleteSheet({
  staffMember: { id, displayName, active },
}: {
  staffMember: StaffMember;
}): ReactNode {
  const { save, isSaving } = useSetStaffActive(id);
  const { closeSheet } = useSheet();
  const showToast = useShowToast();

  function stopBookings(): void {
    save(false, {
      onSuccess() {
        closeSheet();
        showToast({ kind: 'success', message: 'New bookings stopped' });
      },
      failureMessage: "Couldn't stop new bookings.",
    });
  }

  const stopAction = {
    label: 'Stop new bookings',
    isLoading: isSaving,
    onPress: stopBookings,
  };
  return (
    <StillBookedSheet
      title="They're still booked"
      message={`Move or cancel these bookings before you delete ${displayName}.`}
      filter={{ staffId: id }}
      stopAction={active ? stopAction : null}
      cancelLabel="Keep staff member"
    />
  );
}
