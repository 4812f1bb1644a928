import type { PublicPhoto } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PhotoImage } from '@/components/display/photo-image';
import { MediaOverlay } from './media-overlay';
import { useStyles } from './photo-viewer-styles';

/** The visible page and one on each side; a full-size photo is 12 MB in memory. */
const MOUNTED_PAGE_COUNT = 3;

interface PhotoViewerProps {
  photos: PublicPhoto[];
  initialIndex: number;
  /** Replaces the caption under the visible photo. */
  renderFooter?: (photo: PublicPhoto) => ReactNode;
}

/** Shows one photo at full size. A swipe moves to its neighbour. Show it with `openSheet`. */
export function PhotoViewer({
  photos,
  initialIndex,
  renderFooter,
}: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const currentPhoto = photos[currentIndex];

  return (
    <MediaOverlay
      title={`Photo ${currentIndex + 1} of ${photos.length}`}
      footer={currentPhoto && renderFooter?.(currentPhoto)}
    >
      <FlatList
        testID="photo-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={MOUNTED_PAGE_COUNT}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo }) => (
          <View style={{ width, height: pageHeight }}>
            {/* The cached thumbnail shows until the full size has loaded over it. */}
            <PhotoImage
              photo={photo}
              size="thumbnail"
              contentFit="contain"
              style={styles.image}
            />
            <PhotoImage
              photo={photo}
              size="full"
              contentFit="contain"
              style={styles.image}
            />
          </View>
        )}
      />
    </MediaOverlay>
  );
}
