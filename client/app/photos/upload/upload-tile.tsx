import { Image } from 'expo-image';
import { use, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Text } from '@/components/display/text';
import { ScrollToViewContext } from '@/components/layout/scroll-content';
import { useColors } from '@/theme';
import type { Upload, UploadStatus } from './upload-store';
import { useStyles } from './upload-tile-styles';

const FAILURE_LABEL_BY_STATUS: Partial<Record<UploadStatus, string>> = {
  failed: 'Not sent',
  tooLarge: 'Too large',
  unusable: "Can't use",
};

interface UploadTileProps {
  upload: Upload;
  /** For the first of the uploads, which end a grid that may be longer than the screen. */
  scrollsIntoView: boolean;
  onRemove: () => void;
  style: StyleProp<ViewStyle>;
}

export function UploadTile({
  upload,
  scrollsIntoView,
  onRemove,
  style,
}: UploadTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scrollToView = use(ScrollToViewContext);
  const tileRef = useRef<View>(null);
  const failureLabel = FAILURE_LABEL_BY_STATUS[upload.status];

  function scrollToTile(): void {
    if (scrollsIntoView && tileRef.current) scrollToView?.(tileRef.current);
  }

  return (
    <View ref={tileRef} onLayout={scrollToTile} style={style}>
      {/* Otherwise iOS keeps each original decoded: 48 MB for 12 megapixels, in up to 30 tiles. */}
      <Image
        source={upload.uri}
        enforceEarlyResizing
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.scrim} />
      {failureLabel ? (
        <View style={styles.failure}>
          <Text
            variant="caption"
            weight="semibold"
            align="center"
            color={colors.onAlert}
            isDense
          >
            {failureLabel}
          </Text>
        </View>
      ) : (
        <UploadProgress upload={upload} />
      )}
      {upload.status !== 'uploading' && (
        <View style={styles.remove}>
          <IconButton
            icon="x"
            label="Remove photo"
            color={colors.onMedia}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

function UploadProgress({ upload }: { upload: Upload }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isWaiting = upload.status === 'waiting';
  const percentage = isWaiting ? 0 : Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={isWaiting ? 'Photo waiting to upload' : 'Uploading photo'}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.status}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={colors.onMedia}
        isTabular
        isDense
      >
        {isWaiting ? 'Waiting' : `${percentage}%`}
      </Text>
      <View style={styles.track}>
        <View style={styles.trackFill} />
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}
