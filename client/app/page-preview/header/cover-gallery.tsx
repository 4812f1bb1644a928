import type { PublicPhoto } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { PhotoViewer } from '@/app/photos/photo-viewer';
import { Touchable } from '@/components/controls/touchable';
import { PhotoImage } from '@/components/display/photo-image';
import { Text } from '@/components/display/text';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { useStyles } from './cover-gallery-styles';

/** The visible photo and one on each side. */
const MOUNTED_PHOTO_COUNT = 3;

/** A swipe moves to the next photo, and a tap opens it at full size. */
export function CoverGallery({ photos }: { photos: PublicPhoto[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { openSheet } = useSheet();
  const [currentIndex, setCurrentIndex] = useState(0);
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={MOUNTED_PHOTO_COUNT}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo, index }) => (
          <Touchable
            aria-label={`Shop photo ${index + 1} of ${photos.length}`}
            onPress={() =>
              openSheet(<PhotoViewer photos={photos} initialIndex={index} />)
            }
            style={{ width }}
          >
            <PhotoImage photo={photo} size="full" style={styles.photo} />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text
            variant="caption"
            weight="medium"
            color={colors.onInverse}
            isTabular
            isDense
          >
            {currentIndex + 1} / {photos.length}
          </Text>
        </View>
      )}
    </View>
  );
}
