import type { Invite } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useRevokeInvite } from '@/hooks/data/invites';
import { useShowToast } from '@/hooks/use-show-toast';
import { formatInviteCode } from './invite-text';

interface RevokeInviteSheetProps {
  invite: Invite;
  onRevoked: () => void;
}

export function RevokeInviteSheet({
  invite,
  onRevoked,
}: RevokeInviteSheetProps): ReactNode {
  const showToast = useShowToast();
  const revokeInvite = useRevokeInvite();

  function finishRevocation(): void {
    onRevoked();
    showToast({ kind: 'success', message: 'Invite revoked' });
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
            onRefusal: { not_found: finishRevocation },
            failureMessage: "Couldn't revoke the invite.",
          }),
      }}
      cancelLabel="Keep invite"
    />
  );
}
