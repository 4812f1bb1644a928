import clsx from 'clsx';
import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { usePhotoFile } from '@/hooks/data/photos';
import { usePageLocator } from '@/hooks/data/shop-page';
import { useHasNearedViewport } from '@/hooks/use-has-neared-viewport';
import styles from './photo.module.css';

interface PhotoProps extends Omit<ComponentProps<'img'>, 'src' | 'ref'> {
  url: string;
  alt: string;
}

/** A photo of a shop. On the page of a private one, it is loaded with the access code. */
export function Photo({
  url,
  className,
  ...imageProps
}: PhotoProps): ReactNode {
  const { accessCode } = usePageLocator();
  if (accessCode)
    return <ProtectedPhoto url={url} className={className} {...imageProps} />;
  return (
    <img
      src={url}
      loading="lazy"
      className={clsx(styles.photo, className)}
      {...imageProps}
    />
  );
}

/** A photo that needs the session or an access code, neither of which an `<img>` can send. */
export function ProtectedPhoto({
  url,
  alt,
  className,
  ...imageProps
}: PhotoProps): ReactNode {
  const imageRef = useRef<HTMLImageElement>(null);
  const { accessCode } = usePageLocator();
  const hasNearedViewport = useHasNearedViewport(imageRef);
  const { data: file, isError } = usePhotoFile(
    url,
    accessCode,
    hasNearedViewport,
  );
  const placeholder = isError ? "Couldn't load this photo" : '';

  useLayoutEffect(() => {
    const image = imageRef.current;
    if (!image || !file) return;
    const objectUrl = URL.createObjectURL(file);
    image.src = objectUrl;
    return () => {
      image.removeAttribute('src');
      URL.revokeObjectURL(objectUrl);
    };
  }, [file]);

  return (
    <img
      ref={imageRef}
      alt={file ? alt : placeholder}
      className={clsx(styles.photo, isError && styles.failed, className)}
      {...imageProps}
    />
  );
}
