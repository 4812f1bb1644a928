import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useDeletePhoto } from '@/hooks/data/photos';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';

interface DeletePhotoSheetProps {
  photoId: string;
  isCover: boolean;
  /** Called after the sheet has closed. */
  onDeleted: () => void;
}

export function DeletePhotoSheet({
  photoId,
  isCover,
  onDeleted,
}: DeletePhotoSheetProps): ReactNode {
  const deletePhoto = useDeletePhoto();
  const { closeSheet } = useSheet();
  const showToast = useShowToast();

  function finishDeletion(): void {
    closeSheet();
    onDeleted();
    showToast({ kind: 'success', message: 'Photo deleted' });
  }

  return (
    <ConfirmSheet
      title={isCover ? 'Delete your cover photo?' : 'Delete this photo?'}
      message={
        isCover
          ? "Your next photo becomes the cover. This can't be undone."
          : "Customers will no longer see it. This can't be undone."
      }
      action={{
        label: 'Delete photo',
        isLoading: deletePhoto.isSaving,
        requiresNetwork: true,
        onPress: () =>
          deletePhoto.save(photoId, {
            onSuccess: finishDeletion,
            onRefusal: { not_found: finishDeletion },
            failureMessage: "Couldn't delete the photo.",
          }),
      }}
      cancelLabel="Keep photo"
    />
  );
}
