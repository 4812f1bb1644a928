import type { Photo } from '@dayline/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Badge } from '@/components/display/badge';
import { PhotoImage } from '@/components/display/photo-image';
import { useSheet } from '@/hooks/use-sheet';
import { useStyles } from './photo-grid-styles';
import { PhotoEditor } from './editor/photo-editor';
import { UploadTile } from './upload-tile';
import type { PendingUpload } from './use-add-photo';

interface PhotoGridProps {
  photos: Photo[];
  pendingUpload: PendingUpload | null;
  /** Shows the first photo large, marked as the shop's cover. */
  hasCover?: boolean;
}

/** Plain views rather than a list: it holds 30 photos at most, and it also sits inside a form. */
export function PhotoGrid({
  photos,
  pendingUpload,
  hasCover = false,
}: PhotoGridProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  const isUploadingCover = hasCover && photos.length === 0;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoCell
          key={photo.id}
          photo={photo}
          index={index}
          isCover={hasCover && index === 0}
          onPress={() =>
            openSheet(
              <PhotoEditor
                photos={photos}
                initialIndex={index}
                hasCover={hasCover}
              />,
            )
          }
        />
      ))}
      {pendingUpload && (
        <View style={isUploadingCover ? styles.coverCell : styles.cell}>
          <UploadTile upload={pendingUpload} style={styles.tile} />
        </View>
      )}
    </View>
  );
}

interface PhotoCellProps {
  photo: Photo;
  index: number;
  isCover: boolean;
  onPress: () => void;
}

function PhotoCell({
  photo,
  index,
  isCover,
  onPress,
}: PhotoCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={isCover ? styles.coverCell : styles.cell}>
      <Touchable
        aria-label={isCover ? 'Cover photo' : `Photo ${index + 1}`}
        onPress={onPress}
        style={styles.tile}
      >
        <PhotoImage
          photo={photo}
          size={isCover ? 'full' : 'thumbnail'}
          style={StyleSheet.absoluteFill}
        />
        {isCover && (
          <View style={styles.coverBadge}>
            <Badge tone="primary" label="Cover" />
          </View>
        )}
      </Touchable>
    </View>
  );
}

interface SkeletonPhotoGridProps {
  tileCount: number;
  hasCover?: boolean;
}

/** The shape of a `PhotoGrid`, for a `Skeleton`. */
export function SkeletonPhotoGrid({
  tileCount,
  hasCover,
}: SkeletonPhotoGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: tileCount }, (_, index) => (
        <View
          key={index}
          style={hasCover && index === 0 ? styles.coverCell : styles.cell}
        >
          <View style={styles.tile} />
        </View>
      ))}
    </View>
  );
}
