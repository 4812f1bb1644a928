import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { MediaOverlay } from './media-overlay';
import { useStyles } from './photo-viewer-styles';
import { ZoomablePhoto, type ViewablePhoto } from './zoom/zoomable-photo';

/** The visible page and one on each side; a full-size photo is 12 MB in memory. */
const MOUNTED_PAGE_COUNT = 3;

interface PhotoViewerProps<Photo> {
  photos: Photo[];
  initialIndex: number;
  /** Replaces "Photo 1 of 3". */
  title?: string;
  /** Returns the line above the caption, such as whose photo it is. */
  getHeading?: (photo: Photo) => string | undefined;
  /** Renders the controls for the visible photo. */
  renderFooter?: (photo: Photo) => ReactNode;
}

/** Shows one photo at full size. A swipe moves to its neighbour. Show it with `openSheet`. */
export function PhotoViewer<Photo extends ViewablePhoto>({
  photos,
  initialIndex,
  title,
  getHeading,
  renderFooter,
}: PhotoViewerProps<Photo>): ReactNode {
  const { width } = useSafeAreaFrame();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomingIndex, setZoomingIndex] = useState<number | null>(null);
  const [pageHeight, setPageHeight] = useState(0);
  const currentPhoto = photos[currentIndex];
  const isCurrentZooming = zoomingIndex === currentIndex;

  function updateCurrentIndex(scrollOffset: number): void {
    const index = Math.round(scrollOffset / width);
    // iOS scrolls past both ends.
    if (photos[index]) setCurrentIndex(index);
  }

  return (
    <MediaOverlay
      title={title ?? `Photo ${currentIndex + 1} of ${photos.length}`}
      footer={currentPhoto && renderFooter?.(currentPhoto)}
    >
      <FlatList
        testID="photo-pager"
        horizontal
        pagingEnabled
        scrollEnabled={!isCurrentZooming}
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
          updateCurrentIndex(nativeEvent.contentOffset.x)
        }
        renderItem={({ item: photo, index }) => (
          <ZoomablePhoto
            photo={photo}
            page={{ width, height: pageHeight }}
            isZooming={index === zoomingIndex}
            onZoomingChange={(isZooming) =>
              setZoomingIndex(isZooming ? index : null)
            }
          />
        )}
      />
      {currentPhoto && !isCurrentZooming && (
        <Caption
          heading={getHeading?.(currentPhoto)}
          text={currentPhoto.caption}
        />
      )}
    </MediaOverlay>
  );
}

interface CaptionProps {
  heading: string | undefined;
  text: string;
}

function Caption({ heading, text }: CaptionProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (!heading && !text) return null;
  return (
    <View style={styles.caption}>
      <View style={styles.backdrop} />
      {Boolean(heading) && (
        <Text
          variant="label"
          color={colors.inversePrimary}
          numberOfLines={2}
          isDense
        >
          {heading}
        </Text>
      )}
      {Boolean(text) && (
        <Text color={colors.onMedia} isDense>
          {text}
        </Text>
      )}
    </View>
  );
}
