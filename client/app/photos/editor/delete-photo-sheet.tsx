import type { PublicPhoto } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useDeletePhoto, usePhotos } from '@/hooks/data/photos';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useDescribePhoto } from '../use-describe-photo';

const WORDINGS = {
  default: {
    title: 'Delete this photo?',
    consequence: 'Customers will no longer see it.',
  },
  cover: {
    title: 'Delete your cover photo?',
    consequence: 'Your next photo becomes the cover.',
  },
  onlyShopPhoto: {
    title: 'Delete your only shop photo?',
    consequence: 'Your page will have no cover until you add another.',
  },
  profilePhoto: {
    title: 'Delete this profile photo?',
    consequence: 'Initials will show in its place until you choose another.',
  },
};

interface DeletePhotoSheetProps {
  photo: PublicPhoto;
  /** Called after the sheet has closed. */
  onDeleted: () => void;
}

export function DeletePhotoSheet({
  photo,
  onDeleted,
}: DeletePhotoSheetProps): ReactNode {
  const { title, consequence } = WORDINGS[useWordingKey(photo)];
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
      title={title}
      message={`${consequence} This can't be undone.`}
      action={{
        label: 'Delete photo',
        isLoading: deletePhoto.isSaving,
        requiresNetwork: true,
        onPress: () =>
          deletePhoto.save(photo.id, {
            onSuccess: finishDeletion,
            onRefusal: { not_found: finishDeletion },
            failureMessage: "Couldn't delete the photo.",
          }),
      }}
      cancelLabel="Keep photo"
    />
  );
}

function useWordingKey(photo: PublicPhoto): keyof typeof WORDINGS {
  const { data: shopPhotos = [] } = usePhotos('shop');
  const describePhoto = useDescribePhoto();
  const { isCover, isProfilePhoto } = describePhoto(photo);
  if (isCover) return shopPhotos.length > 1 ? 'cover' : 'onlyShopPhoto';
  return isProfilePhoto ? 'profilePhoto' : 'default';
}
