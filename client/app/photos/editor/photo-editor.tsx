import type { Photo } from '@dayline/core';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { PhotoViewer } from '../photo-viewer';
import { DeletePhotoSheet } from './delete-photo-sheet';

interface PhotoEditorProps {
  photos: Photo[];
  initialIndex: number;
  hasCover: boolean;
}

export function PhotoEditor({
  photos,
  initialIndex,
  hasCover,
}: PhotoEditorProps): ReactNode {
  const colors = useColors();
  const { openSheet, closeSheet } = useSheet();
  return (
    <PhotoViewer
      photos={photos}
      initialIndex={initialIndex}
      renderFooter={({ id }) => (
        <IconButton
          icon="trash-2"
          label="Delete"
          color={colors.onMedia}
          requiresNetwork
          onPress={() =>
            openSheet(
              <DeletePhotoSheet
                photoId={id}
                isCover={hasCover && id === photos[0]?.id}
                onDeleted={closeSheet}
              />,
            )
          }
        />
      )}
    />
  );
}
