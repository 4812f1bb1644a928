import clsx from 'clsx';
import { useCallback, type ComponentProps, type ReactNode } from 'react';
import { usePhotoFile } from '@/hooks/data/photos';
import { usePageLocator } from '@/hooks/data/shop-page';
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
  const { data: file } = usePhotoFile(url, usePageLocator().accessCode);
  const showFile = useCallback(
    (image: HTMLImageElement) => {
      if (!file) return;
      const objectUrl = URL.createObjectURL(file);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [file],
  );
  return (
    <img
      key={url}
      ref={showFile}
      alt={file ? alt : ''}
      className={clsx(styles.photo, className)}
      {...imageProps}
    />
  );
}
