import { getAvatarTone, getInitials, getPhotoUrls } from '@dayline/core';
import type { ReactNode } from 'react';
import { Photo } from './photo';
import styles from './avatar.module.css';

interface AvatarProps {
  name: string;
  photoId?: string | null;
  size: number;
}

export function Avatar({ name, photoId, size }: AvatarProps): ReactNode {
  return (
    <span
      aria-hidden
      data-tone={getAvatarTone(name)}
      className={styles.avatar}
      style={{ width: size, height: size, fontSize: size * 0.4 }}
    >
      {photoId ? (
        <Photo
          url={getPhotoUrls(photoId).thumbnailUrl}
          alt=""
          width={size}
          height={size}
        />
      ) : (
        getInitials(name, 1)
      )}
    </span>
  );
}
