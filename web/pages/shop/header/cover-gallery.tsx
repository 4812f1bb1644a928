import type { ReactNode } from 'react';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useSlideIndex } from '@/hooks/use-slide-index';
import { PhotoButtons } from '../photo-buttons';
import { PlainCover } from './plain-cover';
import styles from './cover-gallery.module.css';

/** The stylesheet hides the tiles after this many. */
const MOSAIC_TILE_COUNT = 3;

/** A row to swipe on a phone, and a mosaic on a desktop. */
export function CoverGallery(): ReactNode {
  const page = usePublicPage();
  const { slideIndex, updateSlideIndex } = useSlideIndex(0);
  const photos = page.photos.filter(({ kind }) => kind === 'shop');

  if (photos.length === 0) return <PlainCover shopName={page.shop.name} />;
  return (
    <>
      <PhotoButtons
        photos={photos}
        isFullSize
        aria-label="Shop photos"
        onScroll={updateSlideIndex}
        className={styles.gallery}
      />
      {photos.length > 1 && (
        <span aria-hidden className={styles.position}>
          {slideIndex + 1} / {photos.length}
        </span>
      )}
      {photos.length > MOSAIC_TILE_COUNT && (
        <span className={styles.hiddenCount}>
          +{photos.length - MOSAIC_TILE_COUNT} more
        </span>
      )}
    </>
  );
}
