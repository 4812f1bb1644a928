import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useSavePortrait } from '@/hooks/data/staff';
import { useSheet } from '@/hooks/use-sheet';

export function RemovePortraitSheet({
  staffMember,
}: {
  staffMember: StaffMember;
}): ReactNode {
  const { save, isSaving } = useSavePortrait();
  const { closeSheet } = useSheet();
  return (
    <ConfirmSheet
      title="Remove this photo?"
      message="It will be deleted for good, and customers will see initials instead."
      action={{
        label: 'Remove',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: () =>
          save(
            { staffMember, portrait: null },
            {
              onSuccess: closeSheet,
              failureMessage: "Couldn't remove the photo.",
            },
          ),
      }}
      cancelLabel="Keep photo"
    />
  );
}
