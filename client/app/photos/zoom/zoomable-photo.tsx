import type { PublicPhoto } from '@dayline/core';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Notice } from '@/components/feedback/notice';
import { usePhotoSource } from '@/hooks/device/use-photo-source';
import { useZoomGesture, type ZoomOptions } from './use-zoom-gesture';
import { useStyles } from './zoomable-photo-styles';

export type ViewablePhoto = Omit<PublicPhoto, 'kind' | 'targetId'>;

interface ZoomablePhotoProps extends ZoomOptions {
  photo: ViewablePhoto;
}

export function ZoomablePhoto(props: ZoomablePhotoProps): ReactNode {
  const { photo, page } = props;
  const styles = useStyles();
  const thumbnailSource = usePhotoSource(photo.thumbnailUrl);
  const fullSource = usePhotoSource(photo.url);
  const { gesture, animatedStyle } = useZoomGesture(props);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  return (
    <View style={page}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, animatedStyle]}>
            {/* The cached thumbnail shows until the full size has loaded over it. */}
            <Image
              source={thumbnailSource}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
            {/* Mounting it again repeats the request. */}
            {!hasLoadFailed && (
              <Image
                source={fullSource}
                accessible
                accessibilityLabel={photo.caption || 'Photo'}
                contentFit="contain"
                // An image that was decoded at the page's size would blur when zoomed.
                allowDownscaling={false}
                onError={() => setHasLoadFailed(true)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {hasLoadFailed && (
        <View style={styles.notice}>
          <Notice
            tone="neutral"
            icon="cloud-off"
            title="Couldn't load the full photo"
            message="Tap to try again."
            onPress={() => setHasLoadFailed(false)}
          />
        </View>
      )}
    </View>
  );
}
