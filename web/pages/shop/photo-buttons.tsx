import type { PublicPhoto } from '@dayline/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Lightbox } from '@/components/display/lightbox';
import { Photo } from '@/components/display/photo';
import styles from './photo-buttons.module.css';

interface PhotoButtonsProps extends ComponentProps<'ul'> {
  photos: PublicPhoto[];
  /** Shows the full files, for tiles that are wider than a thumbnail. */
  isFullSize?: boolean;
}

/** Photos that open the lightbox. `className` lays out the list and sizes its items. */
export function PhotoButtons({
  photos,
  isFullSize = false,
  ...listProps
}: PhotoButtonsProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      <ul {...listProps}>
        {photos.map((photo, index) => (
          <li key={photo.id} className={styles.item}>
            <button
              type="button"
              aria-label={photo.caption || `Photo ${index + 1}`}
              aria-haspopup="dialog"
              onClick={() => setOpenIndex(index)}
              className={styles.button}
            >
              <Photo
                url={isFullSize ? photo.url : photo.thumbnailUrl}
                alt=""
                className={styles.photo}
              />
            </button>
          </li>
        ))}
      </ul>
      {openIndex !== null && (
        <Lightbox
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
