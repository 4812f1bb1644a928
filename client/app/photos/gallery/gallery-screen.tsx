import { formatCount, PHOTO_LIMITS, type PhotoKind } from '@dayline/core';
import type { ReactNode } from 'react';
import type { ButtonProps } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/layout/section-header';
import { combineQueries } from '@/hooks/data/loadable';
import { usePhotos, type PhotoTarget } from '@/hooks/data/photos';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import {
  UNSENT_PHOTO_WORDING,
  useAddPhoto,
  type AddPhotoFlow,
} from '../use-add-photo';
import { GalleryActions } from './gallery-actions';
import { KindSelector } from './kind-selector';
import { WORDING_BY_KIND } from './kind-wording';
import { PhotoGrid, SkeletonPhotoGrid } from './photo-grid';

const MAX_PHOTO_COUNT = PHOTO_LIMITS.maxCountPerKind;

interface GalleryScreenProps {
  title: string;
  heading: string;
  target: PhotoTarget;
  /** Adds the tabs of the kinds. */
  onKindChange?: (kind: PhotoKind) => void;
}

export function GalleryScreen({
  title,
  heading,
  target,
  onKindChange,
}: GalleryScreenProps): ReactNode {
  const { kind, targetId } = target;
  const query = combineQueries({
    photos: usePhotos(kind, targetId),
    services: useServices(),
    staff: useStaff(),
  });
  const addPhotoFlow = useAddPhoto(target);
  const { uploadAction, uploads, pendingUpload, failedKinds } = addPhotoFlow;
  useDiscardGuard(pendingUpload !== null, UNSENT_PHOTO_WORDING);

  const photoCount = query.data?.photos.length ?? 0;
  const isEmpty = photoCount + uploads.length === 0;
  const hasCover = kind === 'shop';
  const hasFooter = !isEmpty || addPhotoFlow.isAtLimit;

  return (
    <Screen
      header={
        <>
          <StackHeader title={title} />
          {onKindChange && (
            <KindSelector
              value={kind}
              failedKinds={failedKinds}
              onChange={onKindChange}
            />
          )}
        </>
      }
      footer={
        hasFooter && (
          <GalleryFooter target={target} addPhotoFlow={addPhotoFlow} />
        )
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="your photos"
        skeleton={
          <Skeleton>
            <SkeletonBlock width="40%" height={32} />
            <SkeletonPhotoGrid
              tileCount={hasCover ? 7 : 9}
              hasCover={hasCover}
            />
          </Skeleton>
        }
      >
        {({ photos }) => (
          // Each kind starts at the top.
          <ScrollContent key={kind} onRefresh={query.refetch}>
            {isEmpty ? (
              <EmptyGallery
                kind={kind}
                action={hasFooter ? undefined : uploadAction}
              />
            ) : (
              <>
                <SectionHeader
                  title={heading}
                  trailing={
                    <Text variant="detail" isTabular>
                      {targetId
                        ? formatCount(photoCount, 'photo')
                        : `${photoCount} of ${MAX_PHOTO_COUNT}`}
                    </Text>
                  }
                />
                <PhotoGrid
                  photos={photos}
                  addPhotoFlow={addPhotoFlow}
                  hasCover={hasCover}
                  showsTargetNames={!targetId}
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

interface GalleryFooterProps {
  target: PhotoTarget;
  addPhotoFlow: AddPhotoFlow;
}

function GalleryFooter({
  target,
  addPhotoFlow,
}: GalleryFooterProps): ReactNode {
  return (
    <>
      {addPhotoFlow.isAtLimit && (
        <Text variant="caption" align="center" isDense>
          {target.targetId &&
            `The team has used all ${MAX_PHOTO_COUNT} photos. `}
          Delete a photo to make room for another.
        </Text>
      )}
      <GalleryActions
        target={target}
        uploadAction={addPhotoFlow.uploadAction}
      />
    </>
  );
}

interface EmptyGalleryProps {
  kind: PhotoKind;
  action: ButtonProps | undefined;
}

function EmptyGallery({ kind, action }: EmptyGalleryProps): ReactNode {
  const navigation = useStackNavigation();
  const { data: services = [] } = useServices();
  if (kind === 'service' && services.length === 0) {
    return (
      <EmptyState
        icon="scissors"
        title="No services yet"
        message="Add a service first, then give it photos."
        action={{
          label: 'Add a service',
          icon: 'plus',
          requiresNetwork: true,
          onPress: () => navigation.navigate('ServiceEditor', {}),
        }}
      />
    );
  }
  return <EmptyState {...WORDING_BY_KIND[kind].emptyState} action={action} />;
}
