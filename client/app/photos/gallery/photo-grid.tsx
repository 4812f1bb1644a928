import type { Photo } from '@dayline/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Badge } from '@/components/display/badge';
import { PhotoImage } from '@/components/display/photo-image';
import { Text } from '@/components/display/text';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { PhotoEditor } from '../editor/photo-editor';
import { UploadTile } from '../upload/upload-tile';
import type { AddPhotoFlow } from '../use-add-photo';
import { useDescribePhoto, type PhotoDescription } from '../use-describe-photo';
import { useStyles } from './photo-grid-styles';

interface PhotoGridProps {
  photos: Photo[];
  addPhotoFlow: AddPhotoFlow;
  /** Shows the first tile large. */
  hasCover?: boolean;
  /** Names each photo's service or staff member under it. */
  showsTargetNames?: boolean;
}

/** Plain views rather than a list: it holds 30 photos at most, and it also sits inside a form. */
export function PhotoGrid({
  photos,
  addPhotoFlow: { uploads, discardUpload },
  hasCover = false,
  showsTargetNames = false,
}: PhotoGridProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  const describePhoto = useDescribePhoto();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const description = describePhoto(photo);
        return (
          <Cell
            key={photo.id}
            isCover={description.isCover}
            label={showsTargetNames && <TargetLabel {...description} />}
          >
            <PhotoTile
              photo={photo}
              index={index}
              isCover={description.isCover}
              onPress={() =>
                openSheet(<PhotoEditor photos={photos} initialIndex={index} />)
              }
            />
          </Cell>
        );
      })}
      {uploads.map((upload, index) => (
        <Cell
          key={upload.clientId}
          isCover={hasCover && photos.length + index === 0}
        >
          <UploadTile
            upload={upload}
            scrollsIntoView={index === 0}
            onRemove={() => discardUpload(upload.clientId)}
            style={styles.tile}
          />
        </Cell>
      ))}
    </View>
  );
}

interface CellProps {
  isCover: boolean;
  label?: ReactNode;
  children: ReactNode;
}

function Cell({ isCover, label, children }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={isCover ? styles.coverCell : styles.cell}>
      <View style={isCover ? styles.coverFrame : styles.frame}>{children}</View>
      {label}
    </View>
  );
}

function TargetLabel({
  targetName,
  isProfilePhoto,
}: PhotoDescription): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (!targetName) return null;
  return (
    <View accessible style={styles.label}>
      <Text
        variant="caption"
        weight="semibold"
        color={colors.body}
        numberOfLines={2}
        isDense
      >
        {targetName}
      </Text>
      {isProfilePhoto && (
        <Text variant="caption" color={colors.primary} isDense>
          Profile photo
        </Text>
      )}
    </View>
  );
}

interface PhotoTileProps {
  photo: Photo;
  index: number;
  isCover: boolean;
  onPress: () => void;
}

function PhotoTile({
  photo,
  index,
  isCover,
  onPress,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const label = isCover ? 'Cover photo' : `Photo ${index + 1}`;
  return (
    <Touchable
      aria-label={photo.caption ? `${label}, ${photo.caption}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <PhotoImage
        photo={photo}
        size={isCover ? 'full' : 'thumbnail'}
        style={StyleSheet.absoluteFill}
      />
      {isCover && (
        <View style={styles.badge}>
          <Badge tone="primary" label="Cover" />
        </View>
      )}
    </Touchable>
  );
}

interface SkeletonPhotoGridProps {
  tileCount: number;
  hasCover?: boolean;
}

/** The shape of a `PhotoGrid`, for a `Skeleton`. */
export function SkeletonPhotoGrid({
  tileCount,
  hasCover = false,
}: SkeletonPhotoGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Cell key={index} isCover={hasCover && index === 0}>
          <View style={styles.tile} />
        </Cell>
      ))}
    </View>
  );
}
