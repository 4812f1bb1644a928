import { useState, type ReactNode } from 'react';
import { UpcomingBookingsPreview } from '@/app/bookings/upcoming-bookings-preview';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useRemoveMember } from '@/hooks/data/team';
import { useShowToast } from '@/hooks/use-show-toast';
import { useColors } from '@/theme';
import type { MemberProps } from './member-props';

interface RemoveMemberSheetProps extends MemberProps {
  /** Closes this sheet and any under it that shows `member`. */
  onDone: () => void;
}

export function RemoveMemberSheet({
  member: { id, role, staffId },
  name,
  onDone,
}: RemoveMemberSheetProps): ReactNode {
  const colors = useColors();
  const showToast = useShowToast();
  const removeMember = useRemoveMember();
  const [isRemoved, setIsRemoved] = useState(false);

  function finishRemoval(): void {
    if (staffId) {
      setIsRemoved(true);
    } else {
      onDone();
      showToast({ kind: 'success', message: `${name} was removed` });
    }
  }

  if (isRemoved && staffId) {
    return (
      <Sheet
        title="Removed from the shop"
        footer={<Button label="Done" onPress={onDone} />}
      >
        <Text color={colors.body}>
          {name} no longer has access. Any upcoming bookings stay in their name
          until you move or cancel them.
        </Text>
        <UpcomingBookingsPreview filter={{ staffId }} />
      </Sheet>
    );
  }
  const sentences = [
    staffId
      ? `${name} will lose access right away and stop taking new bookings. Their profile and bookings stay.`
      : `${name} will lose access right away.`,
    role !== 'staff' &&
      'Their open invites, and any for a manager, stop working.',
  ];
  return (
    <ConfirmSheet
      title="Remove from this shop?"
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: 'Remove',
        isLoading: removeMember.isSaving,
        requiresNetwork: true,
        onPress: () =>
          removeMember.save(id, {
            onSuccess: finishRemoval,
            onRefusal: { not_found: finishRemoval },
            failureMessage: "Couldn't remove them.",
          }),
      }}
      cancelLabel="Keep on the team"
    />
  );
}
