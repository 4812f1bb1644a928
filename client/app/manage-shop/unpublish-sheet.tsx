import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useUnpublishShop } from '@/hooks/data/shops';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';

export function UnpublishSheet(): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useUnpublishShop();

  function unpublishShop(): void {
    save(undefined, {
      onSuccess() {
        closeSheet();
        showToast({ kind: 'success', message: 'Your shop is unpublished' });
      },
      failureMessage: "Couldn't unpublish your shop.",
    });
  }

  return (
    <ConfirmSheet
      title="Unpublish your shop?"
      message="Your page and booking link will stop working until you publish again. Existing bookings stay, and your team can still add new ones."
      action={{
        label: 'Unpublish shop',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: unpublishShop,
      }}
      cancelLabel="Keep published"
    />
  );
}
