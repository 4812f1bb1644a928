import { PHOTO_LIMITS } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/layout/section-header';
import { usePhotos } from '@/hooks/data/photos';
import { PhotoGrid, SkeletonPhotoGrid } from './photo-grid';
import { UNSENT_PHOTO_WORDING, useAddPhoto } from './use-add-photo';

const MAX_PHOTO_COUNT = PHOTO_LIMITS.maxCountPerKind;

export function PhotosScreen(): ReactNode {
  const photosQuery = usePhotos('shop');
  const { showSourceMenu, isBusy, pendingUpload } = useAddPhoto({
    kind: 'shop',
  });
  useDiscardGuard(pendingUpload !== null, UNSENT_PHOTO_WORDING);

  const photoCount = photosQuery.data?.length ?? 0;
  const isEmpty = photoCount === 0 && pendingUpload === null;
  const isAtLimit = photoCount >= MAX_PHOTO_COUNT;
  const uploadAction: ButtonProps = {
    label: 'Upload',
    icon: 'upload',
    isDisabled: isBusy || isAtLimit,
    requiresNetwork: true,
    onPress: showSourceMenu,
  };

  return (
    <Screen
      header={<StackHeader title="Photos" />}
      footer={
        !isEmpty && (
          <>
            {isAtLimit && (
              <Text variant="caption" align="center">
                Delete a photo to make room for another.
              </Text>
            )}
            <Button {...uploadAction} />
          </>
        )
      }
      query={photosQuery}
    >
      <QueryView
        query={photosQuery}
        subject="your photos"
        skeleton={
          <Skeleton>
            <SkeletonBlock width="40%" height={32} />
            <SkeletonPhotoGrid tileCount={7} hasCover />
          </Skeleton>
        }
      >
        {(photos) => (
          <ScrollContent onRefresh={photosQuery.refetch}>
            {isEmpty ? (
              <EmptyState
                icon="camera"
                title="No photos yet"
                message="Add a photo of your shop. It's the first thing customers see."
                action={uploadAction}
              />
            ) : (
              <>
                <SectionHeader
                  title="Your shop"
                  trailing={
                    <Text variant="detail" isTabular>
                      {photoCount} of {MAX_PHOTO_COUNT}
                    </Text>
                  }
                />
                <PhotoGrid
                  photos={photos}
                  pendingUpload={pendingUpload}
                  hasCover
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
