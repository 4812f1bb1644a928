import { ChevronLeft, ChevronRight, X } from 'lucide-react';
import {
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { useSlideIndex } from '@/hooks/use-slide-index';
import { IconButton } from '../controls/icon-button';
import { Modal } from '../layout/modal';
import { Photo, ProtectedPhoto } from './photo';
import styles from './lightbox.module.css';

interface LightboxProps {
  photos: { url: string; caption?: string }[];
  initialIndex?: number;
  /** Loads the photos with the session, as a chat image needs. */
  isProtected?: boolean;
  onClose: () => void;
}

/** Shows photos at full size. A swipe, the arrow keys and two buttons move between them. */
export function Lightbox({
  photos,
  initialIndex = 0,
  isProtected = false,
  onClose,
}: LightboxProps): ReactNode {
  const { slideIndex, updateSlideIndex } = useSlideIndex(initialIndex);
  const trackRef = useRef<HTMLDivElement>(null);
  const SlidePhoto = isProtected ? ProtectedPhoto : Photo;

  useLayoutEffect(() => {
    scrollToSlide(trackRef.current, initialIndex);
  }, [initialIndex]);

  function moveSlide(offset: number): void {
    const index = (slideIndex + offset + photos.length) % photos.length;
    scrollToSlide(trackRef.current, index);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'ArrowLeft' && event.key !== 'ArrowRight') return;
    event.preventDefault();
    moveSlide(event.key === 'ArrowLeft' ? -1 : 1);
  }

  return (
    <Modal
      aria-label="Photo viewer"
      onClose={onClose}
      onKeyDown={handleKeyDown}
      className={styles.lightbox}
    >
      <IconButton
        icon={X}
        label="Close"
        onClick={onClose}
        className={styles.close}
      />
      <div
        ref={trackRef}
        role="group"
        aria-label="Photos"
        tabIndex={0}
        onScroll={updateSlideIndex}
        className={styles.track}
      >
        {photos.map(({ url, caption }, index) => (
          <figure
            key={url}
            aria-hidden={index !== slideIndex}
            className={styles.slide}
          >
            <SlidePhoto
              url={url}
              alt={`Photo ${index + 1}`}
              className={styles.photo}
            />
            {caption && (
              <figcaption className={styles.caption}>{caption}</figcaption>
            )}
          </figure>
        ))}
      </div>
      {photos.length > 1 && (
        <div className={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            onClick={() => moveSlide(-1)}
          />
          <p role="status">
            {slideIndex + 1} of {photos.length}
          </p>
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            onClick={() => moveSlide(1)}
          />
        </div>
      )}
    </Modal>
  );
}

function scrollToSlide(track: HTMLElement | null, index: number): void {
  track?.scrollTo({ left: index * track.clientWidth });
}
