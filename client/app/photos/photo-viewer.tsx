import type { Photo } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '@/components/controls/icon-button';
import { PhotoImage } from '@/components/display/photo-image';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { DeletePhotoSheet } from './delete-photo-sheet';
import { MediaOverlay } from './media-overlay';
import { useStyles } from './photo-viewer-styles';

/** The visible page and one on each side; a full-size photo is 12 MB in memory. */
const MOUNTED_PAGE_COUNT = 3;

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  /** Whether the first photo is the shop's cover. */
  hasCover: boolean;
}

/** Shows one photo at full size. A swipe moves to its neighbour. */
export function PhotoViewer({
  photos,
  initialIndex,
  hasCover,
}: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { width } = useSafeAreaFrame();
  const { openSheet, closeSheet } = useSheet();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const currentPhoto = photos[currentIndex];

  return (
    <MediaOverlay
      title={`Photo ${currentIndex + 1} of ${photos.length}`}
      trailing={
        currentPhoto && (
          <IconButton
            icon="trash-2"
            label="Delete"
            color={colors.onMedia}
            requiresNetwork
            onPress={() =>
              openSheet(
                <DeletePhotoSheet
                  photo={currentPhoto}
                  isCover={hasCover && currentIndex === 0}
                  onDeleted={closeSheet}
                />,
              )
            }
          />
        )
      }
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
