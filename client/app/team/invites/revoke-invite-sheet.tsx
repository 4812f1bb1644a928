import type { Invite } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useRevokeInvite } from '@/hooks/data/invites';
import { useShowToast } from '@/hooks/use-show-toast';
import { formatInviteCode } from './invite-text';

interface RevokeInviteSheetProps {
  invite: Invite;
  /** Closes this sheet and the one under it that shows `invite`. */
  onDone: () => void;
}

export function RevokeInviteSheet({
  invite,
  onDone,
}: RevokeInviteSheetProps): ReactNode {
  const showToast = useShowToast();
  const revokeInvite = useRevokeInvite();

  function finishRevocation(): void {
    onDone();
    showToast({ kind: 'success', message: 'Invite revoked' });
  }

  function reportUsedInvite(): void {
    onDone();
    showToast({
      kind: 'error',
      message:
        'Someone has already joined with this code. You can remove them in Staff.',
    });
  }

  return (
    <ConfirmSheet
      title="Revoke this invite?"
      message={`The code ${formatInviteCode(invite.code)} will stop working. You can create a new one at any time.`}
      action={{
        label: 'Revoke invite',
        isLoading: revokeInvite.isSaving,
        requiresNetwork: true,
        onPress: () =>
          revokeInvite.save(invite.id, {
            onSuccess: finishRevocation,
            onRefusal: {
              not_found: finishRevocation,
              already_member: reportUsedInvite,
            },
            failureMessage: "Couldn't revoke the invite.",
          }),
      }}
      cancelLabel="Keep invite"
    />
  );
}
