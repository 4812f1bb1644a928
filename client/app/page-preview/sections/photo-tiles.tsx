import type { PublicPhoto } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '@/app/photos/photo-viewer';
import { Touchable } from '@/components/controls/touchable';
import { PhotoImage } from '@/components/display/photo-image';
import { useSheet } from '@/hooks/use-sheet';
import { useStyles } from './photo-tiles-styles';

/** Two columns of thumbnails. A tap opens the photo at full size. */
export function PhotoTiles({ photos }: { photos: PublicPhoto[] }): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={photo.caption || `Photo ${index + 1}`}
          onPress={() =>
            openSheet(<PhotoViewer photos={photos} initialIndex={index} />)
          }
          style={styles.tile}
        >
          <PhotoImage photo={photo} size="thumbnail" style={styles.photo} />
        </Touchable>
      ))}
    </View>
  );
}
