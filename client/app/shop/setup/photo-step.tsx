import { formatCount, type Photo } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { PhotoGrid } from '../../photos/gallery/photo-grid';
import {
  UNSENT_PHOTO_WORDING,
  type AddPhotoFlow,
} from '../../photos/use-add-photo';
import { useStyles } from './photo-step-styles';
import { SetupStepRow } from './setup-step-row';

interface PhotoStepProps {
  photos: Photo[];
  addPhotoFlow: AddPhotoFlow;
}

/** Uploads the shop's first photos on the checklist itself, and opens Photos once it has some. */
export function PhotoStep({ photos, addPhotoFlow }: PhotoStepProps): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { uploadAction, uploads, pendingUpload, failedKinds } = addPhotoFlow;
  const hasFailedUpload = failedKinds.length > 0;
  const isUploading =
    !hasFailedUpload && (pendingUpload !== null || uploadAction.isLoading);
  const isDone = photos.length > 0 && pendingUpload === null;
  useDiscardGuard(pendingUpload !== null, UNSENT_PHOTO_WORDING);

  function describeStep(): string {
    if (isDone) return formatCount(photos.length, 'photo');
    if (hasFailedUpload) return 'Not uploaded yet';
    return isUploading ? 'Uploading…' : 'The first thing customers see';
  }

  return (
    <>
      <SetupStepRow
        title="Shop photo"
        subtitle={describeStep()}
        icon="camera"
        actionLabel={hasFailedUpload ? 'Retry' : 'Add'}
        isDone={isDone}
        isLoading={isUploading}
        onPress={
          isDone ? () => navigation.navigate('Photos') : uploadAction.onPress
        }
      />
      {uploads.length > 0 && (
        <View style={styles.uploads}>
          <PhotoGrid photos={photos} addPhotoFlow={addPhotoFlow} />
        </View>
      )}
    </>
  );
}
