import { PHOTO_LIMITS } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoGrid, SkeletonPhotoGrid } from '@/app/photos/photo-grid';
import type { AddPhotoFlow } from '@/app/photos/use-add-photo';
import { Button } from '@/components/controls/button';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton } from '@/components/feedback/skeleton';
import { FieldFrame } from '@/components/forms/field-frame';
import { usePhotos } from '@/hooks/data/photos';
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
  const photosQuery = usePhotos('service');
  const { showSourceMenu, isBusy, pendingUpload } = addPhotoFlow;
  const isAtLimit = (photosQuery.data?.length ?? 0) >= MAX_PHOTO_COUNT;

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
        {(allPhotos) => {
          const photos = allPhotos.filter(
            ({ targetId }) => targetId === serviceId,
          );
          return (
            <View style={styles.content}>
              <PhotoGrid photos={photos} pendingUpload={pendingUpload} />
              <Button
                variant="tinted"
                size="small"
                icon="upload"
                label="Upload"
                isDisabled={isBusy || isAtLimit}
                requiresNetwork
                onPress={showSourceMenu}
              />
            </View>
          );
        }}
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
