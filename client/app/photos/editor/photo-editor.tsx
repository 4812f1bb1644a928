import type { Photo, PublicPhoto } from '@dayline/core';
import type { ReactNode } from 'react';
import { StaleDataBanner } from '@/components/feedback/stale-data-banner';
import { usePhotos } from '@/hooks/data/photos';
import { PhotoViewer } from '../photo-viewer';
import { useDescribePhoto } from '../use-describe-photo';
import { PhotoToolbar } from './photo-toolbar';

interface PhotoEditorProps {
  /** Their order stays as it was at opening, so that a refetch cannot replace the visible photo. */
  photos: Photo[];
  initialIndex: number;
}

/** The viewer with the actions that change a photo. Show it with `openSheet`. */
export function PhotoEditor({
  photos,
  initialIndex,
}: PhotoEditorProps): ReactNode {
  const { data: storedPhotos = [] } = usePhotos();
  const describePhoto = useDescribePhoto();

  function getHeading(photo: PublicPhoto): string | undefined {
    const { targetName, isCover, isProfilePhoto } = describePhoto(photo);
    if (isCover) return 'Cover photo';
    return isProfilePhoto ? `Profile photo · ${targetName}` : targetName;
  }

  return (
    <PhotoViewer
      photos={photos.map(
        (photo) => storedPhotos.find(({ id }) => id === photo.id) ?? photo,
      )}
      initialIndex={initialIndex}
      getHeading={getHeading}
      renderFooter={(photo) => (
        <>
          <StaleDataBanner />
          <PhotoToolbar photo={photo} />
        </>
      )}
    />
  );
}
