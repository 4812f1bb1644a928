import { PHOTO_LIMITS } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GalleryActions } from '@/app/photos/gallery/gallery-actions';
import { PhotoGrid, SkeletonPhotoGrid } from '@/app/photos/gallery/photo-grid';
import type { AddPhotoFlow } from '@/app/photos/use-add-photo';
import { Button } from '@/components/controls/button';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton } from '@/components/feedback/skeleton';
import { FieldFrame } from '@/components/forms/field-frame';
import { usePhotos, type PhotoTarget } from '@/hooks/data/photos';
import { useStyles } from './service-photos-styles';

const MAX_PHOTO_COUNT = PHOTO_LIMITS.maxCountPerKind;

interface ServicePhotosProps {
  serviceId: string;
  addPhotoFlow: AddPhotoFlow;
}

export function ServicePhotos({
  serviceId,
  addPhotoFlow,
}: ServicePhotosProps): ReactNode {
  const styles = useStyles();
  const target: PhotoTarget = { kind: 'service', targetId: serviceId };
  const photosQuery = usePhotos(target.kind, target.targetId);
  const { uploadAction, isAtLimit } = addPhotoFlow;

  return (
    <FieldFrame
      label="Photos"
      isOptional
      hint={
        isAtLimit
          ? `Your services can have ${MAX_PHOTO_COUNT} photos in all. Delete one to make room for another.`
          : 'Photos are saved as soon as you add them.'
      }
    >
      <QueryView
        query={photosQuery}
        subject="the photos"
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonPhotoGrid tileCount={3} />
          </Skeleton>
        }
      >
        {(photos) => (
          <View style={styles.content}>
            <PhotoGrid photos={photos} addPhotoFlow={addPhotoFlow} />
            <GalleryActions
              target={target}
              uploadAction={{
                ...uploadAction,
                variant: 'tinted',
                size: 'small',
              }}
            />
          </View>
        )}
      </QueryView>
    </FieldFrame>
  );
}

interface NewServicePhotosProps {
  isSaving: boolean;
  onSave: () => void;
}

/** A photo's `targetId` must name a stored service, so a new service is saved first. */
export function NewServicePhotos({
  isSaving,
  onSave,
}: NewServicePhotosProps): ReactNode {
  return (
    <FieldFrame
      label="Photos"
      isOptional
      hint="You can add photos once the service is saved."
    >
      <Button
        variant="tinted"
        size="small"
        icon="camera"
        label="Save and add photos"
        isDisabled={isSaving}
        requiresNetwork
        onPress={onSave}
      />
    </FieldFrame>
  );
}
