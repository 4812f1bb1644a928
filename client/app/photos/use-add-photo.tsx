import { PHOTO_LIMITS, type PhotoKind } from '@dayline/core';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { ButtonProps } from '@/components/controls/button';
import type { DiscardWording } from '@/components/sheets/discard-sheet';
import {
  matchesTarget,
  usePhotos,
  type PhotoTarget,
} from '@/hooks/data/photos';
import { useSheet } from '@/hooks/use-sheet';
import type { LocalPhoto } from '@/services/dependencies';
import { TargetSheet } from './upload/target-sheet';
import { isPending, type Upload } from './upload/upload-store';
import { useTargetOptions } from './upload/use-target-options';
import { useUploadQueue } from './upload/use-upload-queue';
import { usePhotoPicker } from './use-photo-picker';

/** For `useDiscardGuard`, while there is a `pendingUpload`. */
export const UNSENT_PHOTO_WORDING: DiscardWording = {
  title: 'Leave without uploading?',
  message:
    'Not all your photos have uploaded yet. If you leave now, you may have to add the rest again.',
  discardLabel: 'Leave anyway',
  cancelLabel: 'Stay here',
};

export interface AddPhotoFlow {
  /** The Upload button, which retries instead while one of `uploads` has failed. */
  uploadAction: ButtonProps;
  /** Whether the stored photos fill the target's kind. */
  isAtLimit: boolean;
  /** Those of the current target. */
  uploads: Upload[];
  discardUpload: (clientId: string) => void;
  /** The first upload, of any target, that leaving the screen would lose. */
  pendingUpload: Upload | null;
  failedKinds: PhotoKind[];
}

/** Takes or picks photos and uploads them. Those already picked survive a change of `target`. */
export function useAddPhoto(target: PhotoTarget): AddPhotoFlow {
  const { kind } = target;
  const { openSheet } = useSheet();
  const { data: photosOfKind = [] } = usePhotos(kind);
  const { uploads, enqueuePhotos, retryUploads, discardUpload } =
    useUploadQueue();
  const targetOptions = useTargetOptions(kind);
  const pickerTargetRef = useRef(target);

  const pendingUploads = uploads.filter(isPending);
  const failedUploads = uploads.filter(({ status }) => status === 'failed');
  const freeCount = PHOTO_LIMITS.maxCountPerKind - photosOfKind.length;
  const maxCount =
    freeCount - pendingUploads.filter((upload) => upload.kind === kind).length;
  const { showSourceMenu, isReadingLibrary } = usePhotoPicker({
    maxCount,
    onPick: uploadPhotos,
  });

  function uploadPhotos(photos: LocalPhoto[]): void {
    enqueuePhotos(
      photos.map(({ uri }) => ({
        ...pickerTargetRef.current,
        uri,
        clientId: randomUUID(),
      })),
    );
  }

  function pickPhotos(targetId: string | undefined): void {
    pickerTargetRef.current = { kind, targetId };
    showSourceMenu();
  }

  function startUpload(): void {
    if (kind === 'shop' || target.targetId) {
      pickPhotos(target.targetId);
    } else if (targetOptions.length === 1) {
      pickPhotos(targetOptions[0]?.targetId ?? undefined);
    } else {
      openSheet(<TargetSheet kind={kind} onSelect={pickPhotos} />);
    }
  }

  const action: ButtonProps = failedUploads.some((upload) =>
    matchesTarget(upload, target),
  )
    ? { label: 'Retry upload', icon: 'rotate-cw', onPress: retryUploads }
    : {
        label: 'Upload',
        icon: 'upload',
        isDisabled: maxCount <= 0,
        isLoading: isReadingLibrary,
        onPress: startUpload,
      };

  return {
    uploadAction: { ...action, requiresNetwork: true },
    isAtLimit: freeCount <= 0,
    uploads: uploads.filter((upload) => matchesTarget(upload, target)),
    discardUpload,
    pendingUpload: pendingUploads[0] ?? null,
    failedKinds: failedUploads.map((upload) => upload.kind),
  };
}
