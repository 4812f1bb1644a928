import { Image } from 'expo-image';
import { use, useRef, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { ScrollToViewContext } from '@/components/layout/scroll-content';
import { useColors } from '@/theme';
import { useStyles } from './upload-tile-styles';
import type { PendingUpload } from './use-add-photo';

interface UploadTileProps {
  upload: PendingUpload;
  style: StyleProp<ViewStyle>;
}

/** Scrolls itself into view, because it ends a grid that may be longer than the screen. */
export function UploadTile({ upload, style }: UploadTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scrollToView = use(ScrollToViewContext);
  const tileRef = useRef<View>(null);

  function scrollToTile(): void {
    if (tileRef.current) scrollToView?.(tileRef.current);
  }

  return (
    <View ref={tileRef} onLayout={scrollToTile} style={style}>
      <Image source={upload.uri} style={StyleSheet.absoluteFill} />
      <View style={styles.scrim} />
      {upload.hasFailed ? (
        <View style={styles.failure}>
          <View style={styles.failureHeader}>
            <Icon name="alert-circle" color={colors.onMedia} />
            <IconButton
              icon="x"
              label="Remove photo"
              color={colors.onMedia}
              onPress={upload.removePhoto}
            />
          </View>
          <Button
            variant="danger"
            size="small"
            label="Retry"
            accessibilityLabel="Retry upload"
            requiresNetwork
            onPress={upload.retryUpload}
            style={styles.retry}
          />
        </View>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Uploading photo"
          style={styles.progress}
        >
          <ActivityIndicator aria-hidden color={colors.onMedia} />
          <Text
            variant="caption"
            weight="semibold"
            color={colors.onMedia}
            isDense
          >
            Uploading…
          </Text>
        </View>
      )}
    </View>
  );
}
