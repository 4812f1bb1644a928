import type { ApiError } from '@dayline/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { DiscardWording } from '@/components/sheets/discard-sheet';
import {
  useUploadPhoto,
  type PhotoTarget,
  type UnsentPhoto,
} from '@/hooks/data/photos';
import { useRuntime } from '@/hooks/use-runtime';
import { useSave } from '@/hooks/use-save';
import { describeError } from '@/services/error-messages';
import { usePhotoPicker } from './use-photo-picker';

/** For `useDiscardGuard`, while there is an unsent photo. */
export const UNSENT_PHOTO_WORDING: DiscardWording = {
  title: 'Leave without this photo?',
  message:
    "It hasn't uploaded yet. If you leave now, you may have to add it again.",
  discardLabel: 'Leave anyway',
  cancelLabel: 'Stay here',
};

/** A photo that is uploading, or whose upload failed. */
export interface PendingUpload {
  uri: string;
  hasFailed: boolean;
  retryUpload: () => void;
  removePhoto: () => void;
}

export interface AddPhotoFlow {
  showSourceMenu: () => void;
  /** Whether a photo is already on its way. The flow takes one at a time. */
  isBusy: boolean;
  pendingUpload: PendingUpload | null;
}

/** Takes or picks a photo and uploads it, keeping it for a retry if that fails. */
export function useAddPhoto(target: PhotoTarget): AddPhotoFlow {
  const { toastStore } = useRuntime();
  const uploadPhoto = useSave(useUploadPhoto());
  const [unsentPhoto, setUnsentPhoto] = useState<UnsentPhoto | null>(null);
  const { showSourceMenu, isReadingLibrary } = usePhotoPicker({
    maxCount: 1,
    onPick: (photos) =>
      photos.forEach(({ uri }) =>
        sendPhoto({ ...target, uri, clientId: randomUUID() }),
      ),
  });

  function sendPhoto(photo: UnsentPhoto): void {
    setUnsentPhoto(photo);
    uploadPhoto.save(photo, {
      onSuccess: () => setUnsentPhoto(null),
      onRefusal: {
        payload_too_large: discardUnusablePhoto,
        invalid_file: discardUnusablePhoto,
      },
      failureMessage: "Couldn't upload. Your photo is still here.",
    });
  }

  function discardUnusablePhoto(error: ApiError): void {
    setUnsentPhoto(null);
    toastStore
      .getState()
      .showToast({ kind: 'error', message: describeError(error) });
  }

  function removePhoto(): void {
    setUnsentPhoto(null);
    // The toast's Retry would still upload the photo.
    const { toast, dismissToast } = toastStore.getState();
    dismissToast(toast);
  }

  return {
    showSourceMenu,
    isBusy: isReadingLibrary || unsentPhoto !== null,
    pendingUpload: unsentPhoto && {
      uri: unsentPhoto.uri,
      hasFailed: !uploadPhoto.isSaving,
      retryUpload: () => sendPhoto(unsentPhoto),
      removePhoto,
    },
  };
}
