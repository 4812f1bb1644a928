import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useUnpublishAction } from './use-unpublish-action';

export function UnpublishSheet(): ReactNode {
  const unpublishAction = useUnpublishAction();
  return (
    <ConfirmSheet
      title="Unpublish your shop?"
      message="Your page and booking link will stop working until you publish again. Existing bookings stay, and your team can still add new ones."
      action={unpublishAction}
      cancelLabel="Keep published"
    />
  );
}
